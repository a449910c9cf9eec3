import * as z from 'zod/mini';

import type { Limits } from '@/measure/limits';
import { sumValues } from '@/measure/sum';
import {
  addProblem,
  createHiddenNumberSchema,
  createNumberSchema,
  positionSchema,
} from '@/records/schema';

import { BONN_CODES } from './codes';
import { findOverflowIndex } from './coverage';

const AREA_LIMITS: Limits = { min: 0.000001, max: 250_000 };
const LENGTH_LIMITS: Limits = { min: 0.001, max: 500 };
const OILED_LIMITS: Limits = { min: 0.01, max: 100 };

const commonShape = {
  /** One item per Bonn code, in order. An empty coverage is 0%. */
  codes: z
    .array(z.object({ coveragePct: z.nullable(z.number().check(z.gte(0))) }))
    .check(z.length(BONN_CODES.length), (payload) => {
      const index = findOverflowIndex(payload.value);
      if (index !== -1) addProblem(payload, [index, 'coveragePct'], 'coverageExceeded');
    }),
  position: z.nullable(positionSchema),
};

export const slickSchema = z.discriminatedUnion('sizeMode', [
  z.object({
    sizeMode: z.literal('area'),
    areaKm2: createNumberSchema(AREA_LIMITS),
    lengthKm: createHiddenNumberSchema(LENGTH_LIMITS),
    widthKm: createHiddenNumberSchema(LENGTH_LIMITS),
    oiledPct: createHiddenNumberSchema(OILED_LIMITS),
    ...commonShape,
  }),
  z.object({
    sizeMode: z.literal('box'),
    areaKm2: createHiddenNumberSchema(AREA_LIMITS),
    lengthKm: createNumberSchema(LENGTH_LIMITS),
    widthKm: createNumberSchema(LENGTH_LIMITS),
    oiledPct: createNumberSchema(OILED_LIMITS),
    ...commonShape,
  }),
]);

export type Slick = z.infer<typeof slickSchema>;

/** Returns the area that the coverage percentages divide. */
export function getSlickAreaKm2(slick: Slick): number {
  return slick.sizeMode === 'area'
    ? slick.areaKm2
    : (slick.lengthKm * slick.widthKm * slick.oiledPct) / 100;
}

export function getCodeAreaKm2(slicks: Slick[], code: number): number {
  return sumValues(
    slicks,
    (slick) => (getSlickAreaKm2(slick) * (slick.codes[code - 1]?.coveragePct ?? 0)) / 100,
  );
}
