import type { Layer, Point } from '../../services/api/types';
import type { PartialPoints, PointsWithFloods } from './usePointsWithFloods';

export type LayerFilter = Layer | 'all';

export function filterByLayer(points: Point[], filter: LayerFilter): Point[] {
  return filter === 'all' ? points : points.filter((point) => point.layer === filter);
}

/** Returns the loading state of one layer of `points`: the flood layer can be complete before the others. */
export function getLayerState(points: PointsWithFloods, filter: LayerFilter): PartialPoints {
  return filter === 'flood' ? { ...points, isComplete: points.hasAllFloods } : points;
}
