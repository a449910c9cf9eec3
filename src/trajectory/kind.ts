import * as z from 'zod/mini';

import type { RecordKind } from '@/records/kind';

import { calculateTrajectory, type TrajectoryOutcome } from './calculate';
import { trajectoryInputSchema, trajectoryResultSchema, type TrajectoryInput } from './schema';

export const TRAJECTORY_KIND: RecordKind<TrajectoryInput, TrajectoryOutcome> = {
  name: 'trajectory',
  inputSchema: trajectoryInputSchema,
  resultSchema: z.nullable(trajectoryResultSchema),
  emptyResult: null,
  calculate: calculateTrajectory,
};
