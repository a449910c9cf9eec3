import { StyleSheet, View } from 'react-native';

import { useFormatter, useSettings } from '@/hooks/useSettings';
import { AXES, type Axis } from '@/measure/position';
import { layout } from '@/ui/layout';
import { Segmented } from '@/ui/Segmented';

import type { Binding } from './entry';
import { FieldRow } from './FieldRow';
import { InputBox, NUMERIC_INPUT } from './InputBox';
import { useCoordinateEntry } from './useCoordinateEntry';

type Props = { binding: Binding<number>; axis: Axis; hint?: string };

/** A latitude or a longitude. It has hemisphere buttons because the iOS number pad has no minus. */
export function CoordinateField({ binding, axis, hint }: Props) {
  const { t } = useFormatter();
  const hasMinutes = useSettings().coordFormat === 'dm';
  const coordinate = useCoordinateEntry(binding, axis, hasMinutes);
  const { testID, problem, inputRef } = binding;
  const { positive, negative } = AXES[axis];
  const label = t(`position.${axis}`);
  const inputProps = {
    ...NUMERIC_INPUT,
    isInvalid: problem !== null,
    onBlur: coordinate.endEditing,
  };

  return (
    <FieldRow
      label={label}
      hint={hint}
      controlWidth={hasMinutes ? 270 : 230}
      testID={testID}
      problem={problem}
    >
      <View style={styles.controls}>
        <InputBox
          {...inputProps}
          aria-label={`${label} (${t('position.degrees')})`}
          testID={testID}
          inputRef={inputRef}
          suffix="°"
          boxStyle={layout.fill}
          value={coordinate.texts.degrees}
          onChangeText={coordinate.changeDegrees}
        />
        {hasMinutes && (
          <InputBox
            {...inputProps}
            aria-label={`${label} (${t('position.minutes')})`}
            testID={`${testID}.minutes`}
            suffix="′"
            boxStyle={styles.minutes}
            value={coordinate.texts.minutes}
            onChangeText={coordinate.changeMinutes}
          />
        )}
        <Segmented
          label={`${label} (${t('position.hemisphere')})`}
          testID={`${testID}.hemisphere`}
          options={[positive, negative].map((value) => ({
            value,
            label: value,
            accessibleName: t(`position.${value}`),
          }))}
          value={coordinate.isNegative ? negative : positive}
          onChange={(hemisphere) => coordinate.changeHemisphere(hemisphere === negative)}
        />
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  minutes: { flex: 1.35 },
});
