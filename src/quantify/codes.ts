/** The Bonn Agreement Oil Appearance Code. Code 5 has no upper bound; its minimum stands in. */
export const BONN_CODES = [
  { code: 1, minUm: 0.04, maxUm: 0.3 },
  { code: 2, minUm: 0.3, maxUm: 5 },
  { code: 3, minUm: 5, maxUm: 50 },
  { code: 4, minUm: 50, maxUm: 200 },
  { code: 5, minUm: 200, maxUm: 200 },
] as const;

export type BonnCode = (typeof BONN_CODES)[number]['code'];

export const OPEN_ENDED_CODE: BonnCode = 5;

/** The first code of the oil that is thick enough to spray. */
export const FIRST_THICK_CODE: BonnCode = 4;
