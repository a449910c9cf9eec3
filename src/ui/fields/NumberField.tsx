import type { Binding } from './entry';
import { EntryInput } from './EntryInput';
import { FieldRow, type FieldLabelProps } from './FieldRow';
import { NUMERIC_INPUT } from './InputBox';
import { useNumberCodec, type NumberNotation } from './useNumberCodec';

type Props = FieldLabelProps & {
  binding: Binding<number>;
  unitSymbol?: string;
  notation?: NumberNotation;
  placeholder?: string;
};

/** A number in a fixed unit. */
export function NumberField({ binding, unitSymbol, notation, placeholder, ...labelProps }: Props) {
  const codec = useNumberCodec(notation);
  const name = labelProps.accessibleName ?? labelProps.label;
  return (
    <FieldRow
      {...labelProps}
      testID={binding.testID}
      problem={binding.problem}
      unitSymbol={unitSymbol}
    >
      <EntryInput
        {...NUMERIC_INPUT}
        aria-label={unitSymbol ? `${name} (${unitSymbol})` : name}
        binding={binding}
        codec={codec}
        placeholder={placeholder}
        suffix={unitSymbol}
      />
    </FieldRow>
  );
}
