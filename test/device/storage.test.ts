import type { StoreDefinition } from '@/device/persistentStore';
import { createStorage } from '@/device/storage';

import { MemoryFileStore } from '../support/memoryFileStore';

const WORDS: StoreDefinition<string[]> = {
  name: 'words',
  initialValue: [],
  async decode(data) {
    if (!Array.isArray(data)) return null;
    const value = data.filter((item) => typeof item === 'string');
    return { value, isComplete: value.length === data.length };
  },
};

const encodeWords = (data: unknown[], version = 1) => JSON.stringify({ version, data });

async function launchStore(files: MemoryFileStore) {
  const storage = createStorage(files);
  const store = storage.getStore(WORDS);
  await store.load();
  return { storage, store, addWord: (word: string) => store.update((words) => [...words, word]) };
}

function createFiles(entries: Record<string, string> = {}) {
  return new MemoryFileStore(new Map(Object.entries(entries)));
}

async function readStateAfterRestart(files: MemoryFileStore) {
  return (await launchStore(new MemoryFileStore(files.disk))).store.state;
}

it.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
  'keeps old or new content after a crash at step %d',
  async (afterStepCount) => {
    const files = createFiles({ 'words.json': encodeWords(['old']), 'words.bak': encodeWords([]) });
    const { addWord } = await launchStore(files);
    files.fault = { type: 'crash', afterStepCount };

    const isSaved = await addWord('new');

    expect((await readStateAfterRestart(files)).value).toEqual(isSaved ? ['old', 'new'] : ['old']);
  },
);

it('keeps a failed write in memory and stores it on retry', async () => {
  const files = createFiles();
  const { store, addWord } = await launchStore(files);
  files.fault = { type: 'diskFull', afterStepCount: 0 };
  expect(await addWord('kept')).toBe(false);

  files.fault = null;
  await store.flush();

  expect((await readStateAfterRestart(files)).value).toEqual(['kept']);
});

it('stores concurrent updates in order', async () => {
  const files = createFiles();
  const { addWord } = await launchStore(files);
  await Promise.all(['a', 'b', 'c'].map(addWord));
  expect((await readStateAfterRestart(files)).value).toEqual(['a', 'b', 'c']);
});

it('merges an update made before the file has loaded', async () => {
  const files = createFiles({ 'words.json': encodeWords(['old']) });
  await createStorage(files)
    .getStore(WORDS)
    .update((words) => [...words, 'early']);
  expect((await readStateAfterRestart(files)).value).toEqual(['old', 'early']);
});

it('writes non-ASCII text as escapes', async () => {
  const files = createFiles();
  await (await launchStore(files)).addWord('Été');
  expect(files.disk.get('words.json')).toBe('{"version":1,"data":["\\u00c9t\\u00e9"]}');
});

it('never loads the temporary file', async () => {
  const files = createFiles({ 'words.tmp': encodeWords(['unconfirmed']) });
  expect((await readStateAfterRestart(files)).value).toEqual([]);
});

describe('with a truncated file', () => {
  const createDamagedFiles = () =>
    createFiles({ 'words.json': '{"vers', 'words.bak': encodeWords(['backup']) });

  it('loads the backup and reports the damage', async () => {
    expect(await readStateAfterRestart(createDamagedFiles())).toMatchObject({
      value: ['backup'],
      isDamaged: true,
    });
  });

  it('reports the damage again at the next launch', async () => {
    const files = createDamagedFiles();
    await launchStore(files);
    expect((await readStateAfterRestart(files)).isDamaged).toBe(true);
  });

  it('keeps the content but stops reporting it once dismissed', async () => {
    const files = createDamagedFiles();
    await (await launchStore(files)).store.dismissDamage();
    expect((await readStateAfterRestart(files)).isDamaged).toBe(false);
    expect(files.disk.get('words.damaged-1')).toBe('{"vers');
  });
});

it('keeps the valid items beside an invalid one', async () => {
  const files = createFiles({ 'words.json': encodeWords(['a', 7, 'b']) });
  expect(await readStateAfterRestart(files)).toMatchObject({ value: ['a', 'b'], isDamaged: true });
});

it('never writes over a file of a newer version', async () => {
  const newerText = encodeWords(['future'], 2);
  const files = createFiles({ 'words.json': newerText });
  expect(await (await launchStore(files)).addWord('new')).toBe(false);
  expect([...files.disk]).toEqual([['words.json', newerText]]);
});

it('writes to an unreadable file only after it has been read', async () => {
  const files = createFiles({ 'words.json': encodeWords(['old']) });
  files.unreadableNames.add('words.json');
  const { store, addWord } = await launchStore(files);
  expect(await addWord('new')).toBe(false);

  files.unreadableNames.clear();
  await store.flush();

  expect((await readStateAfterRestart(files)).value).toEqual(['old', 'new']);
});

it('leaves no file after deleteAll, even with a write queued behind it', async () => {
  const files = createFiles({ 'words.json': '{', 'words.bak': encodeWords(['old']) });
  const { storage, addWord } = await launchStore(files);
  await Promise.all([storage.deleteAll(), addWord('late')]);
  expect([...files.disk.keys()]).toEqual([]);
});
