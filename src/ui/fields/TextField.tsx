import { StyleSheet, type TextInputProps } from 'react-native';

import type { Problem } from '@/i18n/problem';
import { MAX_NAME_LENGTH } from '@/measure/limits';

import { formatEntry, type Binding } from './entry';
import { FieldRow, type FieldLabelProps } from './FieldRow';
import { InputBox } from './InputBox';

type Props = FieldLabelProps &
  Pick<
    TextInputProps,
    'placeholder' | 'multiline' | 'autoFocus' | 'autoCapitalize' | 'maxLength'
  > & {
    binding: Binding<string>;
  };

/** Free text. Text past `maxLength` is flagged at once rather than cut, so a paste loses nothing. */
export function TextField({
  binding,
  label,
  accessibleName,
  hint,
  controlWidth = 230,
  maxLength = MAX_NAME_LENGTH,
  ...inputProps
}: Props) {
  const { testID, entry, inputRef, onChange, onBlur } = binding;
  const text = formatEntry(entry, String);
  const problem: Problem | null =
    text.length > maxLength ? { key: 'tooLong', limit: maxLength } : binding.problem;
  return (
    <FieldRow
      label={label}
      hint={hint}
      controlWidth={controlWidth}
      testID={testID}
      problem={problem}
    >
      <InputBox
        {...inputProps}
        aria-label={accessibleName ?? label}
        testID={testID}
        inputRef={inputRef}
        isInvalid={problem !== null}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        style={inputProps.multiline && styles.multiline}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, fontWeight: '400', textAlignVertical: 'top' },
});
