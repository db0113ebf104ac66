import type { Coordinates } from './geo';

/** A rectangle of the map: its centre and its span, in degrees. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const THAILAND_REGION: MapRegion = {
  latitude: 13.1,
  longitude: 101.4,
  latitudeDelta: 15.6,
  longitudeDelta: 8.8,
};

/** About 3 km, which shows a single point with its surroundings. */
const DEFAULT_MIN_SPAN_DEGREES = 0.03;
/** Leaves room for the markers at the edges. */
const FIT_MARGIN_FACTOR = 1.35;

export function getRegionBounds(region: MapRegion): Bounds {
  return {
    south: region.latitude - region.latitudeDelta / 2,
    west: region.longitude - region.longitudeDelta / 2,
    north: region.latitude + region.latitudeDelta / 2,
    east: region.longitude + region.longitudeDelta / 2,
  };
}

/** Returns a region that contains all `positions` and spans at least `minSpanDegrees`; Thailand when there are none. */
export function fitRegion(positions: readonly Coordinates[], minSpanDegrees = DEFAULT_MIN_SPAN_DEGREES): MapRegion {
  if (positions.length === 0) return THAILAND_REGION;
  let south = Infinity;
  let west = Infinity;
  let north = -Infinity;
  let east = -Infinity;
  for (const { lat, lng } of positions) {
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lng < west) west = lng;
    if (lng > east) east = lng;
  }
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.max((north - south) * FIT_MARGIN_FACTOR, minSpanDegrees),
    longitudeDelta: Math.max((east - west) * FIT_MARGIN_FACTOR, minSpanDegrees),
  };
}
