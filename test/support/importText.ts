import type { AppStorage } from '@/device/storage';
import { RECORD_KINDS } from '@/recordKinds';
import { readArchive } from '@/records/archive';
import { applyImport, planImport } from '@/records/transfer';

export function createArchiveText(records: object, version = 1): string {
  return JSON.stringify({ format: 'sillage', version, records });
}

/** Imports `text` as Settings does. Resolves to the refusal, or to whether it was written. */
export async function importText(storage: AppStorage, text: string) {
  const bytes = new TextEncoder().encode(text);
  const archive = await readArchive({ byteCount: bytes.length, readBytes: async () => bytes });
  if (typeof archive === 'string') return archive;
  const plan = await planImport(storage, RECORD_KINDS, archive, (name) => `${name} (copy)`);
  return 'additions' in plan ? applyImport(storage, plan) : 'invalidRecord';
}
