import * as z from 'zod/mini';

import { isPlainObject } from '@/device/jsonFile';
import { DOR_LIMITS, THICKNESS_LIMITS, type Limits } from '@/measure/limits';
import {
  baseInputShape,
  createHiddenNumberSchema,
  createNumberSchema,
  createOptionalNumberSchema,
  idSchema,
  nameSchema,
} from '@/records/schema';

export const MAX_VESSEL_COUNT = 50;
export const SPEED_LIMITS: Limits = { min: 0.1, max: 100 };
const SWATH_LIMITS: Limits = { min: 0.1, max: 500 };
const PUMP_LIMITS: Limits = { min: 0.01, max: 50_000 };
const TANK_LIMITS: Limits = { min: 1, max: 5_000_000 };
const HOUR_LIMITS: Limits = { min: 0.01, max: 240 };
const STOCK_LIMITS: Limits = { min: 1, max: 50_000_000 };

function createVesselSchema<ModeShape extends z.core.$ZodShape>(modeShape: ModeShape) {
  return z.object({
    id: idSchema,
    name: nameSchema,
    swathM: createNumberSchema(SWATH_LIMITS),
    ...modeShape,
    tankL: createOptionalNumberSchema(TANK_LIMITS),
    sprayHours: createOptionalNumberSchema(HOUR_LIMITS),
  });
}

/** `pumpLpm` is the pump's capacity when solving for `pump`, and its rate when solving for `speed`. */
export const vesselSchema = z.discriminatedUnion('solveFor', [
  createVesselSchema({
    solveFor: z.literal('pump'),
    speedKn: createNumberSchema(SPEED_LIMITS),
    pumpLpm: createOptionalNumberSchema(PUMP_LIMITS),
  }),
  createVesselSchema({
    solveFor: z.literal('speed'),
    speedKn: createHiddenNumberSchema(SPEED_LIMITS),
    pumpLpm: createNumberSchema(PUMP_LIMITS),
  }),
]);

export function isBlankVessel(row: unknown): boolean {
  const figureKeys = ['swathM', 'speedKn', 'pumpLpm', 'tankL', 'sprayHours'];
  return isPlainObject(row) && row.name === '' && figureKeys.every((key) => row[key] === null);
}

/** Drops the rows that were added last and left blank. The other rows keep their indexes. */
function dropBlankTail(rows: unknown[]): unknown[] {
  let count = rows.length;
  while (count > 1 && isBlankVessel(rows[count - 1])) count -= 1;
  return rows.slice(0, count);
}

const amountSchema = z.number().check(z.gte(0));

const oilAmountSchema = z.object({
  areaKm2: amountSchema,
  volumeM3: z.object({ min: amountSchema, max: amountSchema, isOpenEnded: z.boolean() }),
});

const oilSummarySchema = z.object({
  name: nameSchema,
  allOil: oilAmountSchema,
  thickOil: oilAmountSchema,
});

export const dispersantInputSchema = z.object({
  ...baseInputShape,
  dorN: createNumberSchema(DOR_LIMITS),
  thicknessUm: createNumberSchema(THICKNESS_LIMITS),
  linkedQuantId: z.nullable(idSchema),
  /** A copy of the linked quantification's figures, as they were when it was linked. */
  linkedOil: z.nullable(oilSummarySchema),
  vessels: z.pipe(
    z.pipe(z.array(z.unknown()), z.transform(dropBlankTail)),
    z.array(vesselSchema).check(z.minLength(1), z.maxLength(MAX_VESSEL_COUNT)),
  ),
  stockL: createOptionalNumberSchema(STOCK_LIMITS),
});

export type Vessel = z.infer<typeof vesselSchema>;
export type OilSummary = z.infer<typeof oilSummarySchema>;
export type DispersantInput = z.infer<typeof dispersantInputSchema>;
