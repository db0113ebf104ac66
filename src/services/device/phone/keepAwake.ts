import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeAdapter } from '../keepAwake';

const LOCK_TAG = 'kilopost';

// Both calls reject on Android when the activity has been destroyed, which also releases the lock.
export const phoneKeepAwake: KeepAwakeAdapter = {
  acquireLock() {
    activateKeepAwakeAsync(LOCK_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(LOCK_TAG).catch(() => undefined);
  },
};
