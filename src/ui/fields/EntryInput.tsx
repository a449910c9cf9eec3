import { useState } from 'react';

import {
  createEntry,
  formatEntry,
  isSameEntry,
  type Binding,
  type Codec,
  type Entry,
} from './entry';
import { InputBox, type InputBoxProps } from './InputBox';

type Props<Value> = InputBoxProps & { binding: Binding<Value>; codec: Codec<Value> };

/** An input that shows the text as typed while it has focus, and the value as understood after. */
export function EntryInput<Value>({ binding, codec, ...props }: Props<Value>) {
  const { testID, entry, problem, inputRef, onChange, onBlur } = binding;
  const [typed, setTyped] = useState<{ text: string; entry: Entry<Value> } | null>(null);
  const isTypedCurrent = typed !== null && isSameEntry(typed.entry, entry);
  return (
    <InputBox
      {...props}
      testID={testID}
      inputRef={inputRef}
      isInvalid={problem !== null}
      value={isTypedCurrent ? typed.text : formatEntry(entry, codec.formatValue)}
      onChangeText={(text) => {
        const typedEntry = createEntry(text, codec.parseText(text));
        setTyped({ text, entry: typedEntry });
        onChange(typedEntry);
      }}
      onBlur={() => {
        setTyped(null);
        onBlur?.();
      }}
    />
  );
}
