import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStore } from '@/device/services';

const database = createStore('sillage', 'files');

/** Keeps the app's files in IndexedDB. */
export const browserFileStore: FileStore = {
  listNames: () => keys<string>(database),
  readText: async (name) => (await get<string>(name, database)) ?? null,
  writeText: (name, text) => set(name, text, database),
  deleteFile: (name) => del(name, database),
  async moveFile(sourceName, targetName) {
    const text = await get<string>(sourceName, database);
    if (text === undefined) throw new Error(`sourceName ${sourceName} does not exist`);
    await set(targetName, text, database);
    await del(sourceName, database);
  },
};
