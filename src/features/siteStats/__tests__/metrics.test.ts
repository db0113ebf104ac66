import { createI18n } from '../../../i18n';
import { HOUR_MS } from '../../../lib/time';
import type { MetricSeries } from '../../../services/api/types';
import { aggregateBuckets, formatMetricValue, listChartSamples, sortMetrics } from '../metrics';

function createSeries(values: (number | null)[], overrides: Partial<MetricSeries> = {}): MetricSeries {
  const buckets = values.map((value, index) => ({ bucketStart: new Date(index * HOUR_MS).toISOString(), value }));
  return { metric: 'vehicleCount', unit: 'vehicles', aggregation: 'sum', buckets, ...overrides };
}

describe('aggregateBuckets', () => {
  it('adds the buckets of a summed metric', () => {
    expect(aggregateBuckets(createSeries([10, null, 20]))).toBe(30);
  });

  it('counts zero, but not a missing bucket, in an average', () => {
    expect(aggregateBuckets(createSeries([90, null, 0], { aggregation: 'average' }))).toBe(45);
  });

  it('is null without any value', () => {
    expect(aggregateBuckets(createSeries([null, null]))).toBeNull();
  });
});

describe('listChartSamples', () => {
  it('leaves out only the empty bucket in progress', () => {
    expect(listChartSamples(createSeries([1, null, null])).map(({ value }) => value)).toEqual([1, null]);
  });
});

describe('sortMetrics', () => {
  it('leads with the metrics of the system type and keeps the others', () => {
    const metrics = ['axleSpacingM', 'vehicleCount', 'overloadCount'].map((metric) => createSeries([], { metric }));
    expect(sortMetrics(metrics, 'wim').map(({ metric }) => metric)).toEqual([
      'overloadCount',
      'vehicleCount',
      'axleSpacingM',
    ]);
  });
});

describe('formatMetricValue', () => {
  it.each([
    { value: 1, unit: 'incidents', language: 'en', expected: '1 incident' },
    { value: 12_345, unit: 'vehicles', language: 'th', expected: '12,345 คัน' },
    { value: 99.44, unit: 'percent', language: 'en', expected: '99.4%' },
    { value: 3.256, unit: null, language: 'en', expected: '3.26' },
  ] as const)('writes $expected', ({ value, unit, language, expected }) => {
    expect(formatMetricValue(value, unit, createI18n(language).t)).toBe(expected);
  });
});
