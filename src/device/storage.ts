import { proxy } from 'valtio/vanilla';

import { deleteAllFiles } from './jsonFile';
import {
  createPersistentStore,
  type PersistentStore,
  type StoreDefinition,
} from './persistentStore';
import { createTaskQueue } from './scheduling';
import type { FileStore } from './services';

/** All the stores of one run of the app. */
export type AppStorage = {
  /** `resetCount` increases with each `deleteAll`, so that open editors can close. */
  state: { resetCount: number };
  getStore<Value extends object>(definition: StoreDefinition<Value>): PersistentStore<Value>;
  /** Deletes every file and empties every store. Rejects if a file cannot be deleted. */
  deleteAll(): Promise<void>;
};

export function createStorage(files: FileStore): AppStorage {
  const enqueue = createTaskQueue();
  const stores = new Map<string, PersistentStore<object>>();
  const state = proxy({ resetCount: 0 });

  return {
    state,
    getStore<Value extends object>(definition: StoreDefinition<Value>) {
      if (!stores.has(definition.name)) {
        stores.set(definition.name, createPersistentStore<object>(files, enqueue, definition));
      }
      // Each name has one definition, which fixes the type of its store.
      return stores.get(definition.name) as unknown as PersistentStore<Value>;
    },
    deleteAll: () =>
      enqueue(async () => {
        await deleteAllFiles(files);
        stores.forEach((store) => store.reset());
        state.resetCount += 1;
      }),
  };
}
