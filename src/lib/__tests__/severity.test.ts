import { FIXED_NOW, getTimeToday } from '../../../__integration__/support/displayContext';
import { createFloodPoint, createPoint } from '../../../__integration__/support/fixtures';
import { createSignalPoint, createSignPoint, createTrafficPoint } from '../../../__integration__/support/layerFixtures';
import { getPointSeverity, sortWorstFirst } from '../severity';
import { isPointStale, isReadingStale, STALE_AFTER_MS } from '../staleness';

const CURRENT_TIME = getTimeToday('17:55');
const STALE_TIME = getTimeToday('15:00');

describe('staleness', () => {
  it('keeps a reading current for exactly 2 hours', () => {
    expect(isReadingStale(FIXED_NOW - STALE_AFTER_MS, FIXED_NOW)).toBe(false);
  });

  it('marks an older reading stale', () => {
    expect(isReadingStale(FIXED_NOW - STALE_AFTER_MS - 1, FIXED_NOW)).toBe(true);
  });

  it('never marks inventory stale', () => {
    expect(isPointStale(createSignalPoint(), FIXED_NOW)).toBe(false);
  });
});

describe('getPointSeverity', () => {
  it('keeps a stale flood above other stale points', () => {
    expect(getPointSeverity(createFloodPoint({}, { readAt: STALE_TIME }), FIXED_NOW)).toBe('staleFlood');
  });

  it('treats stale heavy traffic as unknown', () => {
    expect(getPointSeverity(createTrafficPoint({}, { hourStart: STALE_TIME }), FIXED_NOW)).toBe('unknown');
  });
});

describe('sortWorstFirst', () => {
  const sortIds = (points: Parameters<typeof sortWorstFirst>[0]) =>
    sortWorstFirst(points, FIXED_NOW).map(({ id }) => id);

  it('orders critical, stale flood, fault, warning, unknown, ok', () => {
    const points = [
      createFloodPoint({ id: 'ok' }, { level: 'normal', passable: true, readAt: CURRENT_TIME }),
      createPoint({ id: 'unknown' }),
      createFloodPoint({ id: 'warning' }, { level: 'watch', passable: true, readAt: CURRENT_TIME }),
      { ...createSignPoint({ working: false, checkedAt: CURRENT_TIME }), id: 'fault' },
      createFloodPoint({ id: 'staleFlood' }, { readAt: STALE_TIME }),
      createFloodPoint({ id: 'critical' }, { readAt: CURRENT_TIME }),
    ];

    expect(sortIds(points)).toEqual(['critical', 'staleFlood', 'fault', 'warning', 'unknown', 'ok']);
  });

  it('orders critical points impassable, flooded, then the rest', () => {
    const points = [
      createTrafficPoint({ id: 'heavy' }, { hourStart: getTimeToday('17:00') }),
      createFloodPoint({ id: 'flooded' }, { passable: true, readAt: CURRENT_TIME }),
      createFloodPoint({ id: 'impassable' }, { level: 'watch', readAt: CURRENT_TIME }),
    ];

    expect(sortIds(points)).toEqual(['impassable', 'flooded', 'heavy']);
  });
});
