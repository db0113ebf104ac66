import type { TFunction } from 'i18next';

import type { ChartSample } from '../../components/charts';
import { formatNumber } from '../../lib/format';
import { toEpochMs } from '../../lib/time';
import type { MetricSeries, MetricUnit, SystemType } from '../../services/api/types';

const KNOWN_METRICS = [
  'vehicleCount',
  'incidentCount',
  'crossingCount',
  'overloadCount',
  'energyKwh',
  'speedKmh',
  'cycleSeconds',
  'availabilityPercent',
  'lampsOnPercent',
  'grossWeightTonnes',
] as const;

type KnownMetric = (typeof KNOWN_METRICS)[number];

/** The metrics that matter most for each system type, in the order of their charts. */
export const LEADING_METRICS: Record<SystemType, readonly KnownMetric[]> = {
  cctv: ['availabilityPercent'],
  incident: ['incidentCount', 'speedKmh'],
  counting: ['vehicleCount', 'speedKmh'],
  signal: ['cycleSeconds', 'vehicleCount'],
  crosswalk: ['crossingCount'],
  lighting: ['energyKwh', 'lampsOnPercent'],
  vms: ['availabilityPercent', 'energyKwh'],
  wim: ['overloadCount', 'grossWeightTonnes', 'vehicleCount'],
  tunnelBridge: ['energyKwh', 'lampsOnPercent'],
};

const FRACTION_DIGITS: Record<MetricUnit, number> = {
  vehicles: 0,
  incidents: 0,
  crossings: 0,
  kwh: 1,
  kmh: 0,
  seconds: 0,
  percent: 1,
  tonnes: 1,
};
const UNITLESS_FRACTION_DIGITS = 2;

/** Writes "axleSpacingM" or "axle_spacing_m" as "Axle spacing m". */
function formatIdentifier(identifier: string): string {
  const words = identifier
    .replace(/([a-z])([A-Z])(?![A-Z])/g, (_match, last: string, first: string) => `${last} ${first.toLowerCase()}`)
    .replace(/_/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getMetricName(metric: string, t: TFunction): string {
  const knownMetric = KNOWN_METRICS.find((candidate) => candidate === metric);
  return knownMetric ? t(`staff.stats.metric.${knownMetric}`) : formatIdentifier(metric);
}

export function formatMetricValue(value: number, unit: MetricUnit | null, t: TFunction): string {
  if (unit === null) return formatNumber(value, UNITLESS_FRACTION_DIGITS);
  return t(`staff.stats.unit.${unit}`, { count: value, value: formatNumber(value, FRACTION_DIGITS[unit]) });
}

export function sortMetrics(metrics: readonly MetricSeries[], systemType: SystemType): MetricSeries[] {
  const leadingMetrics: readonly string[] = LEADING_METRICS[systemType];
  return [
    ...leadingMetrics.flatMap((metric) => metrics.filter((series) => series.metric === metric)),
    ...metrics.filter((series) => !leadingMetrics.includes(series.metric)),
  ];
}

/** Leaves out an empty last bucket: it is still in progress, so its value is not missing. */
export function listChartSamples({ buckets }: MetricSeries): ChartSample[] {
  return buckets
    .filter((bucket, index) => bucket.value !== null || index < buckets.length - 1)
    .map(({ bucketStart, value }) => ({ time: toEpochMs(bucketStart), value }));
}

/** Returns the sum or the mean of the buckets that have a value, or null when none has. */
export function aggregateBuckets({ buckets, aggregation }: MetricSeries): number | null {
  const values = buckets.flatMap(({ value }) => value ?? []);
  if (values.length === 0) return null;
  const sum = values.reduce((total, value) => total + value, 0);
  return aggregation === 'sum' ? sum : sum / values.length;
}
