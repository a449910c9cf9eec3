import { roundTo } from '@/measure/formatNumber';
import { wrapLongitude } from '@/measure/position';

import { getTimeSign } from './drift/forcing';
import { forecastDrift, isStationary, type Fix, type Forecast } from './drift/forecast';
import { getHeading, getLength } from './drift/vector';
import type { TrackPoint, TrajectoryInput, TrajectoryResult } from './schema';
import { assessShore, type Contact } from './shore/landfall';
import { loadShoreline, type Shoreline } from './shore/shoreline';

const STORED_DECIMALS = 6;

export type TrajectoryOutcome = {
  input: TrajectoryInput;
  /** The part of the outcome that a record stores. */
  result: TrajectoryResult;
  forecast: Forecast;
  contact: Contact | null;
  shoreline: Shoreline;
};

export function createTrackPoint(
  input: TrajectoryInput,
  { elapsedH, lat, lon }: Contact,
): TrackPoint {
  return {
    t: roundTo(getTimeSign(input) * elapsedH, STORED_DECIMALS),
    lat: roundTo(lat, STORED_DECIMALS),
    lon: roundTo(wrapLongitude(lon), STORED_DECIMALS),
  };
}

export function isBeyondShore({ contact }: TrajectoryOutcome, elapsedH: number): boolean {
  return contact !== null && elapsedH > contact.elapsedH;
}

/** Splits `fixes`, which are in time order, where the track reaches the shore. */
export function splitAtShore(outcome: TrajectoryOutcome, fixes: Fix[]) {
  const afloat = fixes.filter(({ elapsedH }) => !isBeyondShore(outcome, elapsedH));
  return { afloat, beyond: fixes.slice(afloat.length) };
}

/** Lists the point at which the track reaches the shore, if it does. */
export function listLandfalls({ contact, result }: TrajectoryOutcome): Contact[] {
  return contact && result.shore.status === 'landfall' ? [contact] : [];
}

export async function calculateTrajectory(input: TrajectoryInput): Promise<TrajectoryOutcome> {
  const shoreline = await loadShoreline();
  const forecast = forecastDrift(input);
  const { status, contact, spreadContactH } = assessShore(shoreline, forecast);
  const driftKn = getLength(forecast.velocities.drift);
  const end = createTrackPoint(input, forecast.end);

  const result: TrajectoryResult = {
    driftKn: roundTo(driftKn, STORED_DECIMALS),
    headingDeg: isStationary(driftKn)
      ? 0
      : roundTo(getHeading(forecast.velocities.drift), STORED_DECIMALS) % 360,
    distanceNm: roundTo(forecast.pathNm, STORED_DECIMALS),
    endLat: end.lat,
    endLon: end.lon,
    track: forecast.fixes.map((fix) => createTrackPoint(input, fix)),
    shore: {
      status,
      contact: contact && createTrackPoint(input, contact),
      spreadContactT:
        spreadContactH === null
          ? null
          : roundTo(getTimeSign(input) * spreadContactH, STORED_DECIMALS),
    },
  };
  return { input, result, forecast, contact, shoreline };
}
