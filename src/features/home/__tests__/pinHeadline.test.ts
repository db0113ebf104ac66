import { createDisplayContext, getTimeToday } from '../../../../__integration__/support/displayContext';
import { createFloodPoint, createPoint } from '../../../../__integration__/support/fixtures';
import {
  createAirPoint,
  createSignalPoint,
  createSignPoint,
  createTrafficPoint,
} from '../../../../__integration__/support/layerFixtures';
import type { Point } from '../../../services/api/types';
import { buildPinHeadline } from '../pinHeadline';

const context = createDisplayContext();
const readAt = getTimeToday('17:55');
const staleReadAt = getTimeToday('14:00');
const impassablePoint = createFloodPoint({}, { readAt });
const normalPoint = createFloodPoint({ id: 'normal' }, { level: 'normal', passable: true, readAt });
const heavyPoint = createTrafficPoint({}, { hourStart: getTimeToday('17:00') });

function buildHeadline(...points: Point[]) {
  return buildPinHeadline(
    points.map((point) => ({ point, isAvailable: true })),
    context,
  );
}

it('names the worst pin, with the time of its reading, and opens it', () => {
  expect(buildHeadline(normalPoint, impassablePoint)).toEqual({
    title: 'อย.4005 is impassable',
    detail: 'Bang Ban bridge · Read at 17:55',
    target: { kind: 'point', pointId: impassablePoint.id },
  });
});

it.each([
  ['อย.4005 is flooded', createFloodPoint({}, { passable: true, readAt })],
  ['อย.4005 was impassable', createFloodPoint({}, { readAt: staleReadAt })],
  ['Flood watch on อย.4005', createFloodPoint({}, { level: 'watch', passable: null, readAt })],
  ['Heavy traffic on อย.4005', heavyPoint],
  ['Unhealthy air near อย.4005', createAirPoint({}, { band: 'unhealthy', measuredAt: readAt })],
  ['Sign not working on อย.4005', createSignPoint({ working: false, checkedAt: readAt })],
])('says "%s"', (expectedTitle, point) => {
  expect(buildHeadline(point)?.title).toBe(expectedTitle);
});

it('counts the other pins with a problem', () => {
  expect(buildHeadline(heavyPoint, impassablePoint, normalPoint)?.detail).toContain('1 more pin to check');
});

it('gives an all-clear with the time of the oldest reading', () => {
  const olderPoint = createSignPoint({ checkedAt: getTimeToday('16:30') });

  expect(buildHeadline(normalPoint, olderPoint)).toMatchObject({
    title: 'All normal at your pins',
    detail: 'Readings from 16:30 or later',
  });
});

it.each([
  ['is stale', createSignPoint({ checkedAt: staleReadAt })],
  ['has no reading', createPoint()],
])('gives no all-clear while a pin %s', (_case, point) => {
  expect(buildHeadline(normalPoint, point)?.title).toBe('No recent data for 1 pin');
});

it('neither repeats nor clears the last reading of a point that is no longer available', () => {
  const pins = [
    { point: normalPoint, isAvailable: true },
    { point: impassablePoint, isAvailable: false },
  ];

  expect(buildPinHeadline(pins, context)?.title).toBe('No recent data for 1 pin');
});

it('has nothing to say about inventory', () => {
  expect(buildHeadline(createSignalPoint())).toBeNull();
});
