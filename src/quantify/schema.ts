import * as z from 'zod/mini';

import { removeFloatError } from '@/measure/formatNumber';
import { DENSITY_LIMITS, DOR_LIMITS, THICKNESS_LIMITS } from '@/measure/limits';
import { sumValues } from '@/measure/sum';
import {
  addProblem,
  baseInputShape,
  createNumberSchema,
  nameSchema,
  utcSchema,
} from '@/records/schema';

import { BONN_CODES } from './codes';
import { getCodeAreaKm2, getSlickAreaKm2, slickSchema } from './slick';

export const MAX_SLICK_COUNT = 20;
export const MAX_NOTES_LENGTH = 2000;

const thicknessSchema = z
  .object({
    code: z.literal(BONN_CODES.map(({ code }) => code)),
    minUm: createNumberSchema(THICKNESS_LIMITS),
    maxUm: createNumberSchema(THICKNESS_LIMITS),
  })
  .check((payload) => {
    const { minUm, maxUm } = payload.value;
    if (maxUm > 0 && minUm > maxUm) addProblem(payload, ['minUm'], 'minAboveMax');
  });

const typedInputSchema = z.object({
  ...baseInputShape,
  observedUtc: utcSchema,
  slicks: z.array(slickSchema).check(z.minLength(1), z.maxLength(MAX_SLICK_COUNT)),
  codes: z.array(thicknessSchema).check(
    z.length(BONN_CODES.length),
    z.refine((codes) => codes.every(({ code }, index) => code === index + 1)),
  ),
  densityTpm3: createNumberSchema(DENSITY_LIMITS),
  dorN: createNumberSchema(DOR_LIMITS),
  operator: nameSchema,
  notes: z.string().check(z.maxLength(MAX_NOTES_LENGTH)),
});

/** `totalAreaKm2` and each `coveragePct` of `codes` are the whole flight's, derived from `slicks`. */
export const quantifyInputSchema = z.pipe(
  typedInputSchema,
  z.transform((typed) => {
    const totalAreaKm2 = removeFloatError(sumValues(typed.slicks, getSlickAreaKm2));
    const codes = typed.codes.map((thickness) => ({
      ...thickness,
      coveragePct: removeFloatError(
        (100 * getCodeAreaKm2(typed.slicks, thickness.code)) / totalAreaKm2,
      ),
    }));
    return { ...typed, totalAreaKm2, codes };
  }),
);

export type QuantifyInput = z.infer<typeof quantifyInputSchema>;

export const quantifyResultSchema = z.object({
  minM3: z.number(),
  maxM3: z.number(),
  dispMinM3: z.number(),
  dispMaxM3: z.number(),
});

export type QuantifyResult = z.infer<typeof quantifyResultSchema>;
