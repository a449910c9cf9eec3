import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A button that dims while it is pressed or disabled. */
export function Touchable({ style, role = 'button', ...props }: Props) {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.55 }, disabled: { opacity: 0.4 } });
