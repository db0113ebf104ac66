/** In-memory storage with Android's limits: 6 MB in all, and no read of a row over 2 MB. */
export function createStorageDouble() {
  const entries = new Map<string, string>();
  const limits = { totalBytes: 6_000_000, rowBytes: 2_000_000 };
  const countBytes = (values: Iterable<string>) =>
    [...values].reduce((sum, value) => sum + Buffer.byteLength(value), 0);

  return {
    entries,
    limits,
    countUsedBytes: () => countBytes(entries.values()),
    listKeys: async () => [...entries.keys()],
    async getItem(key: string) {
      const value = entries.get(key) ?? null;
      if (value !== null && countBytes([value]) > limits.rowBytes)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    async setItems(items: [string, string][]) {
      if (countBytes(new Map([...entries, ...items]).values()) > limits.totalBytes) {
        throw new Error('database or disk is full');
      }
      items.forEach(([key, value]) => entries.set(key, value));
    },
    async removeItems(keys: string[]) {
      keys.forEach((key) => entries.delete(key));
    },
  };
}

export function createSecureStorageDouble() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    removeItem: async (key: string) => void entries.delete(key),
  };
}
