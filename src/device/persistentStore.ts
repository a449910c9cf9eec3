import { proxy, ref } from 'valtio/vanilla';

import {
  acknowledgeDamage,
  loadJsonFile,
  saveJsonFile,
  type Decoder,
  type WriteLock,
} from './jsonFile';
import type { TaskQueue } from './scheduling';
import type { FileStore } from './services';

export type StoreDefinition<Value extends object> = {
  /** The file name, without extension. */
  name: string;
  initialValue: Value;
  decode: Decoder<Value>;
};

export type StoreState<Value> = {
  /** Immutable, and wrapped in `ref` so that valtio does not proxy its content. */
  value: Value;
  isLoaded: boolean;
  isDamaged: boolean;
  writeLock: WriteLock | null;
  /** Whether `value` holds changes that the last write failed to store. */
  hasFailedWrite: boolean;
};

export type PersistentStore<Value extends object> = {
  state: StoreState<Value>;
  /** Reads the file on the first call. Never rejects. */
  load(): Promise<void>;
  /** Applies `change` in memory, then writes. Resolves to whether the write succeeded. */
  update(change: (value: Value) => Value): Promise<boolean>;
  /** Writes the changes that are only in memory. Resolves to whether the write succeeded. */
  flush(): Promise<boolean>;
  dismissDamage(): Promise<void>;
  /** Empties the memory. The caller deletes the files. */
  reset(): void;
};

/** Creates the live state of one JSON file. `enqueue` serializes all access to `files`. */
export function createPersistentStore<Value extends object>(
  files: FileStore,
  enqueue: TaskQueue,
  { name, initialValue, decode }: StoreDefinition<Value>,
): PersistentStore<Value> {
  const emptyState = {
    value: ref(initialValue),
    isDamaged: false,
    writeLock: null,
    hasFailedWrite: false,
  };
  const state = proxy<StoreState<Value>>({ ...emptyState, isLoaded: false });
  let unwrittenChanges: ((value: Value) => Value)[] = [];
  let firstLoad: Promise<void> | undefined;

  async function readFile() {
    const { value, writeLock, isDamaged } = await loadJsonFile(files, name, decode);
    const changed = unwrittenChanges.reduce(
      (current, change) => change(current),
      value ?? initialValue,
    );
    Object.assign(state, { value: ref(changed), writeLock, isDamaged, isLoaded: true });
  }

  async function writeFile() {
    if (state.writeLock === 'unreadable') await readFile();
    const changeCount = unwrittenChanges.length;
    if (changeCount === 0) return;
    if (state.writeLock) throw new Error(`${name}.json is locked: ${state.writeLock}`);
    await saveJsonFile(files, name, state.value);
    unwrittenChanges = unwrittenChanges.slice(changeCount);
  }

  function load() {
    firstLoad ??= enqueue(readFile);
    return firstLoad;
  }

  async function flush() {
    try {
      await enqueue(writeFile);
      state.hasFailedWrite = false;
    } catch {
      state.hasFailedWrite = true;
    }
    return !state.hasFailedWrite;
  }

  return {
    state,
    load,
    flush,
    update(change) {
      void load();
      unwrittenChanges.push(change);
      state.value = ref(change(state.value));
      return flush();
    },
    async dismissDamage() {
      state.isDamaged = false;
      // If the rename fails, the next launch reports the damage again.
      await enqueue(() => acknowledgeDamage(files, name)).catch(() => undefined);
    },
    reset() {
      unwrittenChanges = [];
      Object.assign(state, emptyState);
    },
  };
}
