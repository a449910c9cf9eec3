import { use, useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { FieldNavigatorContext } from '@/ui/fieldNavigator';

/** Joins an input to its column's field navigator, and forwards it to `outerRef`. */
export function useFieldNavigation(outerRef: Ref<TextInput> | undefined) {
  const fieldNavigator = use(FieldNavigatorContext);
  const ref = useRef<TextInput>(null);
  useImperativeHandle(outerRef, () => ref.current as TextInput, []);
  useEffect(
    () => (ref.current ? fieldNavigator?.registerInput(ref.current) : undefined),
    [fieldNavigator],
  );

  const returnKeyProps: TextInputProps | null = fieldNavigator && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => ref.current && fieldNavigator.focusNextInput(ref.current),
  };
  return {
    ref,
    returnKeyProps,
    revealInput: () => ref.current && fieldNavigator?.revealInput(ref.current),
  };
}
