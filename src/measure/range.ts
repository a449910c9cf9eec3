/** An estimate. If `isOpenEnded`, `max` is itself only a lower bound. */
export type Range = { min: number; max: number; isOpenEnded: boolean };

export function scaleRange({ min, max, isOpenEnded }: Range, factor: number): Range {
  return { min: min * factor, max: max * factor, isOpenEnded };
}
