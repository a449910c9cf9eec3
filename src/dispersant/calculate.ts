import { sumValues } from '@/measure/sum';

import type { DispersantInput, OilSummary } from './schema';
import { findThicknessBasis } from './thicknessBasis';
import { planVessel, type VesselPlan } from './vesselPlan';

type Totals = { oilTreatedM3: number; dispersantM3: number };

export type DispersantOutcome = {
  input: DispersantInput;
  /** An operation stores no result. */
  result: undefined;
  vessels: VesselPlan[];
  /** Of the vessels that have spraying hours; null if none has. */
  totals: Totals | null;
  /** `balanceL` is negative if the stock is short, and null without totals. */
  stock: { treatableOilM3: number; balanceL: number | null } | null;
  /** Null unless there are totals and a linked quantification with oil. */
  slick: {
    /** The share treated, against the maximum and the minimum estimate of all the oil. */
    treatedPct: { min: number; max: number };
    /** The oil there, on the basis of the thickness, if the fleet could treat more. */
    exceededOilM3: number | null;
  } | null;
};

function assessStock(
  { stockL, dorN }: DispersantInput,
  totals: Totals | null,
): DispersantOutcome['stock'] {
  if (stockL === null) return null;
  return {
    treatableOilM3: (stockL * dorN) / 1000,
    balanceL: totals && stockL - totals.dispersantM3 * 1000,
  };
}

function assessSlick(
  oil: OilSummary,
  thicknessUm: number,
  capacityM3: number,
  stockLimitM3 = Infinity,
) {
  const { min, max } = oil.allOil.volumeM3;
  if (min === 0) return null;
  const getTreatedPct = (oilM3: number) =>
    (100 * Math.min(capacityM3, stockLimitM3, oilM3)) / oilM3;
  const oilThereM3 = findThicknessBasis(oil, thicknessUm)?.volumeM3 ?? min;
  return {
    treatedPct: { min: getTreatedPct(Math.max(min, max)), max: getTreatedPct(min) },
    exceededOilM3: capacityM3 > oilThereM3 ? oilThereM3 : null,
  };
}

export function planOperation(input: DispersantInput): DispersantOutcome {
  const vessels = input.vessels.map((vessel, index) => planVessel(input, vessel, index));
  const totals = vessels.some(({ dispersantM3 }) => dispersantM3 !== null)
    ? {
        oilTreatedM3: sumValues(vessels, ({ oilTreatedM3 }) => oilTreatedM3 ?? 0),
        dispersantM3: sumValues(vessels, ({ dispersantM3 }) => dispersantM3 ?? 0),
      }
    : null;
  const stock = assessStock(input, totals);
  const slick =
    totals &&
    input.linkedOil &&
    assessSlick(input.linkedOil, input.thicknessUm, totals.oilTreatedM3, stock?.treatableOilM3);
  return { input, result: undefined, vessels, totals, stock, slick };
}
