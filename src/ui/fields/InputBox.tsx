import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useColors } from '@/hooks/useColors';
import { AppText, typography } from '@/ui/AppText';
import { MIN_TARGET } from '@/ui/layout';

import { useFieldNavigation } from './useFieldNavigation';

export type InputBoxProps = TextInputProps & {
  inputRef?: Ref<TextInput>;
  isInvalid?: boolean;
  /** A unit symbol, or a button, after the text. */
  suffix?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
};

/** The iOS number pad has no return key; React Native adds a bar for the `returnKeyType`. */
export const NUMERIC_INPUT = {
  keyboardType: 'decimal-pad',
  selectTextOnFocus: true,
  style: { textAlign: 'right' },
} as const satisfies TextInputProps;

export function InputBox({
  inputRef,
  isInvalid,
  suffix,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps) {
  const colors = useColors();
  const { ref, returnKeyProps, revealInput } = useFieldNavigation(inputRef);
  const [isFocused, setIsFocused] = useState(false);
  const restingColor = isFocused ? colors.accent : colors.inset;
  const borderColor = isInvalid ? colors.danger : restingColor;
  return (
    <View style={[styles.box, { backgroundColor: colors.inset, borderColor }, boxStyle]}>
      <TextInput
        ref={ref}
        {...(!props.multiline && returnKeyProps)}
        aria-invalid={isInvalid}
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance={colors.theme === 'light' ? 'light' : 'dark'}
        placeholderTextColor={colors.textFaint}
        cursorColor={colors.accent}
        selectionColor={`${colors.accent}99`}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          // The system scrolls just far enough to show the input, which hides the error under it.
          if (isInvalid) void revealInput();
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          typography.button,
          styles.input,
          !props.value && styles.empty,
          { color: colors.text },
          style,
        ]}
      />
      {typeof suffix === 'string' ? (
        <AppText aria-hidden variant="caption" style={styles.unit}>
          {suffix}
        </AppText>
      ) : (
        suffix
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: 10, borderWidth: 1.5 },
  input: {
    flex: 1,
    minWidth: MIN_TARGET,
    minHeight: MIN_TARGET,
    paddingHorizontal: 8,
    paddingVertical: 6,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  empty: { fontWeight: '400' },
  unit: { paddingRight: 10 },
});
