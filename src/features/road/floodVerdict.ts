import { getPointSeverity, isImpassable } from '../../lib/severity';
import type { Point } from '../../services/api/types';

const HAZARDS = ['impassable', 'flooded', 'staleImpassable', 'staleFlooded', 'watch'] as const;

/** Worst first. `unknown` covers a missing reading, and a stale one that was not a flood. */
export const FLOOD_CONDITIONS = [...HAZARDS, 'unknown', 'normal'] as const;

type FloodHazard = (typeof HAZARDS)[number];
type FloodCondition = (typeof FLOOD_CONDITIONS)[number];
export type FloodCounts = Record<FloodCondition, number>;

export interface HazardVerdict {
  kind: 'hazard';
  hazard: FloodHazard;
  point: Point;
  counts: FloodCounts;
}

export type FloodVerdict =
  | HazardVerdict
  | { kind: 'unknown'; counts: FloodCounts }
  | { kind: 'normal'; pointCount: number; oldestReadAt: number }
  | { kind: 'noFloodPoints' }
  | { kind: 'notLoaded' };

function getFloodCondition(point: Point, now: number): FloodCondition {
  switch (getPointSeverity(point, now)) {
    case 'critical':
      return isImpassable(point) ? 'impassable' : 'flooded';
    case 'staleFlood':
      return isImpassable(point) ? 'staleImpassable' : 'staleFlooded';
    case 'warning':
      return 'watch';
    case 'ok':
      return 'normal';
    case 'fault':
    case 'unknown':
      return 'unknown';
  }
}

/**
 * Summarizes the flood points among `points`. A hazard verdict names the first point with the worst condition, so
 * pass the points in order of relevance. The verdict is `normal` only when `isComplete` says that no flood point is
 * missing from `points`, there is at least one, and each has a fresh normal reading.
 */
export function getFloodVerdict(points: readonly Point[], isComplete: boolean, now: number): FloodVerdict {
  const floodPoints = points.filter((point) => point.layer === 'flood');
  const conditions = floodPoints.map((point) => getFloodCondition(point, now));
  const counts: FloodCounts = {
    impassable: 0,
    flooded: 0,
    staleImpassable: 0,
    staleFlooded: 0,
    watch: 0,
    unknown: 0,
    normal: 0,
  };
  for (const condition of conditions) counts[condition]++;

  for (const hazard of HAZARDS) {
    const point = floodPoints[conditions.indexOf(hazard)];
    if (point) return { kind: 'hazard', hazard, point, counts };
  }
  if (!isComplete) return { kind: 'notLoaded' };
  if (floodPoints.length === 0) return { kind: 'noFloodPoints' };
  if (counts.unknown > 0) return { kind: 'unknown', counts };
  const readTimes = floodPoints.flatMap(({ updatedAt }) => (updatedAt === null ? [] : Date.parse(updatedAt)));
  return { kind: 'normal', pointCount: counts.normal, oldestReadAt: Math.min(...readTimes) };
}
