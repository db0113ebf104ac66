import type { KeepAwakeAdapter } from '../../../src/services/device/keepAwake';

interface KeepAwakeDouble extends KeepAwakeAdapter {
  isLockHeld(): boolean;
}

export function createKeepAwakeDouble(): KeepAwakeDouble {
  let isHeld = false;
  return {
    acquireLock() {
      isHeld = true;
      return () => {
        isHeld = false;
      };
    },
    isLockHeld: () => isHeld,
  };
}
