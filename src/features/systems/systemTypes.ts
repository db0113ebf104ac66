import type { IconName } from '../../components/ui';
import type { SystemType } from '../../services/api/types';

export const SYSTEM_ICONS: Record<SystemType, IconName> = {
  cctv: 'videocam',
  incident: 'warning',
  counting: 'car',
  signal: 'traffic-light',
  crosswalk: 'walk',
  lighting: 'bulb',
  vms: 'tv',
  wim: 'speedometer',
  tunnelBridge: 'flashlight',
};

export const SYSTEM_TYPES = Object.keys(SYSTEM_ICONS) as SystemType[];
