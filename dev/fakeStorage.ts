import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** Reading one of these keys rejects. */
  unreadableKeys: Set<string>;
  /** While true, every write and removal rejects. */
  isFailingWrites: boolean;
}

export function createFakeStorage(): FakeStorage {
  const requireWritable = (): void => {
    if (storage.isFailingWrites) throw new Error('Fake storage has isFailingWrites set');
  };
  const storage: FakeStorage = {
    items: new Map(),
    unreadableKeys: new Set(),
    isFailingWrites: false,
    async getItem(key) {
      if (storage.unreadableKeys.has(key)) throw new Error(`Fake storage refuses key "${key}"`);
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      requireWritable();
      storage.items.set(key, value);
    },
    async getAllKeys() {
      return [...storage.items.keys()];
    },
    async multiRemove(keys) {
      requireWritable();
      for (const key of keys) storage.items.delete(key);
    },
  };
  return storage;
}
