import * as fc from 'fast-check';

import { isInRegion } from '../../../__integration__/support/isInRegion';
import { fitRegion, THAILAND_REGION } from '../region';

const thaiCoordinates = fc.record({
  lat: fc.double({ min: 5.6, max: 20.5, noNaN: true }),
  lng: fc.double({ min: 97.3, max: 105.7, noNaN: true }),
});

describe('fitRegion', () => {
  it('contains every position', () => {
    fc.assert(
      fc.property(fc.array(thaiCoordinates, { minLength: 1 }), (positions) => {
        const region = fitRegion(positions);
        expect(positions.filter((position) => !isInRegion(position, region))).toEqual([]);
      }),
      { seed: 21 },
    );
  });

  it('gives a single position the minimum span', () => {
    expect(fitRegion([{ lat: 14, lng: 100 }], 0.05)).toEqual({
      latitude: 14,
      longitude: 100,
      latitudeDelta: 0.05,
      longitudeDelta: 0.05,
    });
  });

  it('shows Thailand when there is no position', () => {
    expect(fitRegion([])).toEqual(THAILAND_REGION);
  });
});
