import { StyleSheet } from 'react-native';

import { tintColor } from '@/hooks/palettes';
import { useColors, useFillColors, type Tone } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

export type Action = { label: string; testID: string; onPress: () => unknown };

type Props = Action & {
  icon?: IconName;
  tone?: Tone;
  variant?: 'filled' | 'tinted' | 'outlined' | 'plain';
  isLarge?: boolean;
};

export function Button({
  label,
  testID,
  onPress,
  icon,
  tone = 'accent',
  variant = 'filled',
  isLarge,
}: Props) {
  const toneColor = useColors()[tone];
  const fill = useFillColors(tone);
  const color = variant === 'filled' ? fill.content : toneColor;
  const surfaces = {
    filled: fill.surface,
    tinted: { backgroundColor: tintColor(toneColor) },
    outlined: { borderColor: toneColor, borderWidth: 1.5 },
    plain: null,
  };
  return (
    <Touchable
      testID={testID}
      onPress={() => onPress()}
      style={[layout.target, styles.pill, isLarge && styles.large, surfaces[variant]]}
    >
      {icon && <Icon name={icon} color={color} size={20} />}
      <AppText variant="button" style={[layout.shrink, layout.centeredText, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: 26,
  },
  large: { minHeight: 52 },
});
