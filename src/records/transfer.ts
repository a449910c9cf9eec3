import { mapInTimeSlices } from '@/device/scheduling';
import type { AppStorage } from '@/device/storage';

import type { ArchiveRecords } from './archive';
import {
  findInvalidPath,
  getStoreDefinition,
  parseRecordInput,
  upsertRecords,
  type BaseInput,
  type RecordKind,
  type SavedRecord,
} from './kind';
import { getNameStem } from './naming';

export type ImportPlan = {
  additions: { kind: RecordKind; records: SavedRecord[] }[];
  /** Records that are already on the device. */
  skippedCount: number;
  /** Additions that differ from a record with the same id, and so get a new id. */
  copyCount: number;
};

export type InvalidRecord = { invalidKind: RecordKind; index: number; path: string };

async function loadRecords(storage: AppStorage, kind: RecordKind): Promise<SavedRecord[]> {
  const store = storage.getStore(getStoreDefinition(kind));
  await store.load();
  return store.state.value;
}

/** Returns every record, or null if a file is locked and the result would lack its records. */
export async function loadAllRecords(
  storage: AppStorage,
  kinds: RecordKind[],
): Promise<ArchiveRecords | null> {
  const records: ArchiveRecords = {};
  for (const kind of kinds) records[kind.name] = await loadRecords(storage, kind);
  const isLocked = kinds.some((kind) => storage.getStore(getStoreDefinition(kind)).state.writeLock);
  return isLocked ? null : records;
}

function hasInput(record: SavedRecord, input: BaseInput, isCopy: boolean): boolean {
  const hasName = isCopy
    ? record.name.startsWith(getNameStem(input.name))
    : record.name === input.name;
  const stored: Record<string, unknown> = { ...record, name: input.name };
  return (
    hasName &&
    Object.entries(input).every(
      ([key, value]) => JSON.stringify(stored[key]) === JSON.stringify(value),
    )
  );
}

/** Finds where an imported record belongs. Copy ids are derived, so a second import finds them. */
function resolveId(recordsById: Map<string, SavedRecord>, sourceId: string, input: BaseInput) {
  for (let copyNumber = 0; ; copyNumber += 1) {
    const isCopy = copyNumber > 0;
    const id = isCopy ? `${sourceId.slice(0, 50)}-copy${copyNumber}` : sourceId;
    const existing = recordsById.get(id);
    if (!existing || hasInput(existing, input, isCopy)) {
      return { id, isCopy, isPresent: !!existing };
    }
  }
}

/**
 * Works out what importing `archive` adds, without changing anything. Results in the archive are
 * not trusted: they are calculated again. In `kinds`, a kind follows those that it links to.
 */
export async function planImport(
  storage: AppStorage,
  kinds: RecordKind[],
  archive: ArchiveRecords,
  createCopyName: (name: string) => string,
): Promise<ImportPlan | InvalidRecord> {
  const plan: ImportPlan = { additions: [], skippedCount: 0, copyCount: 0 };
  const newIds = new Map<string, string>();
  const getNewId = (id: string) => newIds.get(id) ?? id;

  for (const kind of kinds) {
    const parsed = await mapInTimeSlices(archive[kind.name] ?? [], (data) =>
      parseRecordInput(kind, data),
    );
    if (!parsed.every((item) => item !== null)) {
      const index = parsed.indexOf(null);
      return { invalidKind: kind, index, path: findInvalidPath(kind, archive[kind.name]?.[index]) };
    }

    const recordsById = new Map(
      (await loadRecords(storage, kind)).map((record) => [record.id, record]),
    );
    const added = await mapInTimeSlices(
      parsed,
      async ({ metadata, input: sourceInput, rawResult }) => {
        const input = kind.replaceLinks?.(sourceInput, getNewId) ?? sourceInput;
        const { id, isCopy, isPresent } = resolveId(recordsById, metadata.id, input);
        newIds.set(metadata.id, id);
        if (isPresent) return null;

        const result = rawResult ? (await kind.calculate(input)).result : kind.emptyResult;
        const record = {
          ...metadata,
          ...input,
          id,
          name: isCopy ? createCopyName(input.name) : input.name,
          result,
        };
        recordsById.set(id, record);
        if (isCopy) plan.copyCount += 1;
        return record;
      },
    );
    const records = added.filter((record) => record !== null);
    plan.skippedCount += added.length - records.length;
    if (records.length > 0) plan.additions.push({ kind, records });
  }
  return plan;
}

/** Resolves to whether every addition was written. Applying a plan again adds nothing more. */
export async function applyImport(
  storage: AppStorage,
  { additions }: ImportPlan,
): Promise<boolean> {
  const writes = additions.map(({ kind, records }) =>
    storage.getStore(getStoreDefinition(kind)).update((existing) => {
      const existingIds = new Set(existing.map(({ id }) => id));
      return upsertRecords(
        existing,
        records.filter(({ id }) => !existingIds.has(id)),
      );
    }),
  );
  return (await Promise.all(writes)).every(Boolean);
}
