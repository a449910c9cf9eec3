import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { layout } from './layout';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  detail: string;
  testID: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the target. The switch is drawn because iOS keeps a white thumb at night. */
export function SwitchRow({ label, detail, testID, value, onChange }: Props) {
  const colors = useColors();
  const track = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.inset, borderColor: colors.textFaint };
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      testID={testID}
      onPress={() => onChange(!value)}
      style={[layout.cell, layout.row]}
    >
      <View style={layout.fill}>
        <AppText>{label}</AppText>
        <AppText variant="caption">{detail}</AppText>
      </View>
      <View style={[styles.track, track, value && styles.trackOn]}>
        <View
          style={[styles.thumb, { backgroundColor: value ? colors.textOnFill : colors.textFaint }]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 4, borderRadius: 16, borderWidth: 1.5 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
