import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Road } from '../services/api/types';
import { listCachedRoads } from '../services/cache/cachedData';
import { queryKeys } from '../services/cache/queryKeys';
import { createPublicQuery, useResource, type Resource } from './useResource';
import { useApiClient } from './useServices';

/** Starts from the road's entry in a cached search, when there is one. */
export function useRoad(roadNo: string): Resource<Road> {
  const queryClient = useQueryClient();
  const cachedRoad = useMemo(
    () => listCachedRoads(queryClient).find((road) => road.roadNo === roadNo),
    [queryClient, roadNo],
  );
  const resource = useResource({
    ...createPublicQuery(useApiClient(), queryKeys.road(roadNo), (client, init) =>
      client.GET('/roads/{roadNo}', { ...init, params: { path: { roadNo } } }),
    ),
    // The road register rarely changes.
    refetchInterval: false,
  });
  return resource.data || !cachedRoad ? resource : { ...resource, data: cachedRoad, isLoading: false };
}
