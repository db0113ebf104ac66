import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Payload } from '../api/apiClient';
import type { Point, Road, SearchResults } from '../api/types';
import { queryKeys } from './queryKeys';

type DatedList<Item> = Pick<Payload<Item[]>, 'value' | 'fetchedAt'>;

interface DatedPoint {
  point: Point;
  fetchedAt: number;
}

function selectLists<Value, Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  selectItems: (value: Value) => Item[],
): DatedList<Item>[] {
  return queryClient
    .getQueriesData<Payload<Value>>({ queryKey })
    .flatMap(([, payload]) => (payload ? [{ value: selectItems(payload.value), fetchedAt: payload.fetchedAt }] : []));
}

/** Returns every list of points in the query cache and in `pins`, the most recently fetched first. */
export function listCachedPointLists(queryClient: QueryClient, pins: DatedPoint[]): DatedList<Point>[] {
  return [
    ...pins.map(({ point, fetchedAt }) => ({ value: [point], fetchedAt })),
    ...selectLists(queryClient, queryKeys.points, (point: Point) => [point]),
    ...selectLists(queryClient, queryKeys.pointLists, (points: Point[]) => points),
    ...selectLists(queryClient, queryKeys.searches, (results: SearchResults) => results.places),
  ].sort((first, second) => second.fetchedAt - first.fetchedAt);
}

export function findCachedPoint(queryClient: QueryClient, pins: DatedPoint[], pointId: string): DatedPoint | null {
  for (const { value, fetchedAt } of listCachedPointLists(queryClient, pins)) {
    const point = value.find(({ id }) => id === pointId);
    if (point) return { point, fetchedAt };
  }
  return null;
}

export function listCachedRoads(queryClient: QueryClient): Road[] {
  return [
    ...selectLists(queryClient, queryKeys.roads, (road: Road) => [road]),
    ...selectLists(queryClient, queryKeys.searches, (results: SearchResults) => results.roads),
  ].flatMap(({ value }) => value);
}
