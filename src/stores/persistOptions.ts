import type { PersistOptions, StorageValue } from 'zustand/middleware';
import { readJsonItem, type StorageAdapter } from '../services/device/storage';

/** Options for zustand's persist middleware. After a failed write the state lasts until the app exits. */
export function createPersistOptions<State, Stored>(
  storage: StorageAdapter,
  name: string,
  partialize: (state: State) => Stored,
): PersistOptions<State, Stored> {
  return {
    name,
    partialize,
    version: 1,
    skipHydration: true,
    storage: {
      getItem: (key) => readJsonItem<StorageValue<Stored>>(storage, key),
      setItem: (key, value) => storage.setItems([[key, JSON.stringify(value)]]).catch(() => undefined),
      removeItem: (key) => storage.removeItems([key]),
    },
  };
}
