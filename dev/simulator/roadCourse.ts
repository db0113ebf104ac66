import { roundToDigits } from './curves';
import type { Road } from './model';

const CURVE_WIDTH_FRACTION = 0.05;

/** Only a road's end points are known, so its course is drawn as a shallow S between them. */
export function locateKilometer(road: Road, kilometer: number): { lat: number; lng: number } {
  const fraction = kilometer / road.lengthKm;
  const latSpan = road.end[0] - road.start[0];
  const lngSpan = road.end[1] - road.start[1];
  const sideways = CURVE_WIDTH_FRACTION * Math.sin(2 * Math.PI * fraction);
  return {
    lat: roundToDigits(road.start[0] + latSpan * fraction + lngSpan * sideways, 5),
    lng: roundToDigits(road.start[1] + lngSpan * fraction - latSpan * sideways, 5),
  };
}
