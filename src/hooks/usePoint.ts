import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Point } from '../services/api/types';
import { findCachedPoint } from '../services/cache/cachedData';
import { queryKeys } from '../services/cache/queryKeys';
import { createPublicQuery, isDefinitiveFailure, useResource, type Resource } from './useResource';
import { useServices } from './useServices';

/** Starts from the most recent copy of the point in a pin or any cached response. A null id disables the request. */
export function usePoint(optionalPointId: string | null): Resource<Point> {
  const pointId = optionalPointId ?? '';
  const { apiClient, pinStore } = useServices();
  const queryClient = useQueryClient();
  const cachedCopy = useMemo(
    () => findCachedPoint(queryClient, pinStore.getState().pins, pointId),
    [queryClient, pinStore, pointId],
  );

  const resource = useResource({
    ...createPublicQuery(apiClient, queryKeys.point(pointId), (client, init) =>
      client.GET('/points/{id}', { ...init, params: { path: { id: pointId } } }),
    ),
    enabled: optionalPointId !== null,
  });

  if (!cachedCopy || cachedCopy.fetchedAt <= (resource.fetchedAt ?? -1) || isDefinitiveFailure(resource.failure)) {
    return resource;
  }
  return { ...resource, data: cachedCopy.point, fetchedAt: cachedCopy.fetchedAt, isLoading: false };
}
