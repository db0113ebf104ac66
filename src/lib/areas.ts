/** Drops the rows of other areas. The server filters first; this is the app's second check. */
export function filterByArea<Row extends { areaCode: string }>(
  rows: readonly Row[],
  areaCodes: readonly string[],
): Row[] {
  return rows.filter((row) => areaCodes.includes(row.areaCode));
}
