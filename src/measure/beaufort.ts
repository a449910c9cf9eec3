/** The WMO Beaufort scale, indexed by force, in whole knots. Force 12 is open-ended. */
const FORCES = [
  { minKn: 0, meanKn: 0 },
  { minKn: 1, meanKn: 2 },
  { minKn: 4, meanKn: 5 },
  { minKn: 7, meanKn: 9 },
  { minKn: 11, meanKn: 13 },
  { minKn: 17, meanKn: 19 },
  { minKn: 22, meanKn: 24 },
  { minKn: 28, meanKn: 30 },
  { minKn: 34, meanKn: 37 },
  { minKn: 41, meanKn: 44 },
  { minKn: 48, meanKn: 52 },
  { minKn: 56, meanKn: 60 },
  { minKn: 64, meanKn: 68 },
];

export function getBeaufortForce(speedKn: number): number {
  const roundedKn = Math.round(Math.abs(speedKn));
  return FORCES.filter(({ minKn }) => minKn <= roundedKn).length - 1;
}

/** Returns the mean speed of `force`, or NaN unless it is an integer from 0 to 12. */
export function getBeaufortSpeedKn(force: number): number {
  return FORCES[force]?.meanKn ?? NaN;
}
