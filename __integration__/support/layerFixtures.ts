import { HOUR_MS } from '../../src/lib/time';
import type { AirSummary, Point, SignSummary, TrafficSummary } from '../../src/services/api/types';
import { createPoint, getTimeMinutesAgo } from './fixtures';

/** 950 of a usual 1,000 vehicles in the hour that ended 5 minutes ago, unless `reading` says otherwise. */
export function createTrafficPoint(overrides: Partial<Point> = {}, reading: Partial<TrafficSummary> = {}): Point {
  const latestReading: TrafficSummary = {
    layer: 'traffic',
    hourStart: getTimeMinutesAgo(65),
    total: 950,
    usualPeakTotal: 1000,
    peakRatio: 0.95,
    trafficLevel: 'heavy',
    ...reading,
  };
  return createPoint({
    id: 'traffic-1',
    layer: 'traffic',
    name: 'วัดกำแพง',
    nameEn: 'Wat Kamphaeng',
    status: ({ light: 'ok', moderate: 'warning', heavy: 'critical' } as const)[latestReading.trafficLevel ?? 'light'],
    updatedAt: new Date(Date.parse(latestReading.hourStart) + HOUR_MS).toISOString(),
    latestReading,
    ...overrides,
  });
}

/** AQI 78, measured 20 minutes ago, unless `reading` says otherwise. */
export function createAirPoint(overrides: Partial<Point> = {}, reading: Partial<AirSummary> = {}): Point {
  const latestReading: AirSummary = {
    layer: 'air',
    aqi: 78,
    band: 'moderate',
    pm25: 23.6,
    stationName: 'Pratu Chai',
    source: 'Air4Thai',
    measuredAt: getTimeMinutesAgo(20),
    ...reading,
  };
  const statuses = {
    good: 'ok',
    moderate: 'warning',
    sensitive: 'warning',
    unhealthy: 'critical',
    veryUnhealthy: 'critical',
  } as const;
  return createPoint({
    id: 'air-1',
    layer: 'air',
    name: 'ตลาดเสนา',
    nameEn: 'Sena market',
    status: statuses[latestReading.band],
    updatedAt: latestReading.measuredAt,
    latestReading,
    ...overrides,
  });
}

export function createSignPoint(reading: Partial<SignSummary> = {}): Point {
  const latestReading: SignSummary = { layer: 'vms', working: true, checkedAt: getTimeMinutesAgo(5), ...reading };
  return createPoint({
    id: 'sign-1',
    layer: 'vms',
    nameEn: 'Northbound sign',
    status: latestReading.working ? 'ok' : 'fault',
    updatedAt: latestReading.checkedAt,
    latestReading,
  });
}

export function createSignalPoint(overrides: Partial<Point> = {}, adaptive = true): Point {
  const latestReading = { layer: 'signal', adaptive } as const;
  return createPoint({
    id: 'signal-1',
    layer: 'signal',
    nameEn: 'Bang Ban junction',
    status: 'ok',
    latestReading,
    ...overrides,
  });
}

export function createLightingPoint(overrides: Partial<Point> = {}): Point {
  const latestReading = { layer: 'lighting', lampCount: 36, circuitCount: 2 } as const;
  return createPoint({
    id: 'lighting-1',
    layer: 'lighting',
    nameEn: 'Phak Hai cabinet',
    status: 'ok',
    latestReading,
    ...overrides,
  });
}
