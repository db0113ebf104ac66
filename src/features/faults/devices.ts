import type { TFunction } from 'i18next';

import type { IconName } from '../../components/ui';
import type { DeviceStatus } from '../../services/api/types';
import type { Tone } from '../../theme';

const EQUIPMENT_ICONS = {
  router: 'wifi',
  powerSupply: 'flash',
  recorder: 'server',
  incidentDetector: 'warning',
  vehicleCounter: 'car',
  signalController: 'traffic-light',
  vehicleDetector: 'radio',
  pushButton: 'hand-left',
  warningLight: 'alert-circle',
  lightingController: 'options',
  circuit: 'bulb',
  displayPanel: 'tv',
  weighSensor: 'speedometer',
  plateReader: 'scan',
  lightSensor: 'sunny',
} satisfies Record<string, IconName>;

export const DEVICE_STATUS_TONES: Record<DeviceStatus, Tone> = {
  online: 'ok',
  offline: 'critical',
  fault: 'warning',
};

function isKnownKind(kind: string): kind is keyof typeof EQUIPMENT_ICONS {
  return Object.hasOwn(EQUIPMENT_ICONS, kind);
}

/** The web system may write any `kind`; an unknown one shows as written. */
export function describeEquipmentKind(kind: string, t: TFunction): { name: string; icon: IconName } {
  return isKnownKind(kind)
    ? { name: t(`staff.equipmentKind.${kind}`), icon: EQUIPMENT_ICONS[kind] }
    : { name: kind, icon: 'hardware-chip' };
}

/** Whether several devices are all down, which points to the site's power or network. */
export function isWholeSiteDown(deviceCount: number, faultyDeviceCount: number): boolean {
  return deviceCount > 1 && faultyDeviceCount === deviceCount;
}
