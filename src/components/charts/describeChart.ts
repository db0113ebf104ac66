import type { DisplayContext } from '../../lib/displayContext';
import { formatDate, formatTimestamp } from '../../lib/time';
import { isMeasured } from './scales';
import type { ChartProps, TimeUnit } from './types';

export function formatSampleTime(time: number, unit: TimeUnit, { now, language }: DisplayContext): string {
  return unit === 'day' ? formatDate(time, now, language) : formatTimestamp(time, now, language);
}

/** Returns the text that a screen reader speaks in place of the chart. */
export function describeChart(
  { samples, label, formatValue, reference, timeUnit = 'hour' }: ChartProps,
  context: DisplayContext,
): string {
  const { t } = context;
  const measured = samples.filter(isMeasured);
  const first = measured[0];
  const latest = measured.at(-1);
  if (!first || !latest) return t('charts.noDataForPeriod');

  const toText = (time: number): string => formatSampleTime(time, timeUnit, context);
  const highest = measured.reduce((best, sample) => (sample.value > best.value ? sample : best));
  const lowest = measured.reduce((best, sample) => (sample.value < best.value ? sample : best));
  const missingCount = samples.length - measured.length;
  return [
    t('charts.summary.period', { label, start: toText(first.time), end: toText(latest.time) }),
    t('charts.summary.latest', { value: formatValue(latest.value) }),
    t('charts.summary.highest', { value: formatValue(highest.value), time: toText(highest.time) }),
    t('charts.summary.lowest', { value: formatValue(lowest.value), time: toText(lowest.time) }),
    reference && t('charts.summary.reference', { label: reference.label, value: formatValue(reference.value) }),
    missingCount > 0 && t('charts.summary.missing', { count: missingCount }),
  ]
    .filter(Boolean)
    .join(' ');
}
