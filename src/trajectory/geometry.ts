import type { Position } from '@/measure/position';

/** [x, y] in a plane; on the globe, [longitude, latitude]. */
export type Point = [number, number];

export type Segment = [Point, Point];

/** [minX, minY, maxX, maxY]. */
export type Bounds = [number, number, number, number];

export function convertToPoint({ lat, lon }: Position): Point {
  return [lon, lat];
}

export function getBounds(points: readonly Point[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    bounds[0] = Math.min(bounds[0], point[0]);
    bounds[1] = Math.min(bounds[1], point[1]);
    bounds[2] = Math.max(bounds[2], point[0]);
    bounds[3] = Math.max(bounds[3], point[1]);
  }
  return bounds;
}

export function hasOverlap(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

/** Pairs each item with the next. */
export function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

export function closeRing(ring: Point[]): Point[] {
  return ring.concat(ring.slice(0, 1));
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(b[0] - a[0], b[1] - a[1]);
}

/** Returns a positive value if `point` is left of the line through `segment`, with y up. */
function getSide(segment: Segment, point: Point): number {
  const from = segment[0];
  const to = segment[1];
  return (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);
}

/**
 * Returns the fraction of `path` at which it crosses `edge`, or null. A point on a line counts
 * as right of it, so a path through a vertex crosses only one of the two edges that meet there.
 */
export function findCrossing(path: Segment, edge: Segment): number | null {
  if (getSide(path, edge[0]) > 0 === getSide(path, edge[1]) > 0) return null;
  const startSide = getSide(edge, path[0]);
  const endSide = getSide(edge, path[1]);
  return startSide > 0 === endSide > 0 ? null : startSide / (startSide - endSide);
}

/** Returns the part of `segment` inside the clockwise convex polygon `edges` (Cyrus–Beck). */
export function clipToConvexPolygon(segment: Segment, edges: Segment[]): Segment | null {
  let entry = 0;
  let exit = 1;
  for (const edge of edges) {
    const startSide = getSide(edge, segment[0]);
    const endSide = getSide(edge, segment[1]);
    if (startSide > 0 && endSide > 0) return null;
    if (startSide > 0) entry = Math.max(entry, startSide / (startSide - endSide));
    if (endSide > 0) exit = Math.min(exit, startSide / (startSide - endSide));
  }
  if (entry > exit) return null;
  return [interpolatePoint(...segment, entry), interpolatePoint(...segment, exit)];
}

export function getDistanceToSegment(point: Point, [from, to]: Segment): number {
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  const projection = (point[0] - from[0]) * deltaX + (point[1] - from[1]) * deltaY;
  const fraction = projection <= 0 ? 0 : Math.min(1, projection / (deltaX ** 2 + deltaY ** 2));
  return getDistance(point, interpolatePoint(from, to, fraction));
}
