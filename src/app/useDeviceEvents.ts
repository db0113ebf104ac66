import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useServices } from '../hooks/useServices';

const CLOCK_TICK_MS = 30_000;

/** Feeds connectivity and app state to the query client, and advances the clock in the foreground. */
export function useDeviceEvents(): void {
  const { device, clockStore } = useServices();
  const isAppActive = useIsAppActive();

  useEffect(() => device.connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [device]);

  useEffect(() => {
    // iOS reports 'inactive' under a system prompt, while the screen is still visible.
    const subscription = AppState.addEventListener('change', (state) => {
      if ((state !== 'background') !== focusManager.isFocused()) focusManager.setFocused(state !== 'background');
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isAppActive) return;
    const { advanceClock } = clockStore.getState();
    advanceClock();
    const timer = setInterval(advanceClock, CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, [isAppActive, clockStore]);
}
