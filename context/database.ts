/** Holds each record in a zustand store, and writes every change to storage. */
import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services';
import { chooseLocale } from '@/services/deviceLocales';
import { createRecordFile, type StorageProblem } from '@/services/storage/recordFile';
import { createRecordDefinitions, type RecordData, type RecordName } from './records';
import type { RecordDefinition } from './records/definition';

const KEY_PREFIX = 'sumwell.';

/** Longer than a slow phone takes to draw a key press. */
const DEFERRED_WRITE_MS = 100;

/** Like a zustand store, except that `setState` replaces the whole value instead of merging. */
export interface RecordStore<T> {
  getState: () => T;
  getInitialState: () => T;
  setState: (data: T) => void;
  subscribe: (listener: (data: T, previousData: T) => void) => () => void;
}

export type RecordStores = { [Name in RecordName]: RecordStore<RecordData<Name>> };

export interface Database extends RecordStores {
  /** The latest storage problem; a new object for each occurrence. */
  problem: RecordStore<{ type: StorageProblem } | null>;
  /** Counts `clearAll` calls. Work that started before one must not store its outcome. */
  getClearCount: () => number;
  /** Removes every stored key and restores the defaults. Rejects if storage refuses. */
  clearAll: () => Promise<void>;
}

export function createRecordStore<T>(data: T): RecordStore<T> {
  const store = createStore<T>(() => data);
  return { ...store, setState: (nextData) => store.setState(nextData, true) };
}

export async function openDatabase({
  storage,
  clock,
  getDeviceLocales,
}: Services): Promise<Database> {
  const problem = createRecordStore<{ type: StorageProblem } | null>(null);
  const onProblem = (type: StorageProblem): void => problem.setState({ type });
  let isClearing = false;
  let clearCount = 0;

  const definitions: Record<string, RecordDefinition<unknown>> = createRecordDefinitions(
    chooseLocale(getDeviceLocales()),
  );
  const records = await Promise.all(
    Object.entries(definitions).map(async ([name, { schema, defaultData, isWriteDeferred }]) => {
      const file = createRecordFile({
        key: KEY_PREFIX + name,
        schema,
        storage,
        getNow: clock.getNow,
        onProblem,
      });
      const store = createRecordStore((await file.read()) ?? defaultData);
      return { name, file, store, defaultData, isWriteDeferred };
    }),
  );
  for (const { file, store, isWriteDeferred } of records) {
    store.subscribe((data) => {
      if (isClearing) return;
      const clearCountAtChange = clearCount;
      const write = (): void => {
        if (clearCount !== clearCountAtChange) return;
        // Storage may have room again, so every change also retries the writes that failed.
        for (const record of records) record.file.retryWrite();
        file.write(data);
      };
      if (isWriteDeferred) setTimeout(write, DEFERRED_WRITE_MS);
      else write();
    });
  }

  async function clearAll(): Promise<void> {
    isClearing = true;
    clearCount += 1;
    try {
      await Promise.all(records.map(({ file }) => file.waitForWrites()));
      const keys = await storage.getAllKeys();
      await storage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
      for (const { file, store, defaultData } of records) {
        file.reset();
        store.setState(defaultData);
      }
    } finally {
      isClearing = false;
    }
  }

  const stores = Object.fromEntries(
    records.map(({ name, store }) => [name, store]),
  ) as RecordStores;
  return { ...stores, problem, getClearCount: () => clearCount, clearAll };
}
