import * as fc from 'fast-check';

import { createCamera } from '../../../../__integration__/support/cameraFixtures';
import { countCamerasByRoad, getPageRange } from '../cameraList';

it('the page holds the requested index, or the last item of a shorter list', () => {
  fc.assert(
    fc.property(fc.nat(60), fc.constantFrom(4, 9), fc.integer({ min: 1, max: 40 }), (index, pageSize, itemCount) => {
      const { startIndex, endIndex } = getPageRange(index, pageSize, itemCount);
      const expectedIndex = Math.min(index, itemCount - 1);

      expect(startIndex % pageSize).toBe(0);
      expect(startIndex).toBeLessThanOrEqual(expectedIndex);
      expect(endIndex).toBeGreaterThan(expectedIndex);
      expect(endIndex).toBeLessThanOrEqual(Math.min(startIndex + pageSize, itemCount));
    }),
    { seed: 1 },
  );
});

it('roads with offline cameras are listed first', () => {
  const cameras = [createCamera(1), createCamera(2), createCamera(3, { roadNo: 'อย.5042', online: false })];

  expect(countCamerasByRoad(cameras)).toEqual([
    { roadNo: 'อย.5042', cameraCount: 1, offlineCount: 1 },
    { roadNo: 'อย.4005', cameraCount: 2, offlineCount: 0 },
  ]);
});
