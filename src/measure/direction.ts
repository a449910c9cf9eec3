import { padInteger } from './formatNumber';

// prettier-ignore
export const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE',
  'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps `degrees` into [0, 360). */
export function wrapDirection(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

export function getCompassPoint(degrees: number): CompassPoint {
  // Directions just west of north round to index 16, which is north.
  return COMPASS_POINTS[Math.round(wrapDirection(degrees) / DEGREES_PER_POINT)] ?? 'N';
}

export function findCompassDegrees(name: string): number | null {
  const index = COMPASS_POINTS.findIndex((point) => point === name);
  return index === -1 ? null : index * DEGREES_PER_POINT;
}

/** Formats `degrees` as three digits: `090°`. */
export function formatDirection(degrees: number): string {
  return `${padInteger(wrapDirection(Math.round(degrees)), 3)}°`;
}
