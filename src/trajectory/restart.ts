import { roundTo } from '@/measure/formatNumber';
import { addHours } from '@/measure/time';

import { pickConditions } from './drift/forcing';
import {
  DURATION_LIMITS,
  type TrackPoint,
  type TrajectoryDraft,
  type TrajectoryInput,
} from './schema';

/**
 * Returns the scenario that continues `input` from `point`, with the conditions that remain.
 * From the end of the track, it runs the last conditions for the same duration again.
 */
export function createRestartInput(input: TrajectoryInput, point: TrackPoint): TrajectoryDraft {
  const elapsedH = Math.abs(point.t);
  const remainingH = roundTo(input.durationH - elapsedH, 9);
  const activeChange = input.changes.filter(({ atH }) => atH <= elapsedH).at(-1);
  const laterChanges = input.changes.filter(({ atH }) => atH > elapsedH);
  return {
    ...input,
    ...pickConditions(activeChange ?? input),
    lat: point.lat,
    lon: point.lon,
    startUtc: addHours(input.startUtc, point.t),
    durationH: remainingH >= DURATION_LIMITS.min ? remainingH : input.durationH,
    windSource: 'manual',
    changes: laterChanges.map((change) => ({ ...change, atH: roundTo(change.atH - elapsedH, 9) })),
  };
}
