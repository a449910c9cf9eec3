import { StyleSheet, View } from 'react-native';

import type { Conversion } from '@/convert/hooks/useConversion';
import { useFormatter } from '@/hooks/useSettings';
import { AppText, typography } from '@/ui/AppText';
import { EntryInput } from '@/ui/fields/EntryInput';
import { FieldError } from '@/ui/fields/FieldError';
import { NUMERIC_INPUT } from '@/ui/fields/InputBox';
import { QuantityField } from '@/ui/fields/QuantityField';
import { useNumberCodec } from '@/ui/fields/useNumberCodec';
import { Group } from '@/ui/Group';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';

import { UnitButton } from './UnitButton';

export function ConversionCard({ conversion }: { conversion: Conversion }) {
  const { t, getUnitSymbol } = useFormatter();
  const codec = useNumberCodec();
  const { category, units, valueBinding, densityBinding, setUnits, formatIn } = conversion;
  const { entry, problem, testID, onChange } = valueBinding;

  // The iOS number pad has no minus.
  const signButton = category === 'temperature' && (
    <Touchable
      aria-label={t('convert.changeSign')}
      testID="action.changeSign"
      onPress={() => typeof entry === 'number' && onChange(0 - entry)}
      style={layout.target}
    >
      <AppText variant="value" tone="accent">
        ±
      </AppText>
    </Touchable>
  );

  return (
    <Group>
      <View style={[layout.panel, styles.card]}>
        <EntryInput
          {...NUMERIC_INPUT}
          returnKeyType={category === 'oil' ? 'next' : 'done'}
          aria-label={t('convert.value')}
          binding={valueBinding}
          codec={codec}
          suffix={signButton}
          style={[typography.value, styles.input]}
        />
        <FieldError problem={problem} testID={testID} />
        <View style={[layout.row, styles.units]}>
          <UnitButton conversion={conversion} side="from" />
          <IconButton
            icon="swap-horizontal"
            label={t('convert.swap')}
            testID="action.swap"
            onPress={() => setUnits({ from: units.to, to: units.from })}
          />
          <UnitButton conversion={conversion} side="to" />
        </View>
        <View role="status" aria-live="polite" accessible style={styles.result}>
          <AppText selectable variant="headline" tone="textMuted" style={layout.centeredText}>
            <AppText testID="convert.result" variant="display" tone="accent">
              {formatIn(units.to)}
            </AppText>
            {` ${getUnitSymbol(units.to)}`}
          </AppText>
          {category === 'speed' && (
            <AppText testID="convert.beaufort" variant="caption" style={layout.centeredText}>
              {t('convert.beaufort', { force: formatIn('bft') })}
            </AppText>
          )}
        </View>
      </View>
      {category === 'oil' && (
        <QuantityField binding={densityBinding} quantity="density" label={t('field.density')} />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  input: { minHeight: 54, textAlign: 'center' },
  units: { gap: 2 },
  result: { paddingVertical: 6 },
});
