import {
  DAY_MS,
  floorToMultiple,
  getTrafficFraction,
  HOUR_MS,
  interpolateCurve,
  listSampleTimes,
  MINUTE_MS,
  roundToDigits,
} from './curves';
import type { AirProfile, Curve, FloodProfile, Period, Point, TrafficProfile } from './model';
import { getRandomNumber } from './random';
import type { Row } from './tables';

// The server needs 7 full days to derive a usual peak; the other charts show 24 hours.
const TRAFFIC_HISTORY_MS = 9 * DAY_MS;
const GAUGE_HISTORY_MS = 30 * HOUR_MS;
const SIGN_HISTORY_MS = HOUR_MS;
const GAUGE_INTERVAL_MS = 15 * MINUTE_MS;
const WATCH_DEPTH_CM = 5;
const FLOODED_DEPTH_CM = 15;
const VEHICLE_SHARES = { motorcycle: 0.32, pickup: 0.16, truck: 0.07, bus: 0.02, trailer: 0.01 };
const MISSING_TRAFFIC_HOUR = -15;

/** How far `totalAtSeeding` replaces the daily curve, by hours since the last complete hour at seeding. */
// prettier-ignore
const HELD_TRAFFIC_WEIGHT: Curve = [[-3, 0], [0, 1], [4, 1], [7, 0]];

/** Limits `period` to the last `historyMs` in which the point reported. */
function listReportTimes(point: Point, period: Period, historyMs: number, stepMs: number, anchorMs = 0): number[] {
  if (point.silentHours === Infinity) return [];
  const lastReportMs = point.silentHours === undefined ? Infinity : period.seededAtMs - point.silentHours * HOUR_MS;
  const toMs = Math.min(period.toMs, lastReportMs);
  return listSampleTimes(Math.max(period.fromMs, toMs - historyMs), toMs, stepMs, anchorMs);
}

/** Returns the time of the point's newest hourly report at seeding. */
function getHourlyAnchor(point: Point, period: Period): number {
  return floorToMultiple(period.seededAtMs - (point.silentHours ?? 0) * HOUR_MS, HOUR_MS);
}

function getGaugeAnchor(period: Period): number {
  return floorToMultiple(period.seededAtMs, MINUTE_MS);
}

function splitByVehicleType(total: number): Record<string, number> {
  const counts = Object.entries(VEHICLE_SHARES).map(([type, share]) => [type, Math.floor(total * share)] as const);
  const carCount = counts.reduce((remainder, [, count]) => remainder - count, total);
  return { car: carCount, ...Object.fromEntries(counts) };
}

function createTrafficRows(point: Point & TrafficProfile, period: Period): Row[] {
  return listReportTimes(point, period, TRAFFIC_HISTORY_MS, HOUR_MS).flatMap((hourEndMs) => {
    const hour = (hourEndMs - getHourlyAnchor(point, period)) / HOUR_MS;
    if (point.totalAtSeeding !== undefined && hour === MISSING_TRAFFIC_HOUR) return [];
    const hourStartMs = hourEndMs - HOUR_MS;
    const dailyTotal =
      point.peakTotal * getTrafficFraction(hourStartMs) * getRandomNumber(`${point.id}:${hourStartMs}`, 0.9, 1.08);
    const heldTotal = point.totalAtSeeding ?? dailyTotal;
    const total = Math.round(dailyTotal + (heldTotal - dailyTotal) * interpolateCurve(HELD_TRAFFIC_WEIGHT, hour));
    return {
      point_id: point.id,
      hour_start: new Date(hourStartMs),
      total,
      usual_peak_total: point.usualPeakTotal ?? null,
      by_type: splitByVehicleType(total),
    };
  });
}

/** After seeding, the part of the curve from hour 0 repeats. */
function getDepthCm(curve: Curve, hour: number): number {
  const cycleHours = curve.at(-1)?.[0] ?? 0;
  return Math.round(interpolateCurve(curve, hour > 0 && cycleHours > 0 ? hour % cycleHours : hour));
}

function getFloodLevel(depthCm: number): string {
  if (depthCm >= FLOODED_DEPTH_CM) return 'flooded';
  return depthCm >= WATCH_DEPTH_CM ? 'watch' : 'normal';
}

function createFloodRows(point: Point & FloodProfile, period: Period): Row[] {
  const anchorMs = getGaugeAnchor(period);
  return listReportTimes(point, period, GAUGE_HISTORY_MS, GAUGE_INTERVAL_MS, anchorMs).map((readAtMs) => {
    const depthCm = getDepthCm(point.depthCurve, (readAtMs - anchorMs) / HOUR_MS);
    return {
      point_id: point.id,
      read_at: new Date(readAtMs),
      level: getFloodLevel(depthCm),
      water_cm: point.isDepthUnreported ? null : depthCm,
      passable: point.closureDepthCm === undefined ? null : depthCm < point.closureDepthCm,
    };
  });
}

function createAirRows(point: Point & AirProfile, period: Period): Row[] {
  return listReportTimes(point, period, GAUGE_HISTORY_MS, HOUR_MS).map((measuredAtMs) => {
    const dayAngle = (2 * Math.PI * (measuredAtMs - getHourlyAnchor(point, period))) / DAY_MS;
    const variation = 0.1 * Math.sin(dayAngle) + 0.04 * Math.sin(dayAngle * 2.6);
    return {
      point_id: point.id,
      measured_at: new Date(measuredAtMs),
      pm25: roundToDigits(point.pm25AtSeeding * (1 + variation), 1),
      station_name: point.stationName,
      source: point.source,
    };
  });
}

function createSignRows(point: Point & { isWorking: boolean }, period: Period): Row[] {
  return listReportTimes(point, period, SIGN_HISTORY_MS, GAUGE_INTERVAL_MS, getGaugeAnchor(period)).map(
    (checkedAtMs) => ({
      point_id: point.id,
      checked_at: new Date(checkedAtMs),
      working: point.isWorking,
    }),
  );
}

export const READING_TABLES = {
  traffic: 'traffic_readings',
  flood: 'flood_readings',
  air: 'air_readings',
  vms: 'sign_readings',
} as const;

/** Returns the readings that `point` reports within `period`, as rows of its layer's table. */
export function createReadingRows(point: Point, period: Period): Row[] {
  switch (point.layer) {
    case 'traffic':
      return createTrafficRows(point, period);
    case 'flood':
      return createFloodRows(point, period);
    case 'air':
      return createAirRows(point, period);
    case 'vms':
      return createSignRows(point, period);
    case 'signal':
    case 'lighting':
      return [];
  }
}
