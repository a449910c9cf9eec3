import { RADIANS_PER_DEGREE, wrapDirection } from '@/measure/direction';

/** A velocity in knots or a displacement in nautical miles. */
export type Vector = { east: number; north: number };

export const ZERO_VECTOR: Vector = { east: 0, north: 0 };

export function createVector(length: number, towardDeg: number): Vector {
  const radians = towardDeg * RADIANS_PER_DEGREE;
  return { east: length * Math.sin(radians), north: length * Math.cos(radians) };
}

export function addVectors(a: Vector, b: Vector): Vector {
  return { east: a.east + b.east, north: a.north + b.north };
}

export function scaleVector({ east, north }: Vector, factor: number): Vector {
  return { east: east * factor, north: north * factor };
}

export function getLength({ east, north }: Vector): number {
  return Math.sqrt(east * east + north * north);
}

export function getHeading({ east, north }: Vector): number {
  return wrapDirection(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}
