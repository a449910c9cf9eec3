import { removeFloatError } from '@/measure/formatNumber';
import type { Range } from '@/measure/range';
import { sumValues } from '@/measure/sum';

import { FIRST_THICK_CODE, OPEN_ENDED_CODE } from './codes';
import type { QuantifyInput, QuantifyResult } from './schema';
import { getCodeAreaKm2, type Slick } from './slick';

export type OilAmount = { areaKm2: number; volumeM3: Range };

export type CodeAmount = QuantifyInput['codes'][number] & OilAmount;

export type QuantifyOutcome = {
  input: QuantifyInput;
  /** The part of the outcome that a record stores. */
  result: QuantifyResult;
  /** The codes that were seen, with their shares of the oiled area and of the minimum volume. */
  codes: (CodeAmount & { areaSharePct: number; volumeSharePct: number })[];
  slicks: { slick: Slick; oil: OilAmount }[];
  allOil: OilAmount;
  /** Codes 4 and 5. */
  thickOil: OilAmount;
};

/** 1 km² × 1 µm is 1 m³. */
function listCodeAmounts(codes: QuantifyInput['codes'], slicks: Slick[]): CodeAmount[] {
  return codes.flatMap((entry) => {
    const areaKm2 = getCodeAreaKm2(slicks, entry.code);
    const volumeM3 = {
      min: areaKm2 * entry.minUm,
      max: areaKm2 * entry.maxUm,
      isOpenEnded: entry.code === OPEN_ENDED_CODE,
    };
    return areaKm2 > 0 ? [{ ...entry, areaKm2, volumeM3 }] : [];
  });
}

function sumAmounts(amounts: OilAmount[]): OilAmount {
  const sumExactly = (getValue: (amount: OilAmount) => number) =>
    removeFloatError(sumValues(amounts, getValue));
  return {
    areaKm2: sumExactly(({ areaKm2 }) => areaKm2),
    volumeM3: {
      min: sumExactly(({ volumeM3 }) => volumeM3.min),
      max: sumExactly(({ volumeM3 }) => volumeM3.max),
      isOpenEnded: amounts.some(({ volumeM3 }) => volumeM3.isOpenEnded),
    },
  };
}

export function quantifyOil(input: QuantifyInput): QuantifyOutcome {
  const amounts = listCodeAmounts(input.codes, input.slicks);
  const allOil = sumAmounts(amounts);
  const { min, max } = allOil.volumeM3;
  return {
    input,
    result: { minM3: min, maxM3: max, dispMinM3: min / input.dorN, dispMaxM3: max / input.dorN },
    codes: amounts.map((amount) => ({
      ...amount,
      areaSharePct: (100 * amount.areaKm2) / allOil.areaKm2,
      volumeSharePct: (100 * amount.volumeM3.min) / min,
    })),
    slicks: input.slicks.map((slick) => ({
      slick,
      oil: sumAmounts(listCodeAmounts(input.codes, [slick])),
    })),
    allOil,
    thickOil: sumAmounts(amounts.filter(({ code }) => code >= FIRST_THICK_CODE)),
  };
}

/** Returns what a spray plan needs to know about `input`. */
export function summarizeForSpraying(input: QuantifyInput) {
  const { allOil, thickOil } = quantifyOil(input);
  return { name: input.name, allOil, thickOil };
}
