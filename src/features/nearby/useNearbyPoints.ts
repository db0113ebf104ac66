import { useMemo } from 'react';

import { usePointLists } from '../../hooks/usePoints';
import type { Coordinates } from '../../lib/geo';
import { listTileBlock } from '../../lib/tiles';
import type { Point } from '../../services/api/types';
import { LAYERS } from '../points/layers';
import { filterByLayer, getLayerState, type LayerFilter } from '../road/layerFilter';
import { usePointsWithFloods, type PartialPoints, type PointsWithFloods } from '../road/usePointsWithFloods';
import { listNearbyPoints } from './listNearbyPoints';

/** Lighting is four fifths of all points, so it loads only when its filter is chosen. */
const DEFAULT_LAYERS = LAYERS.filter((layer) => layer !== 'lighting');

/** Stored floods need no selection here, because `listNearbyPoints` filters them by distance. */
const includeEveryPoint = (): boolean => true;

interface NearbyPoints {
  /** Every layer but lighting, nearest first, whatever the filter. */
  allPoints: Point[];
  allSource: PointsWithFloods;
  /** The points of the filter, nearest first. */
  filteredPoints: Point[];
  filteredSource: PartialPoints;
}

/** Requests depend only on the tile block of `position` and on `filter`. Distances are computed on the device. */
export function useNearbyPoints(position: Coordinates, filter: LayerFilter): NearbyPoints {
  const tiles = listTileBlock(position);
  const allSource = usePointsWithFloods(
    tiles.map((tile) => ({ tile, layers: DEFAULT_LAYERS })),
    includeEveryPoint,
  );
  const isLighting = filter === 'lighting';
  const lighting = usePointLists(isLighting ? tiles.map((tile) => ({ tile, layers: ['lighting'] })) : []);

  const allPoints = useMemo(() => listNearbyPoints(allSource.data ?? [], position), [allSource.data, position]);
  const filteredPoints = useMemo(
    () => (isLighting ? listNearbyPoints(lighting.data ?? [], position) : filterByLayer(allPoints, filter)),
    [isLighting, lighting.data, position, allPoints, filter],
  );
  return {
    allPoints,
    allSource,
    filteredPoints,
    filteredSource: isLighting ? lighting : getLayerState(allSource, filter),
  };
}
