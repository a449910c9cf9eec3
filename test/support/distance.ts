import type { Position } from '@/measure/position';

/** The haversine distance, written apart from the sailings under test. */
export function measureGreatCircleNm(a: Position, b: Position): number {
  const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const getHaversine = (degrees: number) => Math.sin(convertToRadians(degrees) / 2) ** 2;
  const cosines = Math.cos(convertToRadians(a.lat)) * Math.cos(convertToRadians(b.lat));
  const angle =
    2 * Math.asin(Math.sqrt(getHaversine(b.lat - a.lat) + cosines * getHaversine(b.lon - a.lon)));
  return (angle * 180 * 60) / Math.PI;
}
