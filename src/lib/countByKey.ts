import { groupBy } from './groupBy';

export interface KeyCount {
  key: string;
  count: number;
}

/** Counts the rows of each key. The largest count comes first, and ties are in key order. */
export function countByKey<Row>(rows: readonly Row[], getKey: (row: Row) => string): KeyCount[] {
  return Array.from(groupBy(rows, getKey), ([key, group]) => ({ key, count: group.length })).sort(
    (first, second) => second.count - first.count || (first.key < second.key ? -1 : 1),
  );
}
