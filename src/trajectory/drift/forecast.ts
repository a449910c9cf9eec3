import type { Position } from '@/measure/position';
import { sumValues } from '@/measure/sum';
import type { TrajectoryInput } from '@/trajectory/schema';

import { createNominalAssumption, listExtremeAssumptions, type Assumption } from './assumptions';
import { getTimeSign, integrateSteps, type Step } from './forcing';
import { advancePosition, clampLatitude, getRhumbLine, MAX_LATITUDE } from './sailing';
import { addVectors, getLength, scaleVector, type Vector } from './vector';

const STATIONARY_BELOW_KN = 0.001;

/** The slick at one hour. Longitudes are continuous, so they may pass ±180°. */
export type Fix = Position & {
  elapsedH: number;
  /** The position under each extreme assumption, in the same order in every fix. */
  extremes: Position[];
};

export type Forecast = {
  fixes: Fix[];
  start: Fix;
  end: Fix;
  /** Mean velocities in knots. They point forward in time, also in a backward run. */
  velocities: { windShare: Vector; current: Vector; tide: Vector; drift: Vector };
  /** Whether conditions vary, in which case `velocities.drift` is the drift made good. */
  isVarying: boolean;
  pathNm: number;
  isLatitudeClamped: boolean;
};

export function isStationary(speedKn: number): boolean {
  return speedKn < STATIONARY_BELOW_KN;
}

function getDisplacement(step: Step, { wind, current }: Assumption): Vector {
  const windEast = wind.along * step.wind.east + wind.across * step.wind.north;
  const windNorth = wind.along * step.wind.north - wind.across * step.wind.east;
  const currentEast = current.along * step.current.east + current.across * step.current.north;
  const currentNorth = current.along * step.current.north - current.across * step.current.east;
  return {
    east: windEast + currentEast + step.tide.east,
    north: windNorth + currentNorth + step.tide.north,
  };
}

/** Advances a slick hour by hour, under the user's windage and under each extreme assumption. */
export function forecastDrift(input: TrajectoryInput): Forecast {
  const steps = integrateSteps(input);
  const nominal = createNominalAssumption(input.windagePct);
  const source = { lat: clampLatitude(input.lat), lon: input.lon };
  const particles = listExtremeAssumptions(input.windagePct).map((assumption) => ({
    assumption,
    position: source,
  }));
  const listExtremes = () => particles.map(({ position }) => position);

  const start: Fix = { lat: source.lat, lon: source.lon, elapsedH: 0, extremes: listExtremes() };
  const fixes = [start];
  let end = start;
  for (const step of steps) {
    for (const particle of particles) {
      particle.position = advancePosition(
        particle.position,
        getDisplacement(step, particle.assumption),
      );
    }
    const { lat, lon } = advancePosition(end, getDisplacement(step, nominal));
    end = { lat, lon, elapsedH: step.endH, extremes: listExtremes() };
    fixes.push(end);
  }

  const perHour = getTimeSign(input) / input.durationH;
  const getMeanVelocity = (flow: 'wind' | 'current' | 'tide') =>
    scaleVector(steps.map((step) => step[flow]).reduce(addVectors), perHour);
  const windShare = scaleVector(getMeanVelocity('wind'), input.windagePct / 100);
  const current = getMeanVelocity('current');
  const isVarying = input.changes.length > 0 || input.tide !== null;
  const drift = isVarying
    ? scaleVector(getRhumbLine(start, end), perHour)
    : addVectors(windShare, current);

  return {
    fixes,
    start,
    end,
    velocities: { windShare, current, tide: getMeanVelocity('tide'), drift },
    isVarying,
    pathNm: sumValues(steps, (step) => step.pathNm),
    isLatitudeClamped: fixes.some(({ lat }) => Math.abs(lat) >= MAX_LATITUDE),
  };
}

export function getDistanceNm(from: Position, to: Position): number {
  return getLength(getRhumbLine(from, to));
}
