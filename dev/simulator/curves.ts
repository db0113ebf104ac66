import type { Curve } from './model';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const BANGKOK_OFFSET_MS = 7 * HOUR_MS;

// prettier-ignore
const TRAFFIC_CURVE: Curve = [
  [0, 0.1], [2, 0.04], [4, 0.1], [5, 0.28], [6, 0.68], [7, 0.98], [8, 0.84], [9, 0.6], [11, 0.54], [12, 0.6],
  [14, 0.58], [15, 0.7], [16, 0.88], [17, 1], [18, 0.8], [19, 0.56], [21, 0.3], [23, 0.15],
];

export function floorToMultiple(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

export function roundToDigits(value: number, digitCount: number): number {
  return Number(value.toFixed(digitCount));
}

/** Outside the curve's range, returns the value of the nearest end. */
export function interpolateCurve(curve: Curve, hour: number): number {
  const previous = curve.findLast(([entryHour]) => entryHour <= hour);
  const next = curve.find(([entryHour]) => entryHour > hour);
  if (!previous || !next) return (previous ?? next)?.[1] ?? 0;
  return previous[1] + ((next[1] - previous[1]) * (hour - previous[0])) / (next[0] - previous[0]);
}

export function getBangkokHour(timeMs: number): number {
  return new Date(timeMs + BANGKOK_OFFSET_MS).getUTCHours();
}

/** Returns the traffic of the hour that starts at `timeMs`, as a fraction of a weekday's peak. */
export function getTrafficFraction(timeMs: number): number {
  const weekday = new Date(timeMs + BANGKOK_OFFSET_MS).getUTCDay();
  const isWeekend = weekday === 0 || weekday === 6;
  return interpolateCurve(TRAFFIC_CURVE, getBangkokHour(timeMs)) * (isWeekend ? 0.8 : 1);
}

/** Lists the times in `(fromMs, toMs]` that are a whole number of `stepMs` from `anchorMs`. */
export function listSampleTimes(fromMs: number, toMs: number, stepMs: number, anchorMs = 0): number[] {
  const times: number[] = [];
  for (let timeMs = anchorMs + floorToMultiple(fromMs - anchorMs, stepMs) + stepMs; timeMs <= toMs; timeMs += stepMs) {
    times.push(timeMs);
  }
  return times;
}
