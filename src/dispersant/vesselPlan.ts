import { removeFloatError } from '@/measure/formatNumber';
import { isWithinLimits, type Limits } from '@/measure/limits';
import { convertUnit } from '@/measure/units';

import { SPEED_LIMITS, type DispersantInput, type Vessel } from './schema';

const METRES_PER_MINUTE_PER_KNOT = 30.867;

export const USUAL_SPEED_LIMITS: Limits = { min: 2, max: 15 };

export type Target = Pick<DispersantInput, 'dorN' | 'thicknessUm'>;

/** A figure is null if it needs the tank or the hours and they are not given. */
export type VesselPlan = {
  vessel: Vessel;
  index: number;
  speedKn: number;
  pumpLpm: number;
  doseLpha: number;
  enduranceMin: number | null;
  areaHa: number | null;
  oilTreatedM3: number | null;
  dispersantM3: number | null;
  tankLoadCount: number | null;
  isSpeedUnusual: boolean;
  isOverCapacity: boolean;
  /** If the pump is over capacity: the highest speed that it can keep up with, if there is one. */
  workableSpeedKn: number | null;
};

export function hasWarning({ isOverCapacity, isSpeedUnusual }: VesselPlan): boolean {
  return isOverCapacity || isSpeedUnusual;
}

function getAreaRateM2pm(swathM: number, speedKn: number): number {
  return swathM * speedKn * METRES_PER_MINUTE_PER_KNOT;
}

export function solvePumpLpm(
  { dorN, thicknessUm }: Target,
  swathM: number,
  speedKn: number,
): number {
  const oilRateLpm = (getAreaRateM2pm(swathM, speedKn) * thicknessUm) / 1000;
  return oilRateLpm / dorN;
}

function solveSpeedKn(target: Target, swathM: number, pumpLpm: number): number {
  return pumpLpm / solvePumpLpm(target, swathM, 1);
}

export function getDoseLpha({ dorN, thicknessUm }: Target): number {
  return convertUnit(thicknessUm / dorN, 'um', 'Lpha');
}

export function exceedsCapacity(vessel: Vessel, pumpLpm: number): boolean {
  return (
    vessel.solveFor === 'pump' &&
    vessel.pumpLpm !== null &&
    removeFloatError(pumpLpm / vessel.pumpLpm) > 1
  );
}

/** Rounds down to 0.1 kn, so that the pump rate at the returned speed is within `capacityLpm`. */
function findWorkableSpeedKn(target: Target, swathM: number, capacityLpm: number): number | null {
  const speedKn = Math.floor(removeFloatError(solveSpeedKn(target, swathM, capacityLpm) * 10)) / 10;
  return speedKn >= SPEED_LIMITS.min ? speedKn : null;
}

export function planVessel(target: Target, vessel: Vessel, index: number): VesselPlan {
  const { swathM, tankL, sprayHours } = vessel;
  const speedKn =
    vessel.solveFor === 'speed' ? solveSpeedKn(target, swathM, vessel.pumpLpm) : vessel.speedKn;
  const pumpLpm =
    vessel.solveFor === 'pump' ? solvePumpLpm(target, swathM, vessel.speedKn) : vessel.pumpLpm;
  const minutes = sprayHours === null ? null : sprayHours * 60;
  const dispersantM3 = minutes === null ? null : (pumpLpm * minutes) / 1000;
  const enduranceMin = tankL === null ? null : tankL / pumpLpm;
  const isOverCapacity = exceedsCapacity(vessel, pumpLpm);
  return {
    vessel,
    index,
    speedKn,
    pumpLpm,
    doseLpha: getDoseLpha(target),
    enduranceMin,
    areaHa:
      minutes === null ? null : convertUnit(getAreaRateM2pm(swathM, speedKn) * minutes, 'm2', 'ha'),
    oilTreatedM3: dispersantM3 === null ? null : dispersantM3 * target.dorN,
    dispersantM3,
    tankLoadCount: minutes === null || enduranceMin === null ? null : minutes / enduranceMin,
    isSpeedUnusual: !isWithinLimits(removeFloatError(speedKn), USUAL_SPEED_LIMITS),
    isOverCapacity,
    workableSpeedKn: isOverCapacity
      ? findWorkableSpeedKn(target, swathM, vessel.pumpLpm ?? 0)
      : null,
  };
}
