import { useController } from 'react-hook-form';

import { decodeProblem } from '@/records/formProblems';
import type { Binding } from '@/ui/fields/entry';

/** Binds a field to `path` in the editor's draft. The path is also the field's test id. */
export function useBinding<Value = number>(path: string, testID = path): Binding<Value> {
  const { field, fieldState } = useController({ name: path });
  const { value: entry = null, onChange, onBlur, ref: inputRef } = field;
  return {
    testID,
    entry,
    problem: fieldState.error ? decodeProblem(fieldState.error) : null,
    inputRef,
    onChange,
    // Passing through an empty field is no mistake yet; Calculate and Save report it.
    onBlur: entry === null ? undefined : onBlur,
  };
}
