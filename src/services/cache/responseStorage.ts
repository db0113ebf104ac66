import { hashKey, type QueryKey } from '@tanstack/react-query';
import { DAY_MS } from '../../lib/time';
import type { Payload } from '../api/apiClient';
import { listKeysWithPrefix, type StorageAdapter } from '../device/storage';
import { isSameKey, queryKeys } from './queryKeys';

const KEY_PREFIX = 'response.v1:';
const STAFF_KEY_PREFIX = `${KEY_PREFIX}["staff"`;

// Android's AsyncStorage holds 6 MB in all and cannot read a row over 2 MB. Pins and floods use the remainder.
export const MAX_ENTRY_BYTES = 1_000_000;
export const MAX_TOTAL_BYTES = 2_500_000;
export const MAX_RESPONSE_AGE_MS = 7 * DAY_MS;

// Media URLs carry a token. The expiry time tells a restored camera from one that has no stream.
const MEDIA_FIELD_REPLACEMENTS = new Map<string, string | null>([
  ['streamUrl', null],
  ['lastImageUrl', null],
  ['mediaExpiresAt', new Date(0).toISOString()],
]);

interface StoredResponse {
  queryKey: QueryKey;
  payload: Payload<unknown>;
}

/** One entry per query, within a size budget. The caller runs the calls in sequence. */
interface ResponseStorage {
  loadResponses(now: number): Promise<StoredResponse[]>;
  saveResponse(response: StoredResponse): Promise<void>;
  removeStaffResponses(): Promise<void>;
  removeEvictableResponses(): Promise<void>;
}

function serializeResponse({ queryKey, payload }: StoredResponse): string {
  const redactMedia = (field: string, value: unknown): unknown =>
    MEDIA_FIELD_REPLACEMENTS.has(field) ? MEDIA_FIELD_REPLACEMENTS.get(field) : value;
  return JSON.stringify({ queryKey, payload }, queryKey[0] === 'staff' ? redactMedia : undefined);
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** The overview names the provinces of pins and stored floods, so it is kept as long as they are. */
function isEvictable({ queryKey }: StoredResponse): boolean {
  return !isSameKey(queryKey, queryKeys.overview);
}

export function createResponseStorage(storage: StorageAdapter): ResponseStorage {
  // Byte count of each evictable entry. Insertion order is eviction order: oldest first.
  const entrySizes = new Map<string, number>();

  async function removeEntries(keys: string[]): Promise<void> {
    await storage.removeItems(keys);
    keys.forEach((key) => entrySizes.delete(key));
  }

  async function evictOldestEntries(requiredBytes: number): Promise<void> {
    let excessBytes = [...entrySizes.values()].reduce((sum, size) => sum + size, requiredBytes - MAX_TOTAL_BYTES);
    const evictedKeys: string[] = [];
    for (const [key, size] of entrySizes) {
      if (excessBytes <= 0) break;
      evictedKeys.push(key);
      excessBytes -= size;
    }
    await removeEntries(evictedKeys);
  }

  async function readEntry(key: string): Promise<{ key: string; size: number; response: StoredResponse } | null> {
    try {
      const text = (await storage.getItem(key)) ?? '';
      const response = JSON.parse(text) as StoredResponse;
      const isValid = KEY_PREFIX + hashKey(response.queryKey) === key && response.payload.value !== undefined;
      return isValid ? { key, size: countBytes(text), response } : null;
    } catch {
      return null;
    }
  }

  return {
    async loadResponses(now) {
      const keys = await listKeysWithPrefix(storage, KEY_PREFIX);
      const entries = (await Promise.all(keys.map(readEntry)))
        .filter((entry) => entry !== null)
        .filter(({ response }) => !isEvictable(response) || now - response.payload.fetchedAt < MAX_RESPONSE_AGE_MS)
        .sort((first, second) => first.response.payload.fetchedAt - second.response.payload.fetchedAt);
      for (const { key, size, response } of entries) {
        if (isEvictable(response)) entrySizes.set(key, size);
      }
      const loadedKeys = new Set(entries.map(({ key }) => key));
      await removeEntries(keys.filter((key) => !loadedKeys.has(key))).catch(() => undefined);
      return entries.map(({ response }) => response);
    },
    async saveResponse(response) {
      const key = KEY_PREFIX + hashKey(response.queryKey);
      const text = serializeResponse(response);
      const size = countBytes(text);
      if (size >= MAX_ENTRY_BYTES) return removeEntries([key]);

      entrySizes.delete(key);
      await evictOldestEntries(size);
      if (isEvictable(response)) entrySizes.set(key, size);
      await storage.setItems([[key, text]]);
    },
    removeStaffResponses: async () => removeEntries(await listKeysWithPrefix(storage, STAFF_KEY_PREFIX)),
    removeEvictableResponses: () => removeEntries([...entrySizes.keys()]),
  };
}
