import { RADIANS_PER_DEGREE } from '@/measure/direction';

/** The slick's motion per unit of a flow: along it, and across it to the right. */
export type Response = { along: number; across: number };

/** How a slick responds to the wind and to the non-tidal current. */
export type Assumption = { wind: Response; current: Response };

// The windage and current bounds are the defaults of NOAA's GNOME.
const WINDAGE_RANGE_PCT = { min: 1, max: 4 };
const CURRENT_ALONG_VARIATION = 0.5;
const CURRENT_ACROSS_VARIATION = 0.25;

// Samuels and others, 1982.
const MAX_DEFLECTION_DEG = 20;

function createWindResponse(windagePct: number, deflectionDeg: number): Response {
  const radians = deflectionDeg * RADIANS_PER_DEGREE;
  const share = windagePct / 100;
  return { along: share * Math.cos(radians), across: share * Math.sin(radians) };
}

export function createNominalAssumption(windagePct: number): Assumption {
  return { wind: createWindResponse(windagePct, 0), current: { along: 1, across: 0 } };
}

export function getWindageRange(windagePct: number) {
  return {
    min: Math.min(WINDAGE_RANGE_PCT.min, windagePct),
    max: Math.max(WINDAGE_RANGE_PCT.max, windagePct),
  };
}

/**
 * Lists the extreme assumptions. Displacement is linear in each response, so every other
 * assumption in the ranges ends inside the convex hull of these, give or take the arc's chords.
 */
export function listExtremeAssumptions(windagePct: number): Assumption[] {
  const { min, max } = getWindageRange(windagePct);
  const winds = [
    ...[-1, 1].map((side) => createWindResponse(min, side * MAX_DEFLECTION_DEG)),
    ...[-1, -0.5, 0, 0.5, 1].map((side) => createWindResponse(max, side * MAX_DEFLECTION_DEG)),
  ];
  const currents = [-1, 1].flatMap((alongSide) =>
    [-1, 1].map((acrossSide) => ({
      along: 1 + alongSide * CURRENT_ALONG_VARIATION,
      across: acrossSide * CURRENT_ACROSS_VARIATION,
    })),
  );
  return winds.flatMap((wind) => currents.map((current) => ({ wind, current })));
}
