import type { TFunction } from 'i18next';

import type { IconName } from '../../components/ui';
import type { DeviceStatus, SiteDetail } from '../../services/api/types';
import { describeEquipmentKind } from '../faults/devices';
import { getDeviceKey } from '../faults/faultRules';

interface SiteDevice {
  key: string;
  name: string;
  icon: IconName;
  status: DeviceStatus;
  /** Null for an online camera, and for an outage whose start is unknown. */
  since: string | null;
}

/** Lists a site's equipment and cameras together, those that are not working first. */
export function listSiteDevices({ equipment, cameras }: SiteDetail, t: TFunction): SiteDevice[] {
  const devices = [
    ...equipment.map(({ id, kind, status, lastChangeAt }): SiteDevice => ({
      ...describeEquipmentKind(kind, t),
      key: getDeviceKey({ deviceType: 'equipment', id }),
      status,
      since: lastChangeAt,
    })),
    ...cameras.map(({ id, name, online, offlineSince }): SiteDevice => ({
      key: getDeviceKey({ deviceType: 'camera', id }),
      name: t('staff.cameraNamed', { name }),
      icon: online ? 'videocam' : 'videocam-off',
      status: online ? 'online' : 'offline',
      since: offlineSince,
    })),
  ];
  return [
    ...devices.filter((device) => device.status !== 'online'),
    ...devices.filter((device) => device.status === 'online'),
  ];
}
