import type { TFunction } from 'i18next';

import { formatKilometerPost, joinDetails } from '../../lib/format';
import type { Site } from '../../services/api/types';

/** "อย.4005 · km 12+500", or the road and `provinceName` where the kilometre is unknown. */
export function describeSiteLocation(
  { roadNo, kilometer }: { roadNo: string; kilometer?: number | null },
  t: TFunction,
  provinceName?: string | null,
): string {
  return joinDetails([
    roadNo,
    typeof kilometer === 'number' ? t('common.kilometer', { post: formatKilometerPost(kilometer) }) : provinceName,
  ]);
}

/** "1 of 4 devices not working", or null where none is faulty or the counts are not shared. */
export function describeFaultyDevices({ deviceCount, faultyDeviceCount }: Site, t: TFunction): string | null {
  if (!deviceCount || !faultyDeviceCount) return null;
  return t('staff.sites.devicesNotWorking', { faulty: faultyDeviceCount, count: deviceCount });
}
