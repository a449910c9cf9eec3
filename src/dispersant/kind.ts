import * as z from 'zod/mini';

import type { RecordKind } from '@/records/kind';

import { planOperation, type DispersantOutcome } from './calculate';
import { dispersantInputSchema, type DispersantInput } from './schema';

export const DISPERSANT_KIND: RecordKind<DispersantInput, DispersantOutcome> = {
  name: 'dispersant',
  inputSchema: dispersantInputSchema,
  resultSchema: z.undefined(),
  emptyResult: undefined,
  calculate: async (input) => planOperation(input),
  replaceLinks: (input, getNewId) => ({
    ...input,
    linkedQuantId: input.linkedQuantId && getNewId(input.linkedQuantId),
  }),
};
