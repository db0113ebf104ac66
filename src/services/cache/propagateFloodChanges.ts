import { partialMatchKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { isImpassable } from '../../lib/severity';
import type { Payload } from '../api/apiClient';
import type { Point, SearchResults } from '../api/types';
import { listQueryPoints, type DatedPoints } from './cachedData';
import { queryKeys } from './queryKeys';

/** The inverse of `listQueryPoints`. */
function replaceQueryPoints(queryKey: QueryKey, value: unknown, points: Point[]): unknown {
  if (partialMatchKey(queryKey, queryKeys.points)) return points[0];
  if (partialMatchKey(queryKey, queryKeys.searches)) return { ...(value as SearchResults), places: points };
  return points;
}

/**
 * Writes each flood point whose status or passability has changed into the older responses that hold it, and returns
 * their queries. Otherwise a cached road could read as clear after another screen has shown it flooded.
 */
export function propagateFloodChanges(queryClient: QueryClient, { points, fetchedAt }: DatedPoints): Query[] {
  const floodsById = new Map(points.filter(({ layer }) => layer === 'flood').map((point) => [point.id, point]));
  if (floodsById.size === 0) return [];

  function findChangedPoint(cachedPoint: Point): Point | undefined {
    const point = floodsById.get(cachedPoint.id);
    const isChanged =
      point && (point.status !== cachedPoint.status || isImpassable(point) !== isImpassable(cachedPoint));
    return isChanged ? point : undefined;
  }

  const changedQueries: Query[] = [];
  for (const query of queryClient.getQueryCache().findAll({ queryKey: queryKeys.publicResources })) {
    const payload = query.state.data as Payload<unknown> | undefined;
    if (!payload || payload.fetchedAt >= fetchedAt) continue;
    const cachedPoints = listQueryPoints(query.queryKey, payload.value);
    if (!cachedPoints.some(findChangedPoint)) continue;

    const currentPoints = cachedPoints.map((point) => findChangedPoint(point) ?? point);
    const value = replaceQueryPoints(query.queryKey, payload.value, currentPoints);
    // Unlike setQueryData, this keeps the query's error and its banner. The ETag no longer describes the value.
    query.setState({ data: { ...payload, value, etag: null } });
    changedQueries.push(query);
  }
  return changedQueries;
}
