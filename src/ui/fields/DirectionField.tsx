import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';
import { COMPASS_POINTS, DEGREES_PER_POINT } from '@/measure/direction';
import { isWithinLimits } from '@/measure/limits';
import { AppText } from '@/ui/AppText';
import { useDialog } from '@/ui/dialog';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';

import type { Binding } from './entry';
import { EntryInput } from './EntryInput';
import { FieldRow } from './FieldRow';
import { NUMERIC_INPUT } from './InputBox';
import { SuffixButton } from './SuffixButton';
import { useNumberCodec } from './useNumberCodec';

type Props = {
  binding: Binding<number>;
  label: string;
  /** Whether the value is where the flow comes from, as for wind, or where it goes. */
  sense: 'from' | 'toward';
};

/** Degrees true, with an arrow that points the way the flow goes, and a compass picker. */
export function DirectionField({ binding, label, sense }: Props) {
  const { t, formatCompassPoint, formatFlowDirection, formatNumber } = useFormatter();
  const { accent } = useColors();
  const showDialog = useDialog();
  const codec = useNumberCodec('direction');
  const { entry, testID } = binding;

  async function pickCompassPoint() {
    const degrees = await showDialog({
      title: label,
      layout: 'grid',
      options: COMPASS_POINTS.map((point, index) => {
        const value = index * DEGREES_PER_POINT;
        const detail = `${formatNumber(value, { decimals: 1 })}°`;
        return {
          value,
          label: formatCompassPoint(value),
          detail,
          testID: `${testID}.compass.${point}`,
          isSelected: value === entry,
        };
      }),
    });
    if (degrees !== null) binding.onChange(degrees);
  }

  const detail = isWithinLimits(entry, { min: 0, max: 360 }) && (
    <View style={styles.words}>
      <Icon
        name="arrow-up"
        color={accent}
        size={18}
        rotationDeg={sense === 'from' ? entry + 180 : entry}
      />
      <AppText
        testID={`hint.${testID}`}
        variant="captionStrong"
        tone="accent"
        style={layout.shrink}
      >
        {formatFlowDirection(entry, sense)}
      </AppText>
    </View>
  );
  return (
    <FieldRow label={label} detail={detail} testID={testID} problem={binding.problem}>
      <EntryInput
        {...NUMERIC_INPUT}
        aria-label={`${label} (${t('direction.unitName')})`}
        binding={binding}
        codec={codec}
        suffix={
          <SuffixButton
            symbol={t('direction.unit')}
            label={t('direction.pick', { name: label })}
            testID={`${testID}.compass`}
            onPress={pickCompassPoint}
          />
        }
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({ words: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
