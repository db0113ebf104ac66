type StorageEntry = [key: string, value: string];

/** Unencrypted key-value storage. Any call can reject, for example when the storage is full. */
export interface StorageAdapter {
  listKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  /** Writes all entries in one transaction where the platform has transactions. */
  setItems(entries: StorageEntry[]): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
}

/** Returns null for an entry that is absent, unreadable or not JSON. */
export async function readJsonItem<Value>(
  storage: Pick<StorageAdapter, 'getItem'>,
  key: string,
): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

/** Returns no keys when the storage is unreadable. */
export async function listKeysWithPrefix(storage: StorageAdapter, prefix: string): Promise<string[]> {
  const keys = await storage.listKeys().catch(() => []);
  return keys.filter((key) => key.startsWith(prefix));
}
