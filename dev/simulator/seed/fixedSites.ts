import { DAY_MS, HOUR_MS, MINUTE_MS } from '../curves';
import type { Camera, Equipment, Outage, Site, SystemType } from '../model';
import { getRoad } from './roads';
import { createSite } from './siteTemplates';

type SiteEntry = [id: string, systemType: SystemType, name: string, nameEn: string, roadNo: string, kilometer: number];

// Together these show every state that a site or a camera can have. Tests refer to them by id.
const SITE_ENTRIES: SiteEntry[] = [
  ['bang-ban-junction', 'signal', 'แยกบางบาล', 'Bang Ban junction', 'อย.4005', 0.2],
  ['wat-kamphaeng', 'cctv', 'วัดกำแพง', 'Wat Kamphaeng', 'อย.4005', 2.85],
  ['bang-ban-bridge', 'counting', 'สะพานบางบาล', 'Bang Ban bridge', 'อย.4005', 12.5],
  ['nam-tao-school', 'crosswalk', 'โรงเรียนวัดน้ำเต้า', 'Nam Tao school', 'อย.4005', 15],
  ['lat-chit-culvert', 'cctv', 'ท่อลอดลาดชิด', 'Lat Chit culvert', 'อย.4005', 18.7],
  ['phak-hai-cabinet', 'lighting', 'ตู้ควบคุมผักไห่', 'Phak Hai cabinet', 'อย.4005', 21.3],
  ['bang-sai-curve', 'incident', 'โค้งบางไทร', 'Bang Sai curve', 'อย.3011', 5.7],
  ['southbound-sign', 'vms', 'ป้ายขาล่องใต้', 'Southbound sign', 'อย.3011', 11.2],
  ['sena-weigh-station', 'wim', 'ด่านชั่งน้ำหนักเสนา', 'Sena weigh station', 'อย.3011', 16.4],
  ['ban-pho-junction', 'signal', 'แยกบ้านโพ', 'Ban Pho junction', 'อย.2008', 4.35],
  ['pa-mok-underpass', 'tunnelBridge', 'ทางลอดป่าโมก', 'Pa Mok underpass', 'อท.2034', 1.4],
  ['mae-rim-junction', 'signal', 'แยกแม่ริม', 'Mae Rim junction', 'ชม.3009', 0.3],
];

function createOutage(status: Outage['status'], durationMs: number, alert?: Outage['alert']): { outage: Outage } {
  return { outage: { status, startOffsetMs: -durationMs, alert } };
}

const EQUIPMENT_OVERRIDES: Record<string, Partial<Equipment>> = {
  'nam-tao-school-pushButton': createOutage('offline', 4 * DAY_MS),
  'lat-chit-culvert-recorder': createOutage('offline', 3 * DAY_MS),
  'lat-chit-culvert-router': createOutage('offline', 3 * DAY_MS),
  'lat-chit-culvert-powerSupply': createOutage('offline', 3 * DAY_MS),
  'phak-hai-cabinet-circuit': createOutage('fault', 2 * DAY_MS),
  'southbound-sign-displayPanel': createOutage('offline', 9 * HOUR_MS),
  'ban-pho-junction-signalController': createOutage('fault', 3 * HOUR_MS),
  'mae-rim-junction-signalController': createOutage('fault', 50 * MINUTE_MS),
};

const CAMERA_OVERRIDES: Record<string, Partial<Camera>> = {
  'bang-ban-bridge-2': createOutage('offline', 6 * MINUTE_MS, { severity: 3, isAcknowledged: false }),
  'lat-chit-culvert-1': {
    ...createOutage('offline', 3 * DAY_MS, { severity: 1, isAcknowledged: true }),
    hasLastImage: false,
  },
  'bang-sai-curve-1': { stream: 'freezing' },
  'bang-sai-curve-2': { stream: 'notFound' },
  'bang-sai-curve-3': { stream: null },
  'sena-weigh-station-1': { name: 'ช่องทาง 1' },
  'sena-weigh-station-2': {
    ...createOutage('offline', 41 * MINUTE_MS, { severity: 3, isAcknowledged: false }),
    name: 'ช่องทาง 2',
  },
  'ban-pho-junction-1': createOutage('offline', 27 * HOUR_MS),
  'pa-mok-underpass-1': createOutage('offline', 5 * HOUR_MS + 12 * MINUTE_MS, { severity: 3, isAcknowledged: true }),
  'mae-rim-junction-1': createOutage('offline', 12 * MINUTE_MS, { severity: 3, isAcknowledged: false }),
};

const SITE_OVERRIDES: Record<string, (site: Site) => Partial<Site>> = {
  'lat-chit-culvert': ({ cameras }) => ({ cameras: cameras.slice(0, 1) }),
  // A kind and a metric that the app has no translation for.
  'sena-weigh-station': ({ equipment, metrics }) => ({
    equipment: [...equipment, { id: 'sena-weigh-station-solarCharger', kind: 'Solar charger' }],
    metrics: [...metrics, 'axleSpacingM'],
  }),
};

export const FIXED_SITES: Site[] = SITE_ENTRIES.map(([id, systemType, name, nameEn, roadNo, kilometer]) => {
  const template = createSite({ id, name, nameEn, road: getRoad(roadNo), kilometer }, systemType);
  const site = {
    ...template,
    hasRandomOutages: false,
    equipment: template.equipment.map((equipment) => ({ ...equipment, ...EQUIPMENT_OVERRIDES[equipment.id] })),
    cameras: template.cameras.map((camera) => ({ ...camera, ...CAMERA_OVERRIDES[camera.id] })),
  };
  return { ...site, ...SITE_OVERRIDES[id]?.(site) };
});
