import { MINUTE_MS } from '../lib/time';
import type { Payload } from '../services/api/apiClient';
import type { Point } from '../services/api/types';
import { queryKeys } from '../services/cache/queryKeys';
import type { Pin } from '../stores/pinStore';
import { useResource, type Resource } from './useResource';
import { useApiClient } from './useServices';
import { usePinStore } from './useStores';

/** The pins with their last points, refreshed by one request. */
export function usePinnedPoints(): Resource<Pin[]> & { data: Pin[] } {
  const apiClient = useApiClient();
  const pins = usePinStore((state) => state.pins);
  const updatePins = usePinStore((state) => state.updatePins);
  const ids = pins.map((pin) => pin.pointId).sort();

  const { failure, refresh } = useResource<Point[]>({
    queryKey: queryKeys.pins(ids),
    enabled: ids.length > 0,
    gcTime: MINUTE_MS,
    async queryFn({ client: queryClient, queryKey, signal }) {
      const payload = await apiClient.fetchPublic(
        (client, init) => client.GET('/points', { ...init, params: { query: { ids } } }),
        { signal, cachedPayload: queryClient.getQueryData<Payload<Point[]>>(queryKey) },
      );
      updatePins(ids, payload.value, payload.fetchedAt);
      return payload;
    },
  });

  const fetchedAt = pins.length > 0 ? Math.min(...pins.map((pin) => pin.fetchedAt)) : null;
  return { data: pins, isLoading: false, failure, fetchedAt, refresh };
}
