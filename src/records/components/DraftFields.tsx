import { memo, type ComponentType } from 'react';

import { useBinding } from '@/records/hooks/useBinding';
import { DirectionField } from '@/ui/fields/DirectionField';
import type { Binding } from '@/ui/fields/entry';
import { NumberField } from '@/ui/fields/NumberField';
import { QuantityField } from '@/ui/fields/QuantityField';
import { TextField } from '@/ui/fields/TextField';
import { TimeField } from '@/ui/fields/TimeField';

/** Binds `Field` to a path of the editor's draft, so that a keystroke renders that field alone. */
function bindToDraft<Value, Props extends { binding: Binding<Value> }>(
  Field: ComponentType<Props>,
) {
  type DraftProps = Omit<Props, 'binding'> & { path: string; testID?: string };
  return memo(function DraftField({ path, testID, ...fieldProps }: DraftProps) {
    const props = { ...fieldProps, binding: useBinding<Value>(path, testID) };
    // TypeScript cannot tell that adding `binding` back restores `Props`.
    return <Field {...(props as unknown as Props)} />;
  });
}

export const DraftDirectionField = bindToDraft(DirectionField);
export const DraftNumberField = bindToDraft(NumberField);
export const DraftQuantityField = bindToDraft(QuantityField);
export const DraftTextField = bindToDraft(TextField);
export const DraftTimeField = bindToDraft(TimeField);
