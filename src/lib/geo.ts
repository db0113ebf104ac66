/** A WGS 84 position in degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

const COMPASS_DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

export const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial great-circle bearing, rounded to the nearest of eight directions. */
export function getCompassDirection(from: Coordinates, to: Coordinates): CompassDirection {
  const fromLatitude = from.lat * RADIANS_PER_DEGREE;
  const toLatitude = to.lat * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const bearing = Math.atan2(
    Math.sin(longitudeDelta) * Math.cos(toLatitude),
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
      Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta),
  );
  const sectorCount = COMPASS_DIRECTIONS.length;
  const sectorIndex = Math.round((bearing / (2 * Math.PI)) * sectorCount);
  return COMPASS_DIRECTIONS[(sectorIndex + sectorCount) % sectorCount] ?? 'n';
}

/** A Web Mercator position: x and y run from 0 to 1, eastward and southward. */
export interface MercatorPoint {
  x: number;
  y: number;
}

const MAX_MERCATOR_LATITUDE = 85.0511;

export function projectToMercator({ lat, lng }: Coordinates): MercatorPoint {
  const latitude = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return {
    x: (lng + 180) / 360,
    y: (1 - Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / Math.PI) / 2,
  };
}
