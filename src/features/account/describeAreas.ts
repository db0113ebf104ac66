import type { TFunction } from 'i18next';

const MAX_LISTED_AREA_COUNT = 3;

/** "Area A1", "Areas A1, A2" or "18 areas". */
export function describeAreas(areaCodes: readonly string[], t: TFunction): string {
  const count = areaCodes.length;
  if (count === 0) return t('staff.noAreas');
  if (count > MAX_LISTED_AREA_COUNT) return t('staff.areaCount', { count });
  return t('staff.areas', { count, codes: areaCodes.join(', ') });
}
