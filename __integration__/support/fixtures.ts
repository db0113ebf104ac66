import type { FloodSummary, Point, ProvinceOverview, Session, StaffUser } from '../../src/services/api/types';
import type { RecordedRequest, Routes } from './serverDouble';

export function getTimeMinutesAgo(minutes: number) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

/** A flood point without a reading, on อย.4005 in Ayutthaya. */
export function createPoint(overrides: Partial<Point> = {}): Point {
  return {
    id: 'flood-1',
    layer: 'flood',
    name: 'สะพานบางบาล',
    nameEn: 'Bang Ban bridge',
    roadNo: 'อย.4005',
    province: 'TH-14',
    district: 'บางบาล',
    kilometer: 12.5,
    lat: 14.37,
    lng: 100.48,
    status: 'unknown',
    updatedAt: null,
    latestReading: null,
    ...overrides,
  };
}

/** Impassable, 42 cm and read 10 minutes ago, unless `reading` says otherwise. */
export function createFloodPoint(overrides: Partial<Point> = {}, reading: Partial<FloodSummary> = {}): Point {
  const latestReading: FloodSummary = {
    layer: 'flood',
    level: 'flooded',
    waterCm: 42,
    passable: false,
    waterChangeCmPerHour: 6,
    trend: 'rising',
    readAt: getTimeMinutesAgo(10),
    ...reading,
  };
  const levelStatus = ({ normal: 'ok', watch: 'warning', flooded: 'critical' } as const)[latestReading.level];
  const status = latestReading.passable === false ? 'critical' : levelStatus;
  return createPoint({ status, updatedAt: latestReading.readAt, latestReading, ...overrides });
}

export function createProvinceOverview(overrides: Partial<ProvinceOverview> = {}): ProvinceOverview {
  return {
    code: 'TH-14',
    name: 'พระนครศรีอยุธยา',
    nameEn: 'Ayutthaya',
    lat: 14.35,
    lng: 100.55,
    pointCounts: { traffic: 0, flood: 0, air: 0, vms: 0, signal: 0, lighting: 0 },
    floodedReadTimes: [],
    latestFloodReadAt: null,
    ...overrides,
  };
}

export function createStaffUser(overrides: Partial<StaffUser> = {}): StaffUser {
  return { id: 'user-1', displayName: 'Area A1 engineer', role: 'staff', areaCodes: ['A1'], ...overrides };
}

export function createSession(user: StaffUser = createStaffUser(), generation = 1): Session {
  return { accessToken: `access-${user.id}-${generation}`, refreshToken: `refresh-${user.id}-${generation}`, user };
}

function getTileKey({ lat, lng }: Point) {
  const x = Math.floor(((lng + 180) / 360) * 512);
  const y = Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 512);
  return `9/${x}/${y}`;
}

function matchesQuery(point: Point, { query }: RecordedRequest) {
  const pointValues = {
    ids: point.id,
    layer: point.layer,
    province: point.province,
    road: point.roadNo,
    tile: getTileKey(point),
  };
  return Object.entries(pointValues).every(([name, value]) => query.get(name)?.split(',').includes(value) ?? true);
}

/** Serves `points` from /points, with its filters, and from /points/{id}. */
export function createPointRoutes(points: Point[]): Routes {
  return {
    '/points': (request: RecordedRequest) => points.filter((point) => matchesQuery(point, request)),
    ...Object.fromEntries(points.map((point) => [`/points/${point.id}`, point])),
  };
}
