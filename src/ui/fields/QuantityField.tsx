import { useFormatter } from '@/hooks/useSettings';
import type { Problem } from '@/i18n/problem';
import { getStoredUnit, type Quantity } from '@/measure/quantities';
import { convertUnit, findDomainError } from '@/measure/units';

import type { Binding, Codec } from './entry';
import { EntryInput } from './EntryInput';
import { CHARACTER_WIDTH, DEFAULT_CONTROL_WIDTH, FieldRow, type FieldLabelProps } from './FieldRow';
import { NUMERIC_INPUT } from './InputBox';
import { SuffixButton } from './SuffixButton';
import { useFieldUnit } from './useFieldUnit';
import { useNumberCodec } from './useNumberCodec';

type Props = FieldLabelProps & {
  binding: Binding<number>;
  quantity: Quantity;
  /** The stored value is the converted text times this factor. */
  factor?: number;
  /** Explains the units in the picker. */
  unitMessage?: string;
};

/** Room for six digits and the unit button's chevron. */
const VALUE_WIDTH = 112;

/** Restates the limit of `problem` in the unit shown. °API falls as density rises. */
function convertProblem(
  problem: Problem | null,
  convertToShown: (stored: number) => number,
): Problem | null {
  if (problem?.limit === undefined) return problem;
  const limit = convertToShown(problem.limit);
  const isReversed = convertToShown(problem.limit + 1) < limit;
  if (!isReversed) return { key: problem.key, limit };
  return { key: problem.key === 'tooLarge' ? 'tooSmall' : 'tooLarge', limit };
}

/** A number shown in the unit that the user picks, and stored in the quantity's own. */
export function QuantityField({
  binding,
  quantity,
  factor = 1,
  unitMessage,
  ...labelProps
}: Props) {
  const { t, getUnitSymbol, getUnitName } = useFormatter();
  const { unit, pickUnit } = useFieldUnit(quantity);
  const numberCodec = useNumberCodec();
  const storedUnit = getStoredUnit(quantity);
  const convertToShown = (stored: number) => convertUnit(stored / factor, storedUnit, unit);

  const codec: Codec<number> = {
    parseText(text) {
      const parsed = numberCodec.parseText(text);
      if (parsed.error) return parsed;
      const error = findDomainError(parsed.value, unit);
      return error ? { error } : { value: convertUnit(parsed.value, unit, storedUnit) * factor };
    },
    formatValue(stored) {
      // A density of 0 has no API gravity.
      const shown = convertToShown(stored);
      return Number.isFinite(shown) ? numberCodec.formatValue(shown) : '';
    },
  };

  const name = labelProps.accessibleName ?? labelProps.label;
  const symbol = getUnitSymbol(unit);
  const unitTestID = `${binding.testID}.unit`;
  const unitButton = pickUnit && (
    <SuffixButton
      symbol={symbol}
      label={t('field.changeUnit', { name, unit: symbol })}
      testID={unitTestID}
      onPress={() => pickUnit({ title: name, message: unitMessage, testID: unitTestID })}
    />
  );
  return (
    <FieldRow
      controlWidth={Math.max(DEFAULT_CONTROL_WIDTH, VALUE_WIDTH + symbol.length * CHARACTER_WIDTH)}
      {...labelProps}
      testID={binding.testID}
      problem={convertProblem(binding.problem, convertToShown)}
      unitSymbol={symbol}
    >
      <EntryInput
        key={unit}
        {...NUMERIC_INPUT}
        aria-label={`${name} (${getUnitName(unit)})`}
        binding={binding}
        codec={codec}
        suffix={unitButton ?? symbol}
      />
    </FieldRow>
  );
}
