import { getHoursBetween } from '@/measure/time';
import { fillDirections, type Conditions, type TrajectoryInput } from '@/trajectory/schema';

import {
  addVectors,
  createVector,
  getLength,
  scaleVector,
  ZERO_VECTOR,
  type Vector,
} from './vector';

/** The period of the principal lunar semidiurnal constituent, M2. */
const TIDE_PERIOD_H = 12.42;
const TIDE_RADIANS_PER_H = (2 * Math.PI) / TIDE_PERIOD_H;

/** A tide curves the path inside a step, so its length is summed over this many chords. */
const TIDAL_CHORD_COUNT = 6;

/** Constant conditions. Hours are elapsed hours of the run, positive in both directions. */
export type Period = Conditions & { fromH: number; toH: number };

/** How far air and water move during one step of the run, in nautical miles. */
export type Step = {
  endH: number;
  wind: Vector;
  current: Vector;
  tide: Vector;
  /** The length of the slick's path. */
  pathNm: number;
};

export function getTimeSign({ isBackward }: Pick<TrajectoryInput, 'isBackward'>): 1 | -1 {
  return isBackward ? -1 : 1;
}

export function pickConditions<Source extends Record<keyof Conditions, unknown>>(
  source: Source,
): Pick<Source, keyof Conditions> {
  const { windSpeedKn, windFromDeg, currentSpeedKn, currentToDeg } = source;
  return { windSpeedKn, windFromDeg, currentSpeedKn, currentToDeg };
}

export function listPeriods(input: TrajectoryInput): Period[] {
  return [{ ...input, atH: 0 }, ...input.changes].map((start, index) => ({
    ...fillDirections(pickConditions(start)),
    fromH: start.atH,
    toH: input.changes[index]?.atH ?? input.durationH,
  }));
}

/** Returns the exact integral of peakKn · cos(ω (t − peak)) between two elapsed hours. */
function createTideIntegral(input: TrajectoryInput): (fromH: number, toH: number) => Vector {
  if (!input.tide) return () => ZERO_VECTOR;
  const amplitude = createVector(input.tide.peakKn / TIDE_RADIANS_PER_H, input.tide.floodToDeg);
  const peakT = getHoursBetween(input.startUtc, input.tide.peakUtc);
  const sign = getTimeSign(input);
  const getExcursion = (elapsedH: number) =>
    Math.sin(TIDE_RADIANS_PER_H * (sign * elapsedH - peakT));
  return (fromH, toH) => scaleVector(amplitude, getExcursion(toH) - getExcursion(fromH));
}

/** Integrates wind, current and tide over each hour. A change inside an hour counts pro rata. */
export function integrateSteps(input: TrajectoryInput): Step[] {
  const sign = getTimeSign(input);
  const integrateTide = createTideIntegral(input);
  const chordCount = input.tide ? TIDAL_CHORD_COUNT : 1;

  function measurePath(steadyDrift: Vector, fromH: number, toH: number): number {
    const chordH = (toH - fromH) / chordCount;
    const steadyChord = scaleVector(steadyDrift, chordH);
    let pathNm = 0;
    for (let index = 0; index < chordCount; index += 1) {
      const startH = fromH + index * chordH;
      pathNm += getLength(addVectors(steadyChord, integrateTide(startH, startH + chordH)));
    }
    return pathNm;
  }

  const steps: Step[] = [];
  for (const period of listPeriods(input)) {
    const wind = createVector(sign * period.windSpeedKn, period.windFromDeg + 180);
    const current = createVector(sign * period.currentSpeedKn, period.currentToDeg);
    const steadyDrift = addVectors(scaleVector(wind, input.windagePct / 100), current);

    for (let hour = Math.floor(period.fromH); hour < period.toH; hour += 1) {
      const fromH = Math.max(hour, period.fromH);
      const toH = Math.min(hour + 1, period.toH);
      const earlierPart = steps[hour];
      steps[hour] = {
        endH: toH,
        wind: addVectors(earlierPart?.wind ?? ZERO_VECTOR, scaleVector(wind, toH - fromH)),
        current: addVectors(earlierPart?.current ?? ZERO_VECTOR, scaleVector(current, toH - fromH)),
        tide: integrateTide(hour, toH),
        pathNm: (earlierPart?.pathNm ?? 0) + measurePath(steadyDrift, fromH, toH),
      };
    }
  }
  return steps;
}
