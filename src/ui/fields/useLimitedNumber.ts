import { useState } from 'react';

import type { Problem } from '@/i18n/problem';
import { isWithinLimits, type Limits } from '@/measure/limits';

import { isInvalidEntry, type Binding, type Entry } from './entry';

function findProblem(entry: Entry<number>, { min, max }: Limits): Problem | null {
  if (entry === null) return { key: 'required' };
  if (isInvalidEntry(entry)) return { key: entry.error };
  if (entry < min) return { key: 'tooSmall', limit: min };
  return entry > max ? { key: 'tooLarge', limit: max } : null;
}

type Options = { testID: string; initialValue: number; limits: Limits };

/** Binds a number field outside a form. `value` is null while the entry is not within `limits`. */
export function useLimitedNumber({ testID, initialValue, limits }: Options) {
  const [entry, setEntry] = useState<Entry<number>>(initialValue);
  const binding: Binding<number> = {
    testID,
    entry,
    problem: findProblem(entry, limits),
    onChange: setEntry,
  };
  return { binding, value: isWithinLimits(entry, limits) ? entry : null };
}
