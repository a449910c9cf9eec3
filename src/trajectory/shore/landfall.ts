import type { Position } from '@/measure/position';
import type { Fix, Forecast } from '@/trajectory/drift/forecast';
import {
  getNmPerLongitudeDegree,
  interpolatePosition,
  NM_PER_DEGREE,
} from '@/trajectory/drift/sailing';
import { outlinePositions } from '@/trajectory/drift/spread';
import {
  clipToConvexPolygon,
  closeRing,
  convertToPoint,
  findCrossing,
  getBounds,
  getDistance,
  getDistanceToSegment,
  listPairs,
  type Bounds,
  type Point,
  type Segment,
} from '@/trajectory/geometry';
import type { ShoreResult } from '@/trajectory/schema';

import type { Shoreline } from './shoreline';

/** The shoreline does not resolve ports, so the shore this close to the source is no landfall. */
const SOURCE_CLEARANCE_NM = 1;

/** A source on land is taken to be in a port or an estuary up to this far from the shoreline. */
const INLAND_BEYOND_NM = 5;

/** An earlier contact is within the shoreline's own error, so it gets no time. */
const MIN_LANDFALL_H = 0.25;

const BISECTION_COUNT = 7;

export type Contact = Position & { elapsedH: number };

export type ShoreAssessment = {
  status: ShoreResult['status'];
  contact: Contact | null;
  spreadContactH: number | null;
};

type ClearanceTest = (point: Point) => boolean;

/** Projects `point` to nautical miles east and north of `origin`. */
function projectAround(origin: Position, [lon, lat]: Point): Point {
  return [
    (lon - origin.lon) * getNmPerLongitudeDegree(origin.lat),
    (lat - origin.lat) * NM_PER_DEGREE,
  ];
}

/** Returns the distance to the nearest shore; exact up to INLAND_BEYOND_NM. */
function measureShoreDistance(shoreline: Shoreline, origin: Position): number {
  const latRadius = INLAND_BEYOND_NM / NM_PER_DEGREE;
  const lonRadius = INLAND_BEYOND_NM / getNmPerLongitudeDegree(origin.lat);
  const { lat, lon } = origin;
  const distances = shoreline
    .listSegments([lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius])
    .map(([from, to]) =>
      getDistanceToSegment([0, 0], [projectAround(origin, from), projectAround(origin, to)]),
    );
  return Math.min(...distances);
}

/** Returns the least fraction in (0, 1] that satisfies the monotonic `predicate`. */
function bisectFraction(predicate: (fraction: number) => boolean): number {
  let low = 0;
  let high = 1;
  for (let count = 0; count < BISECTION_COUNT; count += 1) {
    const middle = (low + high) / 2;
    if (predicate(middle)) high = middle;
    else low = middle;
  }
  return high;
}

function interpolateContact(from: Contact, to: Contact, fraction: number): Contact {
  const elapsedH = from.elapsedH + (to.elapsedH - from.elapsedH) * fraction;
  return { ...interpolatePosition(from, to, fraction), elapsedH };
}

function findFirstCrossing(shoreline: Shoreline, track: Contact[]): Contact | null {
  for (const [from, to] of listPairs(track)) {
    const leg: Segment = [convertToPoint(from), convertToPoint(to)];
    const fractions = shoreline
      .listSegments(getBounds(leg))
      .flatMap((edge) => findCrossing(leg, edge) ?? []);
    if (fractions.length > 0) return interpolateContact(from, to, Math.min(...fractions));
  }
  return null;
}

/** Returns where the track first leaves the clearance around the source, or its end. */
function findClearanceExit({ fixes, end }: Forecast, isClear: ClearanceTest): Contact {
  const leg = listPairs(fixes).find(([, to]) => isClear(convertToPoint(to)));
  if (!leg) return end;
  const fraction = bisectFraction((value) =>
    isClear(convertToPoint(interpolatePosition(...leg, value))),
  );
  return interpolateContact(...leg, fraction);
}

/** Lists the positions that bound the area swept in the first `fraction` of a step. */
function listSweptPositions(from: Fix, to: Fix, fraction: number): Position[] {
  const moved = from.extremes.map((start, index) =>
    interpolatePosition(start, to.extremes[index] ?? start, fraction),
  );
  return [...from.extremes, ...moved];
}

function findSpreadContactH(shoreline: Shoreline, fixes: Fix[], isClear: ClearanceTest) {
  for (const [from, to] of listPairs(fixes)) {
    const [west, south, east, north] = getBounds(
      [...from.extremes, ...to.extremes].map(convertToPoint),
    );
    // Near a pole the spread can wind around the globe many times; one turn is enough.
    const bounds: Bounds = [
      Math.max(west, to.lon - 360),
      south,
      Math.min(east, to.lon + 360),
      north,
    ];
    const segments = shoreline.listSegments(bounds);
    if (segments.length === 0) continue;

    const touchesShore = (fraction: number) => {
      const outline = outlinePositions(listSweptPositions(from, to, fraction));
      if (outline.length < 3) return false;
      const edges = listPairs(closeRing(outline));
      return segments.some((segment) => clipToConvexPolygon(segment, edges)?.some(isClear));
    };
    if (touchesShore(1)) return interpolateContact(from, to, bisectFraction(touchesShore)).elapsedH;
  }
  return null;
}

function assessTrack(
  shoreline: Shoreline,
  forecast: Forecast,
  isClear: ClearanceTest,
): Omit<ShoreAssessment, 'spreadContactH'> {
  const { fixes, start } = forecast;
  const exit = findClearanceExit(forecast, isClear);
  if (!shoreline.isLand(exit)) {
    const laterFixes = fixes.filter(({ elapsedH }) => elapsedH > exit.elapsedH);
    const contact = findFirstCrossing(shoreline, [exit, ...laterFixes]);
    return { status: contact ? 'landfall' : 'clear', contact };
  }
  const contact = shoreline.isLand(start) ? null : findFirstCrossing(shoreline, fixes);
  if (contact && contact.elapsedH >= MIN_LANDFALL_H) return { status: 'landfall', contact };
  return { status: 'inshore', contact: exit };
}

/** Finds where and when the track, and then the spread, first reach the shore. */
export function assessShore(shoreline: Shoreline, forecast: Forecast): ShoreAssessment {
  const { start, fixes } = forecast;
  const inlandNm = shoreline.isLand(start) ? measureShoreDistance(shoreline, start) : 0;
  if (inlandNm > INLAND_BEYOND_NM) return { status: 'inland', contact: null, spreadContactH: null };

  const isClear: ClearanceTest = (point) =>
    getDistance([0, 0], projectAround(start, point)) > inlandNm + SOURCE_CLEARANCE_NM;
  const { status, contact } = assessTrack(shoreline, forecast, isClear);
  if (status === 'inshore') return { status, contact, spreadContactH: null };

  // The track is part of the spread, which has no area without wind and current.
  const contactH = contact?.elapsedH ?? Infinity;
  const earlierFixes = fixes.filter(({ elapsedH }) => elapsedH < contactH + 1);
  const spreadH = Math.min(
    findSpreadContactH(shoreline, earlierFixes, isClear) ?? Infinity,
    contactH,
  );
  return { status, contact, spreadContactH: Number.isFinite(spreadH) ? spreadH : null };
}

/** Lists the mirror images of `position` in the other hemispheres that lie at sea. */
export function listFlipsAtSea(shoreline: Shoreline, { lat, lon }: Position): Position[] {
  const isAtSea = (flip: Position) => !shoreline.isLand(flip);
  const singleFlips = [
    { lat, lon: -lon },
    { lat: -lat, lon },
  ].filter(isAtSea);
  return singleFlips.length > 0 ? singleFlips : [{ lat: -lat, lon: -lon }].filter(isAtSea);
}
