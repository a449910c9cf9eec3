import { View } from 'react-native';

import type { Figure } from '@/reports/figures';

import { AppText } from './AppText';
import { layout } from './layout';

/** Secondary figures, one per line: label at the left, value at the right. */
export function FigureLines({ figures }: { figures: Figure[] }) {
  return figures.map(({ id, label, value, unit }) => (
    <View key={id} accessible style={layout.spreadRow}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="caption">
        <AppText testID={`result.${id}`} variant="strong">
          {value}
        </AppText>
        {unit && ` ${unit}`}
      </AppText>
    </View>
  ));
}
