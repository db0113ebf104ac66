import type { Camera, Installation, Site, SystemType } from '../model';

interface SiteTemplate {
  equipmentKinds: string[];
  cameraCount: number;
  metrics: string[];
}

// prettier-ignore
const SITE_TEMPLATES: Record<SystemType, SiteTemplate> = {
  cctv: { equipmentKinds: ['recorder', 'router', 'powerSupply'], cameraCount: 4, metrics: ['availabilityPercent'] },
  incident: { equipmentKinds: ['incidentDetector', 'router'], cameraCount: 3, metrics: ['incidentCount', 'speedKmh'] },
  counting: { equipmentKinds: ['vehicleCounter', 'router'], cameraCount: 2, metrics: ['vehicleCount', 'speedKmh'] },
  signal: { equipmentKinds: ['signalController', 'vehicleDetector', 'router'], cameraCount: 4, metrics: ['cycleSeconds', 'vehicleCount'] },
  crosswalk: { equipmentKinds: ['pushButton', 'warningLight'], cameraCount: 0, metrics: ['crossingCount'] },
  lighting: { equipmentKinds: ['lightingController', 'circuit'], cameraCount: 0, metrics: ['energyKwh', 'lampsOnPercent'] },
  vms: { equipmentKinds: ['displayPanel', 'router'], cameraCount: 0, metrics: ['availabilityPercent', 'energyKwh'] },
  wim: { equipmentKinds: ['weighSensor', 'plateReader', 'router'], cameraCount: 2, metrics: ['vehicleCount', 'overloadCount', 'grossWeightTonnes'] },
  tunnelBridge: { equipmentKinds: ['lightingController', 'lightSensor', 'powerSupply'], cameraCount: 2, metrics: ['energyKwh', 'lampsOnPercent'] },
};

export const SYSTEM_TYPES = Object.keys(SITE_TEMPLATES) as SystemType[];

const CAMERA_NAMES = ['ทิศใต้', 'ทิศเหนือ', 'ทิศตะวันออก', 'ทิศตะวันตก'];

/** Returns a working site with the usual devices and metrics of `systemType`. */
export function createSite(installation: Installation, systemType: SystemType): Site {
  const { equipmentKinds, cameraCount, metrics } = SITE_TEMPLATES[systemType];
  return {
    ...installation,
    systemType,
    metrics,
    hasRandomOutages: true,
    equipment: equipmentKinds.map((kind) => ({ id: `${installation.id}-${kind}`, kind })),
    cameras: CAMERA_NAMES.slice(0, cameraCount).map((name, index): Camera => ({
      id: `${installation.id}-${index + 1}`,
      name,
      stream: 'live',
      hasLastImage: true,
    })),
  };
}
