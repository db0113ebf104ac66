import * as fc from 'fast-check';

import { createFloodPoint, createPoint, getTimeMinutesAgo } from '../../../../__integration__/support/fixtures';
import type { FloodLevel, Point } from '../../../services/api/types';
import { getFloodVerdict } from '../floodVerdict';

const PROPERTY_OPTIONS = { seed: 24, numRuns: 500 };
const FRESH_MINUTES = 10;
const STALE_MINUTES = 180;

interface Reading {
  level: FloodLevel;
  passable: boolean | null;
  ageMinutes: number;
}

function createReadPoint(
  id: string,
  { level = 'normal', passable = null, ageMinutes = FRESH_MINUTES }: Partial<Reading>,
) {
  return createFloodPoint({ id }, { level, passable, readAt: getTimeMinutesAgo(ageMinutes) });
}

function getVerdict(points: Point[], isComplete = true) {
  return getFloodVerdict(points, isComplete, Date.now());
}

const readingLists = fc.array(
  fc.option(
    fc.record<Reading>({
      level: fc.constantFrom('normal', 'normal', 'normal', 'watch', 'flooded'),
      passable: fc.constantFrom(true, null, null, false),
      ageMinutes: fc.constantFrom(FRESH_MINUTES, FRESH_MINUTES, STALE_MINUTES),
    }),
  ),
  { maxLength: 4 },
);

function createPoints(readings: (Reading | null)[]) {
  return readings.map((reading, index) => (reading ? createReadPoint(String(index), reading) : createPoint()));
}

describe('getFloodVerdict', () => {
  it('is an all-clear exactly when complete data has only fresh, normal, not impassable readings', () => {
    fc.assert(
      fc.property(readingLists, fc.boolean(), (readings, isComplete) => {
        const areAllNormal = readings.every(
          (reading) =>
            reading?.level === 'normal' && reading.passable !== false && reading.ageMinutes === FRESH_MINUTES,
        );
        const isAllClear = getVerdict(createPoints(readings), isComplete).kind === 'normal';
        expect(isAllClear).toBe(isComplete && readings.length > 0 && areAllNormal);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reports a flood however old its reading and however incomplete the data', () => {
    fc.assert(
      fc.property(readingLists, fc.boolean(), (readings, isComplete) => {
        fc.pre(readings.some((reading) => reading?.level === 'flooded' || reading?.passable === false));
        const verdict = getVerdict(createPoints(readings), isComplete);
        return verdict.kind === 'hazard' && verdict.hazard !== 'watch';
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('leads with an impassable point, whatever its level', () => {
    const points = [createReadPoint('flooded', { level: 'flooded' }), createReadPoint('closed', { passable: false })];

    expect(getVerdict(points)).toMatchObject({ hazard: 'impassable', point: { id: 'closed' } });
  });

  it('ranks a stale flood above a fresh watch', () => {
    const points = [
      createReadPoint('watch', { level: 'watch' }),
      createReadPoint('silent', { level: 'flooded', ageMinutes: STALE_MINUTES }),
    ];

    expect(getVerdict(points)).toMatchObject({ hazard: 'staleFlooded', point: { id: 'silent' } });
  });

  it('names the first of several equally bad points', () => {
    const points = [createReadPoint('first', { level: 'flooded' }), createReadPoint('second', { level: 'flooded' })];

    expect(getVerdict(points)).toMatchObject({ point: { id: 'first' }, counts: { flooded: 2 } });
  });

  it('ignores other layers', () => {
    expect(getVerdict([createPoint({ layer: 'traffic', status: 'critical' })])).toEqual({ kind: 'noFloodPoints' });
  });

  it('dates an all-clear by its oldest reading', () => {
    const oldest = createReadPoint('oldest', { ageMinutes: 90 });

    expect(getVerdict([createReadPoint('newest', {}), oldest])).toMatchObject({
      oldestReadAt: Date.parse(oldest.updatedAt ?? ''),
    });
  });
});
