import type { Coordinates } from '../../src/lib/geo';
import type { MapRegion } from '../../src/lib/region';

export function isInRegion({ lat, lng }: Coordinates, region: MapRegion): boolean {
  return (
    Math.abs(lat - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(lng - region.longitude) <= region.longitudeDelta / 2
  );
}
