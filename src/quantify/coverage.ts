import { roundTo } from '@/measure/formatNumber';
import { sumValues } from '@/measure/sum';

/** The coverage of one code, as a form holds it: possibly empty or invalid. */
export type TypedCoverage = { coveragePct: unknown };

export function getCoveragePct({ coveragePct }: TypedCoverage): number {
  return typeof coveragePct === 'number' ? Math.max(coveragePct, 0) : 0;
}

/** Rounds the sum, so that 60.2 + 20.1 + 19.7 is 100. */
export function sumCoverage(codes: TypedCoverage[]): number {
  return roundTo(sumValues(codes, getCoveragePct), 9);
}

/** Returns the index of the code that takes the sum above 100%, or -1. */
export function findOverflowIndex(codes: TypedCoverage[]): number {
  return codes.findIndex((_, index) => sumCoverage(codes.slice(0, index + 1)) > 100);
}
