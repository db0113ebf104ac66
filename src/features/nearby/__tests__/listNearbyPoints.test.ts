import * as fc from 'fast-check';

import { createPoint } from '../../../../__integration__/support/fixtures';
import { getDistanceKm } from '../../../lib/geo';
import { listNearbyPoints } from '../listNearbyPoints';

const POSITION = { lat: 14.372, lng: 100.487 };
const PROPERTY_OPTIONS = { seed: 25 };

const offset = fc.integer({ min: -2500, max: 2500 }).map((step) => step / 10_000);
const pointLists = fc
  .array(fc.tuple(offset, offset), { maxLength: 100, size: 'max' })
  .map((offsets) =>
    offsets.map(([north, east], index) =>
      createPoint({ id: String(index), lat: POSITION.lat + north, lng: POSITION.lng + east }),
    ),
  );

describe('listNearbyPoints', () => {
  it('returns exactly the points within 20 km', () => {
    fc.assert(
      fc.property(pointLists, (points) => {
        const expectedIds = points.filter((point) => getDistanceKm(POSITION, point) <= 20).map(({ id }) => id);
        const actualIds = listNearbyPoints(points, POSITION).map(({ id }) => id);
        expect(actualIds.sort()).toEqual(expectedIds.sort());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns the nearest first', () => {
    fc.assert(
      fc.property(pointLists, (points) => {
        const distances = listNearbyPoints(points, POSITION).map((point) => getDistanceKm(POSITION, point));
        expect(distances).toEqual([...distances].sort((first, second) => first - second));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
