import * as z from 'zod/mini';

import type { RecordKind } from '@/records/kind';

import { quantifyOil, type QuantifyOutcome } from './calculate';
import { quantifyInputSchema, quantifyResultSchema, type QuantifyInput } from './schema';

export const QUANTIFY_KIND: RecordKind<QuantifyInput, QuantifyOutcome> = {
  name: 'quantify',
  inputSchema: quantifyInputSchema,
  resultSchema: z.nullable(quantifyResultSchema),
  emptyResult: null,
  calculate: async (input) => quantifyOil(input),
};
