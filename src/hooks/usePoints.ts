import { useIsFocused } from '@react-navigation/native';
import { useQueries, useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE_MS } from '../lib/time';
import type { ApiClient, Payload } from '../services/api/apiClient';
import type { RequestFunction } from '../services/api/sendRequest';
import type { Point } from '../services/api/types';
import {
  isSameKey,
  NATIONAL_FLOOD_FILTER,
  NATIONAL_FLOOD_KEY,
  queryKeys,
  type PointFilter,
} from '../services/cache/queryKeys';
import { useIsOnline } from './useIsOnline';
import { createPublicQuery, getFailureCause, useResource, type PayloadQuery, type Resource } from './useResource';
import { useApiClient } from './useServices';

export type { PointFilter };

const FLOOD_SYNC_INTERVAL_MS = 5 * MINUTE_MS;
// The national layer must also arrive over a link that needs more than the usual timeout for it.
const FLOOD_SYNC_TIMEOUT_MS = MINUTE_MS;

function createListRequest({ layers, province, roadNo, tile }: PointFilter): RequestFunction<Point[]> {
  const query = { layer: layers, province, road: roadNo, tile };
  return (client, init) => client.GET('/points', { ...init, params: { query } });
}

/**
 * The national flood layer for a screen that shows it. That screen's retries postpone the background download, so
 * they take over its long timeout.
 */
function createNationalFloodQuery(apiClient: ApiClient): PayloadQuery<Point[]> {
  return {
    queryKey: NATIONAL_FLOOD_KEY,
    queryFn({ client, signal }) {
      const state = client.getQueryState<Payload<Point[]>>(NATIONAL_FLOOD_KEY);
      const isRetry = state !== undefined && state.errorUpdatedAt > state.dataUpdatedAt;
      return apiClient.fetchPublic(createListRequest(NATIONAL_FLOOD_FILTER), {
        signal,
        cachedPayload: state?.data,
        timeoutMs: isRetry ? FLOOD_SYNC_TIMEOUT_MS : undefined,
      });
    },
  };
}

function createListQuery(apiClient: ApiClient, filter: PointFilter): PayloadQuery<Point[]> {
  const queryKey = queryKeys.pointList(filter);
  if (isSameKey(queryKey, NATIONAL_FLOOD_KEY)) return createNationalFloodQuery(apiClient);
  return createPublicQuery(apiClient, queryKey, createListRequest(filter));
}

async function waitForOtherQueries(queryClient: QueryClient): Promise<void> {
  // Lets the queries that the same event starts register first.
  await Promise.resolve();
  const otherQueries = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: ({ queryKey }) => !isSameKey(queryKey, NATIONAL_FLOOD_KEY) });
  await Promise.allSettled(otherQueries.map((query) => query.promise));
}

/** The national flood layer as a background download, which leaves the link to the visible screen first. */
function createFloodSyncQuery(apiClient: ApiClient): PayloadQuery<Point[]> {
  return {
    queryKey: NATIONAL_FLOOD_KEY,
    gcTime: Infinity,
    async queryFn({ client }) {
      await waitForOtherQueries(client);
      return apiClient.fetchPublic(createListRequest(NATIONAL_FLOOD_FILTER), {
        cachedPayload: client.getQueryData<Payload<Point[]>>(NATIONAL_FLOOD_KEY),
        timeoutMs: FLOOD_SYNC_TIMEOUT_MS,
      });
    },
  };
}

/** The national flood layer, complete or undefined. `useFloodSync` keeps it current. */
export function useStoredFloods(): Resource<Point[]> {
  return useResource({
    ...createFloodSyncQuery(useApiClient()),
    staleTime: FLOOD_SYNC_INTERVAL_MS,
    refetchInterval: false,
  });
}

/** Revalidates the stored floods at launch, on foreground, on reconnect and on an interval. Mount it once. */
export function useFloodSync(): void {
  useQuery({
    ...createFloodSyncQuery(useApiClient()),
    staleTime: 0,
    refetchInterval: (query) => (query.state.error ? MINUTE_MS : FLOOD_SYNC_INTERVAL_MS),
    notifyOnChangeProps: [],
  });
}

interface CombinedLists {
  lists: Point[][];
  error: Error | null;
  fetchedAt: number | null;
  refetchFunctions: (() => Promise<unknown>)[];
}

function combineLists(results: UseQueryResult<Payload<Point[]>>[]): CombinedLists {
  const payloads = results.flatMap(({ data }) => data ?? []);
  return {
    lists: payloads.map(({ value }) => value),
    error: results.find(({ error }) => error)?.error ?? null,
    fetchedAt: payloads.length > 0 ? Math.min(...payloads.map(({ fetchedAt }) => fetchedAt)) : null,
    refetchFunctions: results.map(({ refetch }) => refetch),
  };
}

/** Joins the lists that have arrived, under the time of the oldest. The filters must not overlap. */
export function usePointLists(filters: PointFilter[]): Resource<Point[]> & { isComplete: boolean } {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const { lists, error, fetchedAt, refetchFunctions } = useQueries({
    queries: filters.map((filter) => createListQuery(apiClient, filter)),
    combine: combineLists,
    subscribed: useIsFocused(),
  });
  const data = useMemo(() => (lists.length > 0 ? lists.flat() : undefined), [lists]);
  const isEnabled = filters.length > 0;
  const failure = isEnabled ? getFailureCause(error, isOnline) : null;

  return {
    data,
    isLoading: isEnabled && !data && !failure,
    isComplete: isEnabled && lists.length === filters.length,
    failure,
    fetchedAt,
    async refresh() {
      await Promise.all(refetchFunctions.map((refetch) => refetch()));
    },
  };
}
