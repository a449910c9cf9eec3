import { StyleSheet, View } from 'react-native';

import { useColors, useFillColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { layout } from './layout';
import { Touchable } from './Touchable';

export type SegmentedProps<Value extends string> = {
  label: string;
  testID: string;
  options: { value: Value; label: string; accessibleName?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segmented<Value extends string>({
  label,
  testID,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  const colors = useColors();
  const fill = useFillColors('accent');
  return (
    <View
      role="radiogroup"
      aria-label={label}
      testID={testID}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibleName}
            testID={`${testID}.${option.value}`}
            onPress={() => onChange(option.value)}
            style={[layout.target, styles.segment, isSelected && fill.surface]}
          >
            <AppText
              variant="captionStrong"
              style={[layout.centeredText, { color: isSelected ? fill.content : colors.textMuted }]}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A row of a Group with a label and a Segmented, which wraps below the label if it must. */
export function SegmentedRow<Value extends string>(props: SegmentedProps<Value>) {
  return (
    <View style={[layout.cell, layout.spreadRow, styles.labelledRow]}>
      <AppText style={styles.label}>{props.label}</AppText>
      <View style={styles.control}>
        <Segmented {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 10 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 9,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  labelledRow: { rowGap: 8 },
  label: { flexGrow: 100, flexShrink: 1 },
  control: { flexGrow: 1, flexShrink: 1, minWidth: 160 },
});
