import type { OrientationAdapter } from '../../../src/services/device/orientation';

interface OrientationDouble extends OrientationAdapter {
  isRotationAllowed(): boolean;
}

export function createOrientationDouble(): OrientationDouble {
  let isAllowed = false;
  return {
    allowRotation() {
      isAllowed = true;
      return () => {
        isAllowed = false;
      };
    },
    isRotationAllowed: () => isAllowed,
  };
}
