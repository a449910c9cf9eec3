import { FORMAT_VERSION, isNewerVersion, isPlainObject, parseJsonObject } from '@/device/jsonFile';
import type { PickedFile } from '@/device/services';

import { isKindName, type KindName } from './kindName';

// The file in which records are shared and backed up. See docs/files.md.

const FORMAT_NAME = 'sillage';

export const MAX_ARCHIVE_BYTES = 50_000_000;

export type ArchiveRecords = Partial<Record<KindName, unknown[]>>;

export type ArchiveError =
  'tooLarge' | 'unreadable' | 'notText' | 'notOurs' | 'newerVersion' | 'damaged';

export function encodeArchive(
  records: ArchiveRecords,
  exportedAt: string,
): Uint8Array<ArrayBuffer> {
  const archive = { format: FORMAT_NAME, version: FORMAT_VERSION, exportedAt, records };
  return new TextEncoder().encode(JSON.stringify(archive));
}

function isArchiveRecords(value: unknown): value is ArchiveRecords {
  const isKindEntry = ([key, records]: [string, unknown]) =>
    isKindName(key) && Array.isArray(records);
  return isPlainObject(value) && Object.entries(value).every(isKindEntry);
}

/** Returns null unless `bytes` is UTF-8. A byte-order mark is dropped. */
function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Reads the envelope of `file`. The records inside are not validated yet. */
export async function readArchive(file: PickedFile): Promise<ArchiveRecords | ArchiveError> {
  if (file.byteCount > MAX_ARCHIVE_BYTES) return 'tooLarge';
  const bytes = await file.readBytes().catch(() => null);
  if (!bytes) return 'unreadable';
  const text = decodeText(bytes);
  if (text === null) return 'notText';

  const archive = parseJsonObject(text);
  if (!archive) return text.includes(`"${FORMAT_NAME}"`) ? 'damaged' : 'notOurs';
  if (archive.format !== FORMAT_NAME) return 'notOurs';
  if (isNewerVersion(archive.version)) return 'newerVersion';
  return archive.version === FORMAT_VERSION && isArchiveRecords(archive.records)
    ? archive.records
    : 'damaged';
}
