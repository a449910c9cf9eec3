import type { ParseError } from '@/measure/parsed';

import type { en } from './en';

export type ProblemKey = ParseError | keyof (typeof en)['problem'];

/** What is wrong with a field. `limit` is the bound that was passed, in the stored unit. */
export type Problem = { key: ProblemKey; limit?: number };
