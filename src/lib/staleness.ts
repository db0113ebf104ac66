import type { Point } from '../services/api/types';
import { HOUR_MS, toEpochMs, type Instant } from './time';

export const STALE_AFTER_MS = 2 * HOUR_MS;

export function isReadingStale(readAt: Instant, now: number): boolean {
  return now - toEpochMs(readAt) > STALE_AFTER_MS;
}

/** False for signals, lighting and points without a reading, whose `updatedAt` is null. */
export function isPointStale(point: Pick<Point, 'updatedAt'>, now: number): boolean {
  return point.updatedAt !== null && isReadingStale(point.updatedAt, now);
}
