import type { KeepAwakeAdapter } from '../../../src/services/device/keepAwake';

export const browserKeepAwake: KeepAwakeAdapter = {
  acquireLock() {
    // The Screen Wake Lock API is absent on insecure origins, and rejects while the tab is hidden.
    const sentinel = 'wakeLock' in navigator ? navigator.wakeLock.request().catch(() => null) : null;
    return () => void sentinel?.then((lock) => lock?.release());
  },
};
