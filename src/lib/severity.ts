import type { Point } from '../services/api/types';
import { isPointStale } from './staleness';

/** A point's status with its age applied. `unknown` covers both a stale reading and none. */
export type Severity = 'critical' | 'staleFlood' | 'fault' | 'warning' | 'unknown' | 'ok';

/** Lower is worse. A stale flood ranks high because a submerged gauge stops reporting. */
export const SEVERITY_RANK: Record<Severity, number> = {
  critical: 0,
  staleFlood: 1,
  fault: 2,
  warning: 3,
  unknown: 4,
  ok: 5,
};

/** True when the last reading, whatever its age, was flooded or impassable. */
function isFloodedOrImpassable(point: Point): boolean {
  return point.layer === 'flood' && point.status === 'critical';
}

/** True when the last reading, whatever its age, was reported as impassable. */
export function isImpassable({ latestReading }: Point): boolean {
  return latestReading?.layer === 'flood' && latestReading.passable === false;
}

export function getPointSeverity(point: Point, now: number): Severity {
  if (!isPointStale(point, now)) return point.status;
  return isFloodedOrImpassable(point) ? 'staleFlood' : 'unknown';
}

/** Returns a sorted copy. Within one severity: impassable, then flooded, then the input order. */
export function sortWorstFirst<Item extends Point>(points: readonly Item[], now: number): Item[] {
  return points
    .map((point) => ({
      point,
      severityRank: SEVERITY_RANK[getPointSeverity(point, now)],
      floodWeight: Number(isImpassable(point)) + Number(isFloodedOrImpassable(point)),
    }))
    .sort((first, second) => first.severityRank - second.severityRank || second.floodWeight - first.floodWeight)
    .map(({ point }) => point);
}
