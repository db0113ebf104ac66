import { keepPreviousData, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createOfflineSearchIndex, searchOfflineIndex, type OfflineSearchIndex } from '../lib/offlineSearch';
import type { Point, SearchResults } from '../services/api/types';
import { listCachedPointLists, listCachedRoads } from '../services/cache/cachedData';
import { queryKeys } from '../services/cache/queryKeys';
import type { Pin } from '../stores/pinStore';
import { useDebouncedValue } from './useDebouncedValue';
import { useProvinces, type ProvinceDirectory } from './useOverview';
import { createPublicQuery, useResource, type Resource } from './useResource';
import { useServices } from './useServices';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;

/** How long a request may take before matches from the cache show in its place. */
const SLOW_SEARCH_MS = 1000;

interface CachedCatalog {
  index: OfflineSearchIndex;
  fetchTimes: Map<string, number>;
}

function readCachedCatalog(queryClient: QueryClient, pins: Pin[], provinces: ProvinceDirectory): CachedCatalog {
  const points: Point[] = [];
  const fetchTimes = new Map<string, number>();
  for (const { points: cachedPoints, fetchedAt } of listCachedPointLists(queryClient, pins)) {
    for (const point of cachedPoints) {
      if (fetchTimes.has(point.id)) continue;
      fetchTimes.set(point.id, fetchedAt);
      points.push(point);
    }
  }
  return { index: createOfflineSearchIndex(points, listCachedRoads(queryClient), [...provinces.values()]), fetchTimes };
}

function searchCachedCatalog(
  { index, fetchTimes }: CachedCatalog,
  text: string,
): Pick<Resource<SearchResults>, 'data' | 'fetchedAt'> {
  const results = searchOfflineIndex(index, text);
  const matchCount = results.roads.length + results.provinces.length + results.places.length;
  const placeTimes = results.places.flatMap(({ id }) => fetchTimes.get(id) ?? []);
  // The cache is partial, so no match in it does not mean that nothing matches.
  return {
    data: matchCount > 0 ? results : undefined,
    fetchedAt: placeTimes.length > 0 ? Math.min(...placeTimes) : null,
  };
}

/** Debounces `typedText`. While the request is slow or has failed, the results are matches from the cache. */
export function useSearchResults(typedText: string): Resource<SearchResults> & { isFromCache: boolean } {
  const { apiClient, pinStore } = useServices();
  const queryClient = useQueryClient();
  const provinces = useProvinces();
  const trimmedText = typedText.trim().slice(0, MAX_SEARCH_LENGTH);
  const text = useDebouncedValue(trimmedText);
  const isLongEnough = trimmedText.length >= MIN_SEARCH_LENGTH;
  const isEnabled = isLongEnough && text.length >= MIN_SEARCH_LENGTH;

  const resource = useResource({
    ...createPublicQuery(apiClient, queryKeys.search(text), (client, init) =>
      client.GET('/search', { ...init, params: { query: { q: text } } }),
    ),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });

  const hasResponse = queryClient.getQueryData(queryKeys.search(text)) !== undefined;
  const isSlow = useDebouncedValue(text, SLOW_SEARCH_MS) === text;
  const isFromCache = isEnabled && !hasResponse && (resource.failure !== null || isSlow);
  const catalog = useMemo(
    () => (isFromCache ? readCachedCatalog(queryClient, pinStore.getState().pins, provinces) : null),
    [isFromCache, queryClient, pinStore, provinces],
  );
  const cachedMatches = useMemo(() => catalog && searchCachedCatalog(catalog, text), [catalog, text]);

  const result = { ...resource, ...cachedMatches };
  return { ...result, isLoading: isLongEnough && !result.data && !result.failure, isFromCache };
}
