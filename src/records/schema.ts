import * as z from 'zod/mini';

import type { ProblemKey } from '@/i18n/problem';
import { MAX_NAME_LENGTH, type Limits } from '@/measure/limits';
import { AXES } from '@/measure/position';

export function createNumberSchema({ min, max }: Limits) {
  const bounds = [z.gte(min), z.lte(max)];
  // Zero and negative values report "above zero" rather than the small positive minimum.
  return z.number().check(...(min > 0 ? [z.gt(0), ...bounds] : bounds));
}

/** A number whose field may stay empty, which the form and the record hold as null. */
export function createOptionalNumberSchema(limits: Limits) {
  return z.nullable(createNumberSchema(limits));
}

/** A number whose field the current mode hides. It is kept if valid, and never blocks the form. */
export function createHiddenNumberSchema(limits: Limits) {
  return z.catch(createOptionalNumberSchema(limits), null);
}

/** Reports the problem `key` at `path`, from inside a `check` that spans several fields. */
export function addProblem(
  payload: z.core.ParsePayload,
  path: (string | number)[],
  key: ProblemKey,
) {
  payload.issues.push({ code: 'custom', input: payload.value, path, message: key });
}

export const nameSchema = z.string().check(z.trim(), z.maxLength(MAX_NAME_LENGTH));

/** Ids appear in routes, so they hold no reserved character. */
export const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));

/** An RFC 3339 time with a zone, from 1900 to 2199. The output is in UTC. */
export const utcSchema = z.pipe(
  z.string().check(
    z.regex(/^(19|2[01])/),
    z.overwrite((text) => text.replace(' ', 'T')),
  ),
  z.pipe(
    z.iso.datetime({ offset: true }),
    z.transform((text) => new Date(text).toISOString()),
  ),
);

export const positionShape = {
  lat: createNumberSchema({ min: -AXES.lat.maxDegrees, max: AXES.lat.maxDegrees }),
  lon: createNumberSchema({ min: -AXES.lon.maxDegrees, max: AXES.lon.maxDegrees }),
};

export const positionSchema = z.object(positionShape);

/** The inputs that every kind of record has. */
export const baseInputShape = { name: nameSchema, isExercise: z.boolean() };

export const metadataSchema = z.object({
  id: idSchema,
  createdAt: utcSchema,
  updatedAt: utcSchema,
});
