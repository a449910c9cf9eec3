import * as z from 'zod/mini';

import { WINDAGE_LIMITS, type Limits } from '@/measure/limits';
import {
  addProblem,
  baseInputShape,
  createNumberSchema,
  createOptionalNumberSchema,
  positionShape,
  utcSchema,
} from '@/records/schema';

export const MAX_CHANGE_COUNT = 80;
export const DURATION_LIMITS: Limits = { min: 0.5, max: 240 };
export const SPEED_LIMITS: Limits = { min: 0, max: 100 };
const DIRECTION_LIMITS: Limits = { min: 0, max: 359.9 };

const conditionsShape = {
  windSpeedKn: createNumberSchema(SPEED_LIMITS),
  windFromDeg: createOptionalNumberSchema(DIRECTION_LIMITS),
  currentSpeedKn: createNumberSchema(SPEED_LIMITS),
  currentToDeg: createOptionalNumberSchema(DIRECTION_LIMITS),
};

type TypedConditions = z.infer<z.ZodMiniObject<typeof conditionsShape>>;

/** A direction may be empty only when its speed is 0. */
function checkDirections(payload: z.core.ParsePayload<TypedConditions>) {
  const { windSpeedKn, windFromDeg, currentSpeedKn, currentToDeg } = payload.value;
  if (windSpeedKn > 0 && windFromDeg === null) addProblem(payload, ['windFromDeg'], 'required');
  if (currentSpeedKn > 0 && currentToDeg === null) {
    addProblem(payload, ['currentToDeg'], 'required');
  }
}

export function fillDirections<Typed extends TypedConditions>(typed: Typed) {
  return { ...typed, windFromDeg: typed.windFromDeg ?? 0, currentToDeg: typed.currentToDeg ?? 0 };
}

export const changeSchema = z
  .object({ atH: z.number().check(z.gt(0)), ...conditionsShape })
  .check(checkDirections);

const tideSchema = z.object({
  floodToDeg: createNumberSchema(DIRECTION_LIMITS),
  peakKn: createNumberSchema(SPEED_LIMITS),
  peakUtc: utcSchema,
});

const typedInputSchema = z
  .object({
    ...baseInputShape,
    ...positionShape,
    startUtc: utcSchema,
    durationH: createNumberSchema(DURATION_LIMITS),
    ...conditionsShape,
    windagePct: createNumberSchema(WINDAGE_LIMITS),
    windSource: z.enum(['manual', 'observed']),
    /** Whether the position is a sighting, from which the forecast runs back in time. */
    isBackward: z.boolean(),
    /** `atH` counts hours away from `startUtc`, in the direction of the run. */
    changes: z.array(changeSchema).check(z.maxLength(MAX_CHANGE_COUNT)),
    tide: z.nullable(tideSchema),
  })
  .check(checkDirections, (payload) => {
    const { changes, durationH } = payload.value;
    const hours = changes.map(({ atH }) => atH);
    hours.forEach((atH, index) => {
      const path = ['changes', index, 'atH'];
      if (atH >= durationH) addProblem(payload, path, 'changeAfterEnd');
      else if (hours.indexOf(atH) !== index) addProblem(payload, path, 'duplicateChange');
    });
  });

export const trajectoryInputSchema = z.pipe(
  typedInputSchema,
  z.transform(({ changes, ...typed }) => ({
    ...fillDirections(typed),
    changes: changes.sort((a, b) => a.atH - b.atH),
  })),
);

export type TrajectoryDraft = z.input<typeof trajectoryInputSchema>;
export type TrajectoryInput = z.output<typeof trajectoryInputSchema>;
export type Conditions = Pick<TrajectoryInput, keyof typeof conditionsShape>;

/** `t` is hours from the start, negative in a backward run. */
export type TrackPoint = { t: number; lat: number; lon: number };

/** Checks a track in place: `z.array` would copy each point of each stored record. */
function isTrack(value: unknown): value is TrackPoint[] {
  const isPoint = (point: Partial<TrackPoint> | null) =>
    Number.isFinite(point?.t) && Number.isFinite(point?.lat) && Number.isFinite(point?.lon);
  return Array.isArray(value) && value.every(isPoint);
}

const shoreSchema = z.object({
  /**
   * - `clear`: the track stays at sea.
   * - `landfall`: it reaches the shore at `contact`.
   * - `inshore`: it starts at the shore and does not get away from it.
   * - `inland`: it starts too far from the sea for the shore to be assessed.
   */
  status: z.enum(['clear', 'landfall', 'inshore', 'inland']),
  /** The point past which the track is beyond the shore. */
  contact: z.nullable(z.object({ t: z.number(), ...positionShape })),
  /** The `t` at which the spread first touches land. */
  spreadContactT: z.nullable(z.number()),
});

export const trajectoryResultSchema = z.object({
  driftKn: z.number(),
  headingDeg: z.number(),
  distanceNm: z.number(),
  endLat: z.number(),
  endLon: z.number(),
  track: z.custom<TrackPoint[]>(isTrack),
  shore: shoreSchema,
});

export type ShoreResult = z.infer<typeof shoreSchema>;
export type TrajectoryResult = z.infer<typeof trajectoryResultSchema>;
