import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { OrientationAdapter } from '../orientation';

function applyLock(lock: OrientationLock): void {
  // Tablets in split view reject orientation locks, and the screen works without one.
  lockAsync(lock).catch(() => undefined);
}

export const phoneOrientation: OrientationAdapter = {
  allowRotation() {
    applyLock(OrientationLock.DEFAULT);
    return () => applyLock(OrientationLock.PORTRAIT_UP);
  },
};
