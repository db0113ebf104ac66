// These functions run in the page, so they refer to nothing outside their own bodies.

declare global {
  interface Window {
    expireSuspendedTimers(maxDelayMs: number): void;
    dispatchMediaQueryEvents(): void;
  }
}

/**
 * Suspends every timer of `minDelayMs` or more until `expireSuspendedTimers` runs it. A toast or a pending request then
 * lasts for any number of screenshots. Playwright's clock would also stop layout and axe, which use short timers.
 */
export function suspendLongTimers(minDelayMs: number): void {
  const { setTimeout: startTimer, clearTimeout: cancelTimer } = window as Window;
  const timers = new Map<number | undefined, { callback: () => void; delayMs: number }>();
  Object.assign(window, {
    setTimeout(callback: () => void, delayMs = 0, ...callbackArguments: unknown[]) {
      if (delayMs < minDelayMs) return startTimer(callback, delayMs, ...callbackArguments);
      const timerId = startTimer(() => {});
      timers.set(timerId, { callback, delayMs });
      return timerId;
    },
    clearTimeout(timerId?: number) {
      timers.delete(timerId);
      cancelTimer(timerId);
    },
    expireSuspendedTimers(maxDelayMs: number) {
      for (const [timerId, { callback, delayMs }] of [...timers]) {
        if (delayMs <= maxDelayMs && timers.delete(timerId)) callback();
      }
    },
  });
}

/** Unlike Playwright's offline mode, this leaves the preview's own files loadable, as they are on a phone. */
export function reportOffline(): void {
  Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
  window.dispatchEvent(new Event('offline'));
}

export function removeCachedResponses(): void {
  if (window !== window.top) return;
  for (const key of Object.keys(localStorage)) {
    if (/^(response|floods)\./.test(key)) localStorage.removeItem(key);
  }
}

export type PositionError = 'PERMISSION_DENIED' | 'POSITION_UNAVAILABLE' | 'TIMEOUT';

/** With null, position requests never settle. */
export function failPositionRequests(errorName: PositionError | null): void {
  const { PERMISSION_DENIED, POSITION_UNAVAILABLE, TIMEOUT } = GeolocationPositionError;
  const codes = { PERMISSION_DENIED, POSITION_UNAVAILABLE, TIMEOUT };
  navigator.geolocation.getCurrentPosition = (_onSuccess, onError) => {
    if (errorName) onError?.({ ...codes, code: codes[errorName], message: errorName });
  };
}

/** Chromium drops a media query's change event when a render reads `matches` first, so `dispatchMediaQueryEvents` repeats it. */
export function recordMediaQueries(): void {
  const { matchMedia } = window;
  const lists: MediaQueryList[] = [];
  window.matchMedia = (query) => {
    const list = matchMedia(query);
    lists.push(list);
    return list;
  };
  window.dispatchMediaQueryEvents = () => {
    for (const list of [...lists]) list.dispatchEvent(new MediaQueryListEvent('change', { matches: list.matches }));
  };
}

export function blockAutoplay(): void {
  HTMLMediaElement.prototype.play = () => Promise.reject(new DOMException('Autoplay is blocked', 'NotAllowedError'));
}
