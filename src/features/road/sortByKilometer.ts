import type { Point } from '../../services/api/types';

/** Returns a sorted copy. Points without a kilometre come last. */
export function sortByKilometer(points: readonly Point[]): Point[] {
  const getKilometer = (point: Point): number => point.kilometer ?? Number.MAX_SAFE_INTEGER;
  return [...points].sort((first, second) => getKilometer(first) - getKilometer(second));
}
