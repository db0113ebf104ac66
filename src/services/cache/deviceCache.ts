import { partialMatchKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Payload } from '../api/apiClient';
import type { Point } from '../api/types';
import type { StorageAdapter } from '../device/storage';
import { listQueryPoints, type DatedPoints } from './cachedData';
import { createFloodStorage } from './floodStorage';
import { propagateFloodChanges } from './propagateFloodChanges';
import { isSameKey, NATIONAL_FLOOD_KEY, queryKeys } from './queryKeys';
import { createResponseStorage } from './responseStorage';

/** Mirrors the query cache on the device. A storage failure never rejects: the data then stays in memory only. */
interface DeviceCache {
  /** Fills the query cache from storage, then stores every later response. */
  restoreQueries(now: number): Promise<void>;
  /** Removes staff data from memory and storage, and cancels staff requests in flight. */
  removeStaffData(): Promise<void>;
  /** Frees storage for data that matters more than cached responses. */
  freeStorage(): Promise<void>;
}

export function createDeviceCache(
  storage: StorageAdapter,
  queryClient: QueryClient,
  onPointsReceived: (points: DatedPoints) => void,
): DeviceCache {
  const responseStorage = createResponseStorage(storage);
  const floodStorage = createFloodStorage(storage);
  let lastWrite: Promise<void> = Promise.resolve();

  // Writes run in sequence, so that a removal always follows the writes that it must undo.
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(write).catch(() => undefined);
    return lastWrite;
  }

  async function savePayload(queryKey: QueryKey, payload: Payload<unknown>): Promise<void> {
    if (!isSameKey(queryKey, NATIONAL_FLOOD_KEY)) return responseStorage.saveResponse({ queryKey, payload });

    const saveFloods = (): Promise<void> => floodStorage.saveFloods(payload as Payload<Point[]>);
    await saveFloods().catch(() => responseStorage.removeEvictableResponses().then(saveFloods));
  }

  function saveQuery({ queryKey, state }: Query): void {
    void enqueueWrite(() => savePayload(queryKey, state.data as Payload<unknown>));
  }

  function handleResponse(query: Query): void {
    const { value, fetchedAt } = query.state.data as Payload<unknown>;
    const datedPoints = { points: listQueryPoints(query.queryKey, value), fetchedAt };
    propagateFloodChanges(queryClient, datedPoints).forEach(saveQuery);
    // Each pin stores its own point, and the request for the pins updates them itself.
    if (partialMatchKey(query.queryKey, queryKeys.pinLists)) return;
    if (!query.meta?.isMemoryOnly) saveQuery(query);
    onPointsReceived(datedPoints);
  }

  return {
    async restoreQueries(now) {
      const [responses, floods] = await Promise.all([responseStorage.loadResponses(now), floodStorage.loadFloods()]);
      if (floods) responses.push({ queryKey: NATIONAL_FLOOD_KEY, payload: floods });
      // updatedAt 0 marks each query as stale, so that it is revalidated on first use.
      for (const { queryKey, payload } of responses) queryClient.setQueryData(queryKey, payload, { updatedAt: 0 });

      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        const isRemoved = queryClient.getQueryCache().get(event.query.queryHash) !== event.query;
        if (!isRemoved) handleResponse(event.query);
      });
    },

    removeStaffData() {
      queryClient.removeQueries({ queryKey: queryKeys.staffResources });
      return enqueueWrite(responseStorage.removeStaffResponses);
    },
    freeStorage: () => enqueueWrite(responseStorage.removeEvictableResponses),
  };
}
