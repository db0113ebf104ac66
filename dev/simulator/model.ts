import type { components } from '../../src/services/api/schema';

export type Layer = components['schemas']['Layer'];
export type SystemType = components['schemas']['SystemType'];

export interface Road {
  roadNo: string;
  /** Null for a road that is not in the register. */
  name: string | null;
  nameEn: string | null;
  provinceCode: string;
  district: string | null;
  areaCode: string;
  lengthKm: number;
  start: [lat: number, lng: number];
  end: [lat: number, lng: number];
}

/** Anything that stands at a kilometre post of a road. */
export interface Installation {
  id: string;
  name: string;
  nameEn: string | null;
  road: Road;
  kilometer: number;
}

/** Values by hours since seeding, in time order. Values between two entries are interpolated. */
export type Curve = [hour: number, value: number][];

export interface TrafficProfile {
  layer: 'traffic';
  peakTotal: number;
  /** The value that the counter supplies. Without it, the server derives the usual peak from the history. */
  usualPeakTotal?: number;
  /** Holds the count at this value for some hours from seeding, whatever the time of day. */
  totalAtSeeding?: number;
}

export interface FloodProfile {
  layer: 'flood';
  depthCurve: Curve;
  /** The depth at which the authority closes this road. Without it, passability is not reported. */
  closureDepthCm?: number;
  isDepthUnreported?: boolean;
}

export interface AirProfile {
  layer: 'air';
  pm25AtSeeding: number;
  stationName: string;
  source: string;
}

export type PointProfile =
  | TrafficProfile
  | FloodProfile
  | AirProfile
  | { layer: 'vms'; isWorking: boolean }
  | { layer: 'signal'; isAdaptive: boolean }
  | { layer: 'lighting'; lampCount: number; circuitCount: number };

export type Point = Installation &
  PointProfile & {
    /** The point stopped reporting this many hours before seeding. Infinity means that it never reported. */
    silentHours?: number;
  };

export interface Outage {
  status: 'offline' | 'fault';
  /** Start of the outage, relative to seeding: negative before it. */
  startOffsetMs: number;
  /** The alert that the web system raises for a camera, if it raises one. */
  alert?: { severity: 1 | 2 | 3; isAcknowledged: boolean };
}

export interface Device {
  id: string;
  /** An outage that never ends. */
  outage?: Outage;
}

export interface Equipment extends Device {
  kind: string;
}

export interface Camera extends Device {
  name: string;
  stream: 'live' | 'freezing' | 'notFound' | null;
  hasLastImage: boolean;
}

export interface Site extends Installation {
  systemType: SystemType;
  equipment: Equipment[];
  cameras: Camera[];
  metrics: string[];
  /** Whether its devices fail and recover as time passes. */
  hasRandomOutages: boolean;
}

export interface Inventory {
  roads: Road[];
  points: Point[];
  sites: Site[];
}

/** The period to write, `(fromMs, toMs]`, and the origin of every relative time. All are epoch milliseconds. */
export interface Period {
  seededAtMs: number;
  fromMs: number;
  toMs: number;
}
