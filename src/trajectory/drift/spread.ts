import { polygonHull } from 'd3-polygon';

import { wrapLongitude, type Position } from '@/measure/position';
import { convertToPoint, listPairs, type Point } from '@/trajectory/geometry';

import type { Fix, Forecast } from './forecast';
import { getRhumbLine } from './sailing';
import { selectEvenFixes } from './sampling';
import { createVector, getHeading, type Vector } from './vector';

const MAX_SWEPT_OUTLINE_COUNT = 48;

/** Returns the convex outline of `positions`, clockwise with north up. It may be degenerate. */
export function outlinePositions(positions: Position[]): Point[] {
  return polygonHull(positions.map(convertToPoint)) ?? [];
}

export function outlineSpread(fix: Fix): Point[] {
  return outlinePositions([fix, ...fix.extremes]);
}

/** Returns overlapping outlines whose union is the area that the spread passes over. */
export function outlineSweptArea(forecast: Forecast): Point[][] {
  return listPairs(selectEvenFixes(forecast, MAX_SWEPT_OUTLINE_COUNT)).map(([from, to]) => {
    const track = forecast.fixes.slice(from.elapsedH, Math.ceil(to.elapsedH) + 1);
    return outlinePositions([...track, ...from.extremes, ...to.extremes]);
  });
}

/** Measures the spread at `fix`, along and across the line from `source`. */
export function measureSpread(source: Position, fix: Fix) {
  const headingDeg = getHeading(getRhumbLine(source, fix));
  const offsets = fix.extremes.map(({ lat, lon }) =>
    getRhumbLine(fix, { lat, lon: fix.lon + wrapLongitude(lon - fix.lon) }),
  );

  function measureExtent(axis: Vector): number {
    const distances = offsets.map(({ east, north }) => east * axis.east + north * axis.north);
    return Math.max(...distances) - Math.min(...distances);
  }

  return {
    alongNm: measureExtent(createVector(1, headingDeg)),
    acrossNm: measureExtent(createVector(1, headingDeg + 90)),
  };
}
