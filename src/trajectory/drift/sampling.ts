import type { Fix, Forecast } from './forecast';

const ROUND_INTERVALS_H = [1, 2, 3, 6, 12, 24];

/** Selects fixes a round number of hours apart, both ends included, in at most `maxGapCount` gaps. */
export function selectEvenFixes({ fixes, end }: Forecast, maxGapCount: number): Fix[] {
  const intervalH = ROUND_INTERVALS_H.find((hours) => end.elapsedH / hours <= maxGapCount) ?? 48;
  return fixes.filter((fix) => fix === end || fix.elapsedH % intervalH === 0);
}
