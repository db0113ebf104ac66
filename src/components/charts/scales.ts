import { DAY_MS, HOUR_MS } from '../../lib/time';
import type { ChartSample, MeasuredSample, TimeUnit } from './types';

export type Interval = readonly [start: number, end: number];
export type Scale = (value: number) => number;

export const TIME_UNIT_MS: Record<TimeUnit, number> = { hour: HOUR_MS, day: DAY_MS };

const MAX_VALUE_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 2.5, 3, 4, 5];
const TIME_STEPS: Record<TimeUnit, readonly number[]> = {
  hour: [1, 2, 3, 4, 6, 8, 12],
  day: [1, 2, 3, 7, 10, 14],
};

/** Maps `domain` linearly onto `range`. A domain of zero length maps to the end of `range`. */
export function createLinearScale(domain: Interval, range: Interval): Scale {
  const domainLength = domain[1] - domain[0];
  if (domainLength === 0) return () => range[1];
  return (value) => range[0] + ((value - domain[0]) / domainLength) * (range[1] - range[0]);
}

/**
 * Returns evenly spaced round values that enclose zero and every one of `values`. The first and the
 * last are the ends of the axis. Each is a multiple of `minStep`, which must be a power of ten.
 */
export function listValueTicks(values: readonly number[], minStep: number): number[] {
  const min = Math.min(0, ...values);
  const max = Math.max(minStep, ...values);
  const exactStep = Math.max((max - min) / MAX_VALUE_INTERVAL_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const factors = STEP_FACTORS.filter((factor) => magnitude > minStep || Number.isInteger(factor));
  const step = magnitude * (factors.find((factor) => factor * magnitude >= exactStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, offset) => (firstIndex + offset) * step);
}

/** Returns at most `maxTickCount` evenly spaced times, counted back from the end of the interval. */
export function listTimeTicks([start, end]: Interval, unit: TimeUnit, maxTickCount: number): number[] {
  const unitMs = TIME_UNIT_MS[unit];
  // A daily sample already starts at midnight in Thailand, which is not a multiple of DAY_MS.
  const lastTick = unit === 'hour' ? Math.floor(end / unitMs) * unitMs : end;
  if (lastTick < start) return [end];

  const unitCount = Math.floor((lastTick - start) / unitMs);
  const minStep = Math.ceil((unitCount + 1) / maxTickCount);
  const step = TIME_STEPS[unit].find((candidate) => candidate >= minStep) ?? minStep;
  const tickCount = Math.floor(unitCount / step) + 1;
  return Array.from({ length: tickCount }, (_, index) => lastTick - (tickCount - 1 - index) * step * unitMs);
}

export function isMeasured(sample: ChartSample): sample is MeasuredSample {
  return sample.value !== null;
}

/** Splits samples into runs that a line may join: at each null, and at each longer silence. */
export function splitAtGaps(samples: readonly ChartSample[], maxGapMs: number): MeasuredSample[][] {
  const runs: MeasuredSample[][] = [];
  samples.forEach((sample, index) => {
    if (!isMeasured(sample)) return;
    const previous = samples[index - 1];
    if (previous && isMeasured(previous) && sample.time - previous.time <= maxGapMs) {
      runs.at(-1)?.push(sample);
    } else {
      runs.push([sample]);
    }
  });
  return runs;
}

export function findNearestSample(samples: readonly ChartSample[], time: number): ChartSample | undefined {
  return samples.reduce<ChartSample | undefined>(
    (nearest, sample) => (nearest && Math.abs(nearest.time - time) <= Math.abs(sample.time - time) ? nearest : sample),
    undefined,
  );
}
