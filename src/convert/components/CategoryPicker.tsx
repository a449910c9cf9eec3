import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Category } from '@/convert/conversion';
import { useColors, useFillColors } from '@/hooks/useColors';
import { PAGE_MARGIN, useLayout } from '@/hooks/useLayout';
import { useFormatter } from '@/hooks/useSettings';
import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';

export type Topic = Category | 'position';

/** Two rows that scroll together. The most used topics start each row. */
const TOPIC_ROWS: Topic[][] = [
  ['distance', 'volume', 'speed', 'area', 'position', 'density', 'oil'],
  ['flow', 'mass', 'temperature', 'thickness', 'kinematicViscosity', 'dynamicViscosity'],
];

type Props = { topic: Topic; onChange: (topic: Topic) => void };

export const CategoryPicker = memo(function CategoryPicker({ topic, onChange }: Props) {
  const { t } = useFormatter();
  const colors = useColors();
  const fill = useFillColors('accent');
  const { hasTwoColumns } = useLayout();
  const groupProps = {
    role: 'radiogroup',
    'aria-label': t('convert.category'),
    testID: 'convert.category',
  } as const;

  const renderChip = (value: Topic) => (
    <Touchable
      key={value}
      role="radio"
      aria-checked={value === topic}
      testID={`convert.category.${value}`}
      onPress={() => onChange(value)}
      style={[
        layout.target,
        styles.chip,
        value === topic ? fill.surface : { backgroundColor: colors.card, borderColor: colors.card },
      ]}
    >
      <AppText variant="captionStrong" style={value === topic && { color: fill.content }}>
        {t(`convert.categories.${value}`)}
      </AppText>
    </Touchable>
  );

  if (hasTwoColumns) {
    return (
      <View {...groupProps} style={[styles.row, styles.wrapped]}>
        {TOPIC_ROWS.flat().map(renderChip)}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View {...groupProps} style={styles.rows}>
        {TOPIC_ROWS.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map(renderChip)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN },
  rows: { gap: 8, paddingHorizontal: PAGE_MARGIN },
  row: { flexDirection: 'row', gap: 8 },
  wrapped: { flexWrap: 'wrap' },
  chip: { paddingHorizontal: 13, borderRadius: 22, borderWidth: 1 },
});
