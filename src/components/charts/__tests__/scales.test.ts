import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../lib/time';
import { createLinearScale, findNearestSample, listTimeTicks, listValueTicks, splitAtGaps } from '../scales';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

describe('createLinearScale', () => {
  it('maps onto an inverted range', () => {
    expect(createLinearScale([0, 100], [200, 0])(25)).toBe(150);
  });

  it('maps a domain of zero length to the end of the range', () => {
    expect(createLinearScale([5, 5], [0, 300])(5)).toBe(300);
  });
});

describe('listValueTicks', () => {
  it.each([
    { values: [38], expected: [0, 10, 20, 30, 40] },
    { values: [100], expected: [0, 25, 50, 75, 100] },
    { values: [40, 1050], expected: [0, 300, 600, 900, 1200] },
    { values: [9], expected: [0, 3, 6, 9] },
    { values: [-12, 30], expected: [-20, 0, 20, 40] },
    { values: [0], expected: [0, 1] },
  ])('is $expected for $values', ({ values, expected }) => {
    expect(listValueTicks(values, 1)).toEqual(expected);
  });

  it('encloses any whole values in two to six whole ticks', () => {
    fc.assert(
      fc.property(fc.array(fc.integer()), (values) => {
        const ticks = listValueTicks(values, 1);
        const isEnclosed = (value: number) => value >= ticks[0]! && value <= ticks.at(-1)!;
        return ticks.length >= 2 && ticks.length <= 6 && ticks.every(Number.isInteger) && values.every(isEnclosed);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('listTimeTicks', () => {
  it('puts ticks on whole hours when the last sample is not on one', () => {
    const ticks = listTimeTicks([25 * MINUTE_MS, 24 * HOUR_MS + 25 * MINUTE_MS], 'hour', 4);
    expect(ticks.map((tick) => tick / HOUR_MS)).toEqual([6, 12, 18, 24]);
  });

  it('counts days back from the last bucket', () => {
    const start = Date.parse('2026-01-01T00:00:00+07:00');
    const ticks = listTimeTicks([start, start + 29 * DAY_MS], 'day', 5);
    expect(ticks.map((tick) => (tick - start) / DAY_MS)).toEqual([1, 8, 15, 22, 29]);
  });

  it('stays inside the interval and within maxTickCount', () => {
    const minutes = fc.integer({ min: 0, max: 100_000 });
    fc.assert(
      fc.property(minutes, minutes, fc.integer({ min: 2, max: 8 }), (offset, length, maxTickCount) => {
        const [start, end] = [offset * MINUTE_MS, (offset + length) * MINUTE_MS];
        const ticks = listTimeTicks([start, end], 'hour', maxTickCount);
        return ticks.length <= maxTickCount && ticks.every((tick) => tick >= start && tick <= end);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('splitAtGaps', () => {
  it('splits at a missing value, but not at zero', () => {
    const samples = [3, 0, null, 5].map((value, time) => ({ time, value }));
    expect(splitAtGaps(samples, 10).map((run) => run.map(({ value }) => value))).toEqual([[3, 0], [5]]);
  });

  it('splits at a silence longer than maxGapMs', () => {
    const samples = [0, 10, 21].map((time) => ({ time, value: 1 }));
    expect(splitAtGaps(samples, 10).map((run) => run.map(({ time }) => time))).toEqual([[0, 10], [21]]);
  });
});

describe('findNearestSample', () => {
  it('selects by time among irregular samples', () => {
    const samples = [0, 2, 50].map((time) => ({ time, value: 1 }));
    expect(findNearestSample(samples, 20)?.time).toBe(2);
  });
});
