import type { Point, Province, Road, SearchResults } from '../../services/api/types';

export type SearchGroup = keyof SearchResults;

type ResultRow =
  | { kind: 'road'; road: Road }
  | { kind: 'province'; province: Province }
  | { kind: 'place'; point: Point }
  | { kind: 'showAll'; group: SearchGroup; resultCount: number };

export type SearchEntry = { key: string } & (
  { kind: 'heading'; group: SearchGroup; resultCount: number } | (ResultRow & { isFirst: boolean; isLast: boolean })
);

/** A long group shows this many rows at first, so that it does not push the later groups out of sight. */
export const COLLAPSED_ROW_COUNT = 4;

/** Flattens the results into headings and rows: Roads, Provinces, Places, without the empty groups. */
export function listSearchEntries(results: SearchResults, expandedGroups: readonly SearchGroup[]): SearchEntry[] {
  const allGroups: { group: SearchGroup; rows: (ResultRow & { key: string })[] }[] = [
    { group: 'roads', rows: results.roads.map((road) => ({ kind: 'road', key: `road:${road.roadNo}`, road })) },
    {
      group: 'provinces',
      rows: results.provinces.map((province) => ({ kind: 'province', key: `province:${province.code}`, province })),
    },
    { group: 'places', rows: results.places.map((point) => ({ kind: 'place', key: `place:${point.id}`, point })) },
  ];
  const groups = allGroups.filter(({ rows }) => rows.length > 0);

  return groups.flatMap(({ group, rows }, groupIndex) => {
    const resultCount = rows.length;
    const isLastGroup = groupIndex === groups.length - 1;
    const isCollapsed = !isLastGroup && !expandedGroups.includes(group) && resultCount > COLLAPSED_ROW_COUNT + 1;
    const visibleRows: typeof rows = isCollapsed
      ? [...rows.slice(0, COLLAPSED_ROW_COUNT), { kind: 'showAll', key: `showAll:${group}`, group, resultCount }]
      : rows;
    return [
      { kind: 'heading', key: group, group, resultCount },
      ...visibleRows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === visibleRows.length - 1 })),
    ];
  });
}
