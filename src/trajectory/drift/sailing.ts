// The sailings of Bowditch, The American Practical Navigator, on a sphere where 1′ is 1 nmi.
import { RADIANS_PER_DEGREE } from '@/measure/direction';
import { clampNumber } from '@/measure/limits';
import type { Position } from '@/measure/position';

import type { Vector } from './vector';

export const MAX_LATITUDE = 89.9;
export const NM_PER_DEGREE = 60;

export function clampLatitude(lat: number): number {
  return clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE);
}

export function getNmPerLongitudeDegree(lat: number): number {
  return NM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Mid-latitude sailing. The longitude is not wrapped, so a track stays continuous at ±180°. */
export function advancePosition(from: Position, { east, north }: Vector): Position {
  const lat = clampLatitude(from.lat + north / NM_PER_DEGREE);
  return { lat, lon: from.lon + east / getNmPerLongitudeDegree((from.lat + lat) / 2) };
}

/** Returns the Mercator ordinate of `lat`, in degrees of longitude. */
export function convertToMercator(lat: number): number {
  return Math.asinh(Math.tan(clampLatitude(lat) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function convertFromMercator(ordinate: number): number {
  return Math.atan(Math.sinh(ordinate * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Mercator sailing: the rhumb line between two positions with continuous longitudes. */
export function getRhumbLine(from: Position, to: Position): Vector {
  const north = (to.lat - from.lat) * NM_PER_DEGREE;
  const isAlongParallel = Math.abs(north) < 1e-4;
  const nmPerDegree = isAlongParallel
    ? getNmPerLongitudeDegree(from.lat)
    : north / (convertToMercator(to.lat) - convertToMercator(from.lat));
  return { east: (to.lon - from.lon) * nmPerDegree, north };
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}
