import {
  DAY_MS,
  floorToMultiple,
  getBangkokHour,
  getTrafficFraction,
  HOUR_MS,
  listSampleTimes,
  roundToDigits,
} from './curves';
import type { Period, Site } from './model';
import { getRandomFraction, getRandomNumber } from './random';
import type { Row } from './tables';

const STATS_HISTORY_MS = 30 * DAY_MS;

interface HourConditions {
  /** Traffic as a fraction of the peak. */
  traffic: number;
  isDark: boolean;
  /** The site's size relative to a typical one. */
  scale: number;
  /** Uniform in [0, 1), different for every site, metric and hour. */
  noise: number;
}

interface MetricModel {
  isSummed: boolean;
  digitCount: number;
  getValue: (conditions: HourConditions) => number;
}

const METRIC_MODELS: Record<string, MetricModel> = {
  vehicleCount: {
    isSummed: true,
    digitCount: 0,
    getValue: ({ traffic, scale, noise }) => traffic * scale * (850 + 200 * noise),
  },
  incidentCount: { isSummed: true, digitCount: 0, getValue: ({ traffic, noise }) => traffic * noise ** 4 * 2.5 },
  crossingCount: {
    isSummed: true,
    digitCount: 0,
    getValue: ({ traffic, scale, noise }) => traffic ** 2 * scale * (50 + 30 * noise),
  },
  overloadCount: { isSummed: true, digitCount: 0, getValue: ({ isDark, noise }) => noise ** 3 * (isDark ? 5 : 2) },
  energyKwh: {
    isSummed: true,
    digitCount: 2,
    getValue: ({ isDark, scale, noise }) => scale * (isDark ? 5.2 + 0.4 * noise : 0.2),
  },
  speedKmh: { isSummed: false, digitCount: 1, getValue: ({ traffic, noise }) => 76 - 34 * traffic ** 2 + 6 * noise },
  cycleSeconds: { isSummed: false, digitCount: 0, getValue: ({ traffic, noise }) => 55 + 70 * traffic + 8 * noise },
  availabilityPercent: { isSummed: false, digitCount: 1, getValue: ({ noise }) => 100 - 30 * noise ** 24 },
  lampsOnPercent: {
    isSummed: false,
    digitCount: 1,
    getValue: ({ isDark, noise }) => (isDark ? 100 - 6 * noise ** 3 : 0),
  },
  grossWeightTonnes: {
    isSummed: false,
    digitCount: 1,
    getValue: ({ isDark, noise }) => (isDark ? 26 : 18) + 7 * noise,
  },
};

const UNKNOWN_METRIC_MODEL: MetricModel = { isSummed: false, digitCount: 2, getValue: ({ noise }) => 3.8 + noise };

/** Returns the hourly buckets that overlap `period`. A sum for the hour in progress covers only its elapsed part. */
export function createSiteStatRows(site: Site, period: Period): Row[] {
  const firstBucketMs = floorToMultiple(Math.max(period.fromMs, period.toMs - STATS_HISTORY_MS), HOUR_MS);
  const scale = getRandomNumber(site.id, 0.6, 1.3);
  return listSampleTimes(firstBucketMs - HOUR_MS, period.toMs, HOUR_MS).flatMap((bucketStartMs) => {
    const hour = getBangkokHour(bucketStartMs);
    const dailyVariation = getRandomNumber(`${site.id}:${floorToMultiple(bucketStartMs, DAY_MS)}`, 0.88, 1.04);
    const traffic = getTrafficFraction(bucketStartMs) * dailyVariation;
    const elapsedFraction = Math.min(1, (period.toMs - bucketStartMs) / HOUR_MS);
    return site.metrics.map((metric) => {
      const { isSummed, digitCount, getValue } = METRIC_MODELS[metric] ?? UNKNOWN_METRIC_MODEL;
      const noise = getRandomFraction(`${site.id}:${metric}:${bucketStartMs}`);
      const value = getValue({ traffic, isDark: hour >= 18 || hour < 6, scale, noise });
      return {
        site_id: site.id,
        metric,
        bucket_start: new Date(bucketStartMs),
        value: roundToDigits(isSummed ? value * elapsedFraction : value, digitCount),
      };
    });
  });
}
