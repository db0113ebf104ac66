import type { OrientationAdapter } from '../../../src/services/device/orientation';

/** A browser window has no orientation lock. Resize it to see the landscape layout. */
export const browserOrientation: OrientationAdapter = {
  allowRotation: () => () => undefined,
};
