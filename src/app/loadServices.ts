import { onlineManager, type QueryClient } from '@tanstack/react-query';
import type { Services } from '../hooks/useServices';
import type { AppConfig } from '../lib/appConfig';
import { createApiClient } from '../services/api/apiClient';
import { createTokenStorage } from '../services/api/tokenStorage';
import { findCachedPoint } from '../services/cache/cachedData';
import { createDeviceCache } from '../services/cache/deviceCache';
import type { DeviceAdapters, FetchFunction } from '../services/device';
import { loadClockStore } from '../stores/clockStore';
import { loadPinStore } from '../stores/pinStore';
import { loadPreferenceStore } from '../stores/preferenceStore';
import { loadSessionStore } from '../stores/sessionStore';

interface LoadServicesOptions {
  config: AppConfig;
  device: DeviceAdapters;
  queryClient: QueryClient;
}

/** iOS can miss a reconnection in the background. An answer to a request that was sent while offline corrects that. */
function createConnectivityTrackingFetch(fetch: FetchFunction): FetchFunction {
  return async (request) => {
    const wasOffline = !onlineManager.isOnline();
    const response = await fetch(request);
    if (wasOffline) onlineManager.setOnline(true);
    return response;
  };
}

/** Wires the services together and restores everything stored on the device. It sends no request. */
export async function loadServices({ config, device, queryClient }: LoadServicesOptions): Promise<Services> {
  const { storage } = device;
  const cache = createDeviceCache(storage, queryClient, ({ points, fetchedAt }) =>
    pinStore.getState().updateOlderPins(points, fetchedAt),
  );
  const tokenStorage = createTokenStorage(device.secureStorage);
  const clockStore = await loadClockStore(storage);

  const apiClient = createApiClient({
    baseUrl: config.apiUrl,
    fetch: createConnectivityTrackingFetch(device.fetch),
    tokenStorage,
    onServerTime: clockStore.getState().synchronizeClock,
    onSessionRefreshed: (user) => sessionStore.getState().updateUser(user),
    onSessionExpired: () => sessionStore.getState().expireSession(),
  });

  const [preferenceStore, pinStore] = await Promise.all([
    loadPreferenceStore(storage),
    loadPinStore({
      storage,
      freeStorage: cache.freeStorage,
      getFetchTime: (pointId) => findCachedPoint(queryClient, [], pointId)?.fetchedAt ?? clockStore.getState().now,
    }),
    cache.restoreQueries(clockStore.getState().now),
  ]);
  // Loads after the cache, because it removes the restored staff data when there is no session.
  const sessionStore = await loadSessionStore({
    storage,
    tokenStorage,
    apiClient,
    removeStaffData: cache.removeStaffData,
  });

  return { config, device, apiClient, clockStore, pinStore, preferenceStore, sessionStore };
}
