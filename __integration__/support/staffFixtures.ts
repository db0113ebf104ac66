import type {
  CameraAlert,
  ChangeKind,
  Equipment,
  FaultyDevice,
  MetricSeries,
  Site,
  SiteDetail,
  SiteStats,
  StaffHome,
} from '../../src/services/api/types';
import { getTimeMinutesAgo } from './fixtures';

const SITE_REFERENCE = {
  siteId: 'site-1',
  siteName: 'สะพานบางบาล',
  siteNameEn: 'Bang Ban bridge',
  roadNo: 'อย.4005',
  areaCode: 'A1',
};

/** A router that has been in fault for 3 hours. */
export function createFaultyDevice(overrides: Partial<FaultyDevice> = {}): FaultyDevice {
  return {
    ...SITE_REFERENCE,
    id: 'equipment-1',
    deviceType: 'equipment',
    name: 'router',
    status: 'fault',
    since: getTimeMinutesAgo(180),
    systemType: 'counting',
    ...overrides,
  };
}

export function createOfflineCamera(minutesAgo: number | null, overrides: Partial<FaultyDevice> = {}): FaultyDevice {
  return createFaultyDevice({
    id: `camera-${minutesAgo}`,
    deviceType: 'camera',
    name: 'North',
    status: 'offline',
    since: minutesAgo === null ? null : getTimeMinutesAgo(minutesAgo),
    ...overrides,
  });
}

/** Area A1, with 100 online devices besides `faultyDevices`. */
export function createStaffHome(faultyDevices: FaultyDevice[] = [], overrides: Partial<StaffHome> = {}): StaffHome {
  const offline = faultyDevices.filter((device) => device.status === 'offline').length;
  return {
    areaCodes: ['A1'],
    statusCheckedAt: getTimeMinutesAgo(1),
    deviceCounts: { total: 100 + faultyDevices.length, online: 100, offline, fault: faultyDevices.length - offline },
    faultyDevices,
    ...overrides,
  };
}

export function createAlert(overrides: Partial<CameraAlert> = {}): CameraAlert {
  return {
    ...SITE_REFERENCE,
    id: `alert-${overrides.cameraId ?? 'camera-1'}`,
    cameraId: 'camera-1',
    cameraName: 'North',
    openedAt: getTimeMinutesAgo(41),
    offlineSince: getTimeMinutesAgo(41.5),
    severity: 3,
    acknowledgedOnWeb: false,
    siteDeviceCount: 4,
    siteFaultyDeviceCount: 1,
    ...overrides,
  };
}

export function createSite(overrides: Partial<Site> = {}): Site {
  return {
    id: 'site-1',
    systemType: 'counting',
    name: 'Bang Ban bridge',
    roadNo: 'อย.4005',
    province: 'TH-14',
    areaCode: 'A1',
    lat: 14.37,
    lng: 100.48,
    status: 'online',
    ...overrides,
  };
}

export function createEquipment(overrides: Partial<Equipment> = {}): Equipment {
  return {
    id: `equipment-${overrides.kind ?? 'router'}`,
    siteId: 'site-1',
    kind: 'router',
    status: 'online',
    lastChangeAt: getTimeMinutesAgo(180),
    ...overrides,
  };
}

export function createSiteDetail(overrides: Partial<SiteDetail> = {}): SiteDetail {
  return { ...createSite(), nameEn: null, kilometer: 12.5, equipment: [createEquipment()], cameras: [], ...overrides };
}

/** Hourly vehicle counts that end with the current hour. */
export function createMetricSeries(values: (number | null)[], overrides: Partial<MetricSeries> = {}): MetricSeries {
  const buckets = values.map((value, index) => ({
    bucketStart: getTimeMinutesAgo((values.length - 1 - index) * 60),
    value,
  }));
  return { metric: 'vehicleCount', unit: 'vehicles', aggregation: 'sum', buckets, ...overrides };
}

export function createSiteStats(metrics: MetricSeries[], overrides: Partial<SiteStats> = {}): SiteStats {
  return { siteId: 'site-1', areaCode: 'A1', range: '24h', bucketSize: 'hour', metrics, ...overrides };
}

/** A route for /staff/events, and a function that sends an event on its latest connection. */
export function createEventRoute() {
  let controller: ReadableStreamDefaultController<Uint8Array>;
  return {
    route: () => {
      const body = new ReadableStream<Uint8Array>({
        start: (streamController) => {
          controller = streamController;
        },
      });
      return new Response(body);
    },
    sendChange: (kind: ChangeKind) =>
      controller.enqueue(new TextEncoder().encode(`event: change\ndata: ${JSON.stringify({ kind })}\n\n`)),
  };
}
