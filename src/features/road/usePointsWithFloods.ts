import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePointLists, useStoredFloods, type PointFilter } from '../../hooks/usePoints';
import type { Resource } from '../../hooks/useResource';
import type { Point } from '../../services/api/types';

export interface PartialPoints extends Resource<Point[]> {
  /** False while `data` may lack points. */
  isComplete: boolean;
}

export interface PointsWithFloods extends PartialPoints {
  /** True when `data` lacks no flood point, even if it lacks others. */
  hasAllFloods: boolean;
}

/** A flood point that is equal in both lists keeps its identity from `points`, so that its row does not render again. */
function replaceFloods(points: Point[], floods: Point[]): Point[] {
  const pointsById = new Map(points.map((point) => [point.id, point]));
  return [
    ...floods.map((flood) => replaceEqualDeep(pointsById.get(flood.id), flood)),
    ...points.filter((point) => point.layer !== 'flood'),
  ];
}

/**
 * Requests the points of `filters`, and takes the flood points from the stored national layer instead while that is
 * newer or the requests are incomplete. `isIncluded` selects the stored points that `filters` would return, and must
 * have a stable identity. Without filters there is no request and no data.
 */
export function usePointsWithFloods(filters: PointFilter[], isIncluded: (point: Point) => boolean): PointsWithFloods {
  const lists = usePointLists(filters);
  const storedFloods = useStoredFloods();
  const areListsCurrent = lists.isComplete && (lists.fetchedAt ?? 0) >= (storedFloods.fetchedAt ?? 0);
  const floods = filters.length === 0 || areListsCurrent ? undefined : storedFloods.data;

  const data = useMemo(
    () => (floods ? replaceFloods(lists.data ?? [], floods.filter(isIncluded)) : lists.data),
    [floods, lists.data, isIncluded],
  );

  if (!floods) return { ...lists, hasAllFloods: lists.isComplete };
  const fetchTimes = [lists.fetchedAt, storedFloods.fetchedAt].filter((fetchedAt) => fetchedAt !== null);
  return { ...lists, data, isLoading: false, fetchedAt: Math.min(...fetchTimes), hasAllFloods: true };
}
