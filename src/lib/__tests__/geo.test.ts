import * as fc from 'fast-check';

import { getCompassDirection, getDistanceKm } from '../geo';

const BANGKOK = { lat: 13.7563, lng: 100.5018 };
const CHIANG_MAI = { lat: 18.7883, lng: 98.9853 };
const PROPERTY_OPTIONS = { seed: 20 };

const coordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('getDistanceKm', () => {
  it('measures Bangkok to Chiang Mai', () => {
    expect(getDistanceKm(BANGKOK, CHIANG_MAI)).toBeCloseTo(582.5, 0);
  });

  it('is the same in both directions', () => {
    fc.assert(
      fc.property(coordinates, coordinates, (first, second) => {
        expect(getDistanceKm(first, second)).toBeCloseTo(getDistanceKm(second, first), 6);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is never shortened by a detour', () => {
    fc.assert(
      fc.property(coordinates, coordinates, coordinates, (start, via, end) => {
        const detourKm = getDistanceKm(start, via) + getDistanceKm(via, end);
        expect(getDistanceKm(start, end)).toBeLessThanOrEqual(detourKm + 0.001);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getCompassDirection', () => {
  it.each([
    ['n', 0.1, 0],
    ['n', 0.1, -0.02],
    ['ne', 0.1, 0.1],
    ['e', 0, 0.1],
    ['se', -0.1, 0.1],
    ['s', -0.1, 0.02],
    ['s', -0.1, -0.02],
    ['sw', -0.1, -0.1],
    ['w', 0, -0.1],
    ['nw', 0.1, -0.1],
  ])('gives %s for an offset of %d° north and %d° east', (expected, northOffset, eastOffset) => {
    const target = { lat: BANGKOK.lat + northOffset, lng: BANGKOK.lng + eastOffset };

    expect(getCompassDirection(BANGKOK, target)).toBe(expected);
  });
});
