import type { FileStore } from './services';

/** The version of every stored or shared JSON file. */
export const FORMAT_VERSION = 1;

export type Decoded<Value> = { value: Value; isComplete: boolean };

/** Validates the `data` of a file. Resolves to null if nothing in it is usable. */
export type Decoder<Value> = (data: unknown) => Promise<Decoded<Value> | null>;

/** Why a file must not be written. */
export type WriteLock = 'unreadable' | 'newerVersion';

export type LoadResult<Value> = {
  value: Value | null;
  writeLock: WriteLock | null;
  /** Whether damaged content was quarantined and the user has not acknowledged it. */
  isDamaged: boolean;
};

const UNACKNOWLEDGED_SUFFIX = '.new';

export function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the object that `text` encodes, or null if it encodes none. */
export function parseJsonObject(text: string): Record<string, unknown> | null {
  try {
    const value: unknown = JSON.parse(text);
    return isPlainObject(value) ? value : null;
  } catch {
    return null;
  }
}

export function isNewerVersion(version: unknown): boolean {
  return typeof version === 'number' && version > FORMAT_VERSION;
}

/** iOS cannot read a file truncated inside a multi-byte character, so files are pure ASCII. */
function encodeFile(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data }).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Saves `data` so that an interruption at any step leaves the old or the new content. */
export async function saveJsonFile(files: FileStore, name: string, data: unknown): Promise<void> {
  const text = encodeFile(data);
  await files.writeText(`${name}.tmp`, text);
  if ((await files.readText(`${name}.tmp`)) !== text) {
    throw new Error(`${name}.tmp differs from the text written to it`);
  }
  if ((await files.listNames()).includes(`${name}.json`)) {
    await files.moveFile(`${name}.json`, `${name}.bak`);
  }
  await files.moveFile(`${name}.tmp`, `${name}.json`);
}

async function listQuarantinedNames(files: FileStore, name: string): Promise<string[]> {
  return (await files.listNames()).filter((fileName) => fileName.startsWith(`${name}.damaged-`));
}

async function listUnacknowledgedNames(files: FileStore, name: string): Promise<string[]> {
  const fileNames = await listQuarantinedNames(files, name);
  return fileNames.filter((fileName) => fileName.endsWith(UNACKNOWLEDGED_SUFFIX));
}

async function createQuarantineName(files: FileStore, name: string): Promise<string> {
  const count = (await listQuarantinedNames(files, name)).length;
  return `${name}.damaged-${count + 1}${UNACKNOWLEDGED_SUFFIX}`;
}

/** Loads `name`.json, else `name`.bak, and quarantines damaged content. Never rejects. */
export async function loadJsonFile<Value>(
  files: FileStore,
  name: string,
  decode: Decoder<Value>,
): Promise<LoadResult<Value>> {
  const result: LoadResult<Value> = { value: null, writeLock: null, isDamaged: false };
  try {
    result.isDamaged = (await listUnacknowledgedNames(files, name)).length > 0;
    for (const fileName of [`${name}.json`, `${name}.bak`]) {
      const text = await files.readText(fileName);
      if (text === null) continue;
      const envelope = parseJsonObject(text);
      if (isNewerVersion(envelope?.version)) return { ...result, writeLock: 'newerVersion' };

      const decoded = envelope?.version === FORMAT_VERSION ? await decode(envelope.data) : null;
      result.value = decoded?.value ?? null;
      if (decoded?.isComplete) return result;

      result.isDamaged = true;
      const quarantineName = await createQuarantineName(files, name);
      if (decoded) {
        await files.writeText(quarantineName, text);
        await saveJsonFile(files, name, decoded.value);
        return result;
      }
      await files.moveFile(fileName, quarantineName);
    }
    return result;
  } catch {
    return { ...result, writeLock: 'unreadable' };
  }
}

/** Marks the quarantined files of `name` as reported. They stay on disk. */
export async function acknowledgeDamage(files: FileStore, name: string): Promise<void> {
  for (const fileName of await listUnacknowledgedNames(files, name)) {
    await files.moveFile(fileName, fileName.slice(0, -UNACKNOWLEDGED_SUFFIX.length));
  }
}

/** Deletes backups first, so that an interruption cannot restore older content. */
export async function deleteAllFiles(files: FileStore): Promise<void> {
  const fileNames = await files.listNames();
  const backups = fileNames.filter((fileName) => fileName.endsWith('.bak'));
  const others = fileNames.filter((fileName) => !backups.includes(fileName));
  for (const fileName of [...backups, ...others]) await files.deleteFile(fileName);
}
