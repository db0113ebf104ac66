import { useMemo } from 'react';

import { usePointLists, type PointFilter } from '../../hooks/usePoints';
import type { Layer } from '../../services/api/types';
import { filterByLayer, getLayerState } from '../road/layerFilter';
import type { PartialPoints } from '../road/usePointsWithFloods';
import { useScopePoints, type PointScope } from '../road/useScopePoints';

/**
 * Returns one layer's points in `scope`, or nationwide when it is null. Lighting is too large to load nationwide, so
 * without a scope only its `lightingTiles` load.
 */
export function useLayerPoints(layer: Layer, scope: PointScope | null, lightingTiles: string[] = []): PartialPoints {
  const layers = [layer];
  const nationalFilters: PointFilter[] =
    layer === 'lighting' ? lightingTiles.map((tile) => ({ tile, layers })) : [{ layers }];
  const national = usePointLists(scope ? [] : nationalFilters);
  const scoped = useScopePoints(scope);
  const scopedPoints = useMemo(() => scoped.data && filterByLayer(scoped.data, layer), [scoped.data, layer]);
  if (!scope) return national;

  const state = getLayerState(scoped, layer);
  // Stored floods say nothing about another layer.
  return { ...state, data: state.isComplete ? scopedPoints : undefined };
}
