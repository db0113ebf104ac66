import { partialMatchKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Payload } from '../api/apiClient';
import type { Point, Road, SearchResults } from '../api/types';
import { queryKeys } from './queryKeys';

export interface DatedPoints {
  points: Point[];
  fetchedAt: number;
}

interface DatedPoint {
  point: Point;
  fetchedAt: number;
}

/** Returns the points in the value of a query, or none when its route carries no points. */
export function listQueryPoints(queryKey: QueryKey, value: unknown): Point[] {
  if (partialMatchKey(queryKey, queryKeys.pointLists)) return value as Point[];
  if (partialMatchKey(queryKey, queryKeys.pinLists)) return value as Point[];
  if (partialMatchKey(queryKey, queryKeys.points)) return [value as Point];
  if (partialMatchKey(queryKey, queryKeys.searches)) return (value as SearchResults).places;
  return [];
}

function listCachedValues<Value>(queryClient: QueryClient, queryKey: QueryKey): Value[] {
  return queryClient
    .getQueriesData<Payload<Value>>({ queryKey })
    .flatMap(([, payload]) => (payload ? [payload.value] : []));
}

/** Returns every list of points in the query cache and in `pins`, the most recently fetched first. */
export function listCachedPointLists(queryClient: QueryClient, pins: DatedPoint[]): DatedPoints[] {
  const responseLists = queryClient
    .getQueriesData<Payload<unknown>>({ queryKey: queryKeys.publicResources })
    .flatMap(([queryKey, payload]) =>
      payload ? { points: listQueryPoints(queryKey, payload.value), fetchedAt: payload.fetchedAt } : [],
    );
  const pinLists = pins.map(({ point, fetchedAt }) => ({ points: [point], fetchedAt }));
  return [...pinLists, ...responseLists].sort((first, second) => second.fetchedAt - first.fetchedAt);
}

export function findCachedPoint(queryClient: QueryClient, pins: DatedPoint[], pointId: string): DatedPoint | null {
  for (const { points, fetchedAt } of listCachedPointLists(queryClient, pins)) {
    const point = points.find(({ id }) => id === pointId);
    if (point) return { point, fetchedAt };
  }
  return null;
}

export function listCachedRoads(queryClient: QueryClient): Road[] {
  return [
    ...listCachedValues<Road>(queryClient, queryKeys.roads),
    ...listCachedValues<SearchResults>(queryClient, queryKeys.searches).flatMap(({ roads }) => roads),
  ];
}
