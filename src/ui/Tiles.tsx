import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import type { Figure } from '@/reports/figures';

import { AppText } from './AppText';

const LARGE_FONT_SCALE = 1.4;

/** Shows `figures` two across. `isInset` suits tiles that stand on a card. */
export function Tiles({ figures, isInset }: { figures: Figure[]; isInset?: boolean }) {
  const colors = useColors();
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const backgroundColor = isInset ? colors.inset : colors.card;
  return (
    <View style={styles.grid}>
      {figures.map(({ id, label, value, unit, note, isWide }) => (
        <View
          key={id}
          accessible
          style={[styles.tile, (isWide || hasLargeText) && styles.wide, { backgroundColor }]}
        >
          <AppText variant="caption">{label}</AppText>
          <AppText selectable variant="strong" tone="textMuted">
            <AppText testID={`result.${id}`} variant="value">
              {value}
            </AppText>
            {unit && ` ${unit}`}
          </AppText>
          {!!note && <AppText variant="caption">{note}</AppText>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', gap: 2, padding: 12, borderRadius: 12 },
  wide: { flexBasis: '100%' },
});
