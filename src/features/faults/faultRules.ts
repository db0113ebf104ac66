import type { DisplayContext } from '../../lib/displayContext';
import { formatNumber } from '../../lib/format';
import { isReadingStale } from '../../lib/staleness';
import { HOUR_MS, toEpochMs } from '../../lib/time';
import type { FaultyDevice, StaffHome } from '../../services/api/types';

export function isCamera(device: FaultyDevice): boolean {
  return device.deviceType === 'camera';
}

/** Ids are unique only within a device type. */
export function getDeviceKey(device: Pick<FaultyDevice, 'id' | 'deviceType'>): string {
  return `${device.deviceType}:${device.id}`;
}

/** Whether a camera went offline within the last 60 minutes. An unknown start never counts. */
export function isJustOffline(device: FaultyDevice, now: number): boolean {
  return isCamera(device) && device.since !== null && now - toEpochMs(device.since) <= HOUR_MS;
}

/** Puts cameras last, so that a storm's offline cameras do not bury the other faults. */
export function sortEquipmentFirst(devices: readonly FaultyDevice[]): FaultyDevice[] {
  return [...devices.filter((device) => !isCamera(device)), ...devices.filter(isCamera)];
}

export function isStatusStale({ statusCheckedAt, deviceCounts }: StaffHome, now: number): boolean {
  return deviceCounts.total > 0 && (statusCheckedAt === null || isReadingStale(statusCheckedAt, now));
}

/** Rounds down, so that one fault among thousands of devices never reads as 100%. */
export function formatOnlineShare(onlineCount: number, faultyCount: number): string {
  const perMille = Math.floor((onlineCount * 1000) / Math.max(onlineCount + faultyCount, 1));
  return `${formatNumber(perMille / 10, 1)}%`;
}

export function getStaffHeadline(home: StaffHome, { t, now }: DisplayContext): string {
  const count = home.faultyDevices.length;
  if (count > 0) return t('staff.home.faultyCount', { count });
  if (home.areaCodes.length === 0) return t('staff.home.nothingToShow');
  if (home.deviceCounts.total === 0) return t('staff.home.noDevices');
  return isStatusStale(home, now) ? t('staff.home.noRecentStatus') : t('staff.home.allWorking');
}
