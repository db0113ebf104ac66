import { useCallback } from 'react';

import { normalizeText } from '../../lib/offlineSearch';
import type { Point } from '../../services/api/types';
import { usePointsWithFloods, type PointsWithFloods } from './usePointsWithFloods';

/** One road or one province. */
export type PointScope = { roadNo: string; provinceCode?: undefined } | { provinceCode: string; roadNo?: undefined };

/** Returns the points of every layer in `scope`. A null scope disables the request. */
export function useScopePoints(scope: PointScope | null): PointsWithFloods {
  const roadNo = scope?.roadNo;
  const provinceCode = scope?.provinceCode;
  const isIncluded = useCallback(
    // A deep link may write the road number without its dot.
    (point: Point) =>
      roadNo ? normalizeText(point.roadNo) === normalizeText(roadNo) : point.province === provinceCode,
    [roadNo, provinceCode],
  );
  return usePointsWithFloods(scope ? [roadNo ? { roadNo } : { province: provinceCode }] : [], isIncluded);
}
