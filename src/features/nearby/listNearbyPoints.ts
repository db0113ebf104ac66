import type { TFunction } from 'i18next';

import { formatDistance } from '../../lib/format';
import { getCompassDirection, getDistanceKm, KM_PER_LATITUDE_DEGREE, type Coordinates } from '../../lib/geo';
import type { Point } from '../../services/api/types';

export const NEARBY_RADIUS_KM = 20;

/** Returns the points within `radiusKm` of `position`, nearest first. */
export function listNearbyPoints(
  points: readonly Point[],
  position: Coordinates,
  radiusKm = NEARBY_RADIUS_KM,
): Point[] {
  // Most points of a tile block fail this comparison, which spares their trigonometry.
  const maxLatitudeDelta = radiusKm / KM_PER_LATITUDE_DEGREE;
  return points
    .filter((point) => Math.abs(point.lat - position.lat) <= maxLatitudeDelta)
    .map((point) => ({ point, distanceKm: getDistanceKm(position, point) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ point }) => point);
}

/** "2.1 km NE". */
export function formatDistanceAndDirection(position: Coordinates, point: Coordinates, t: TFunction): string {
  const distance = formatDistance(getDistanceKm(position, point), t);
  return t('nearby.offset', { distance, direction: t(`nearby.direction.${getCompassDirection(position, point)}`) });
}
