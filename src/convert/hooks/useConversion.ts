import { useState } from 'react';

import {
  convertValue,
  DEFAULT_UNITS,
  findValueProblem,
  type Category,
  type UnitPair,
} from '@/convert/conversion';
import { useFormatter } from '@/hooks/useSettings';
import { DEFAULT_DENSITY_TPM3, DENSITY_LIMITS } from '@/measure/limits';
import type { UnitId } from '@/measure/units';
import { MISSING_VALUE } from '@/reports/figures';
import { isInvalidEntry, type Binding, type Entry } from '@/ui/fields/entry';
import { useLimitedNumber } from '@/ui/fields/useLimitedNumber';

const SIGNIFICANT_DIGIT_COUNT = 6;

/** The state of the converter. Each category remembers its pair of units. */
export function useConversion(category: Category) {
  const { formatSignificant } = useFormatter();
  const [entry, setEntry] = useState<Entry<number>>(1);
  const [unitPairs, setUnitPairs] = useState(DEFAULT_UNITS);
  const density = useLimitedNumber({
    testID: 'convert.density',
    initialValue: DEFAULT_DENSITY_TPM3,
    limits: DENSITY_LIMITS,
  });
  const units = unitPairs[category];

  function findProblem() {
    if (isInvalidEntry(entry)) return { key: entry.error };
    return entry === null ? null : findValueProblem(entry, category, units.from);
  }

  const valueBinding: Binding<number> = {
    testID: 'convert.value',
    entry,
    problem: findProblem(),
    onChange: setEntry,
  };
  const value = typeof entry === 'number' && !valueBinding.problem ? entry : null;

  return {
    category,
    units,
    valueBinding,
    densityBinding: density.binding,
    setUnits: (changed: Partial<UnitPair>) =>
      setUnitPairs({ ...unitPairs, [category]: { ...units, ...changed } }),
    formatIn(to: UnitId): string {
      const converted =
        value === null ? null : convertValue(value, { from: units.from, to }, density.value);
      return converted === null || !Number.isFinite(converted)
        ? MISSING_VALUE
        : formatSignificant(converted, SIGNIFICANT_DIGIT_COUNT);
    },
  };
}

export type Conversion = ReturnType<typeof useConversion>;
