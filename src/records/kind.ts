import type * as z from 'zod/mini';

import { isPlainObject } from '@/device/jsonFile';
import type { StoreDefinition } from '@/device/persistentStore';
import { mapInTimeSlices } from '@/device/scheduling';

import type { KindName } from './kindName';
import { metadataSchema } from './schema';

export type BaseInput = { name: string; isExercise: boolean };

/** What a calculation returns. Only `result` is stored; it is undefined if the kind stores none. */
export type BaseOutcome = { result: unknown };

export type SavedRecord<
  Input extends BaseInput = BaseInput,
  Outcome extends BaseOutcome = BaseOutcome,
> = z.infer<typeof metadataSchema> & Input & { result: Outcome['result'] | null };

export interface RecordKind<
  Input extends BaseInput = BaseInput,
  Outcome extends BaseOutcome = BaseOutcome,
> {
  name: KindName;
  /** Validates a form's draft, a stored record and an imported record alike. */
  inputSchema: z.ZodMiniType<Input>;
  resultSchema: z.ZodMiniType<Outcome['result'] | null>;
  /**
   * The `result` of a record that has not been calculated. It is undefined for a kind that stores
   * no result, whose figures follow each valid edit instead of being cleared by it.
   */
  emptyResult: Outcome['result'] | null;
  calculate(input: Input): Promise<Outcome>;
  /** Rewrites the ids by which `input` refers to other records. */
  replaceLinks?(input: Input, getNewId: (id: string) => string): Input;
}

/** Returns the metadata and the input of the untrusted `data`, or null if either is invalid. */
export function parseRecordInput<Input extends BaseInput>(kind: RecordKind<Input>, data: unknown) {
  const metadata = metadataSchema.safeParse(data).data;
  const input = kind.inputSchema.safeParse(data).data;
  return isPlainObject(data) && metadata && input
    ? { metadata, input, rawResult: data.result }
    : null;
}

/** Returns the path of the first field that makes `parseRecordInput` refuse `data`. */
export function findInvalidPath(kind: RecordKind, data: unknown): string {
  const error = metadataSchema.safeParse(data).error ?? kind.inputSchema.safeParse(data).error;
  return error?.issues[0]?.path.join('.') || 'id';
}

export function getStoreDefinition<Input extends BaseInput, Outcome extends BaseOutcome>(
  kind: RecordKind<Input, Outcome>,
): StoreDefinition<SavedRecord<Input, Outcome>[]> {
  function parseRecord(data: unknown): SavedRecord<Input, Outcome> | null {
    const parsed = parseRecordInput(kind, data);
    const result = kind.resultSchema.safeParse(parsed?.rawResult);
    return parsed && result.success
      ? { ...parsed.metadata, ...parsed.input, result: result.data }
      : null;
  }

  return {
    name: kind.name,
    initialValue: [],
    async decode(data) {
      if (!Array.isArray(data)) return null;
      const records = (await mapInTimeSlices(data, parseRecord)).filter(
        (record) => record !== null,
      );
      return { value: records, isComplete: records.length === data.length };
    },
  };
}

/** Adds `added` to `records`, replacing those with the same id. The newest comes first. */
export function upsertRecords<Item extends SavedRecord>(records: Item[], added: Item[]): Item[] {
  const addedIds = new Set(added.map(({ id }) => id));
  return [...added, ...records.filter(({ id }) => !addedIds.has(id))].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}
