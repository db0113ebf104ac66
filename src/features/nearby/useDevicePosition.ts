import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';
import type { DevicePosition, LocationPermission } from '../../services/device/location';

export type UnlocatedStatus = 'locating' | Exclude<LocationPermission, 'granted'> | 'servicesOff' | 'unavailable';

type PositionState = { status: UnlocatedStatus } | { status: 'located'; position: DevicePosition; locatedAt: number };

interface DevicePositionResult {
  state: PositionState;
  /** Takes a new position, without a prompt. */
  updatePosition: () => Promise<void>;
  /** Shows the system prompt, then takes a position. */
  requestPermission: () => Promise<void>;
}

/**
 * Takes one position when the screen gains focus and when the app returns to the foreground. It never watches the
 * position and never prompts by itself. The position exists only in this hook's state.
 */
export function useDevicePosition(isEnabled = true): DevicePositionResult {
  const { device, clockStore } = useServices();
  const [state, setState] = useState<PositionState>({ status: 'locating' });
  const pendingUpdate = useRef<Promise<void> | null>(null);

  const startUpdate = useCallback(
    (readPermission: () => Promise<LocationPermission>) => {
      async function locate(): Promise<PositionState> {
        const permission = await readPermission();
        if (permission !== 'granted') return { status: permission };
        setState((current) => (current.status === 'located' ? current : { status: 'locating' }));
        const result = await device.location.getPosition();
        if (result.status !== 'located') return result;
        clockStore.getState().advanceClock();
        return { ...result, locatedAt: clockStore.getState().now - result.position.ageMs };
      }
      // The system prompt deactivates the app, so its return to the foreground must join the update in progress.
      pendingUpdate.current ??= locate()
        .then(setState, () => setState({ status: 'unavailable' }))
        .finally(() => {
          pendingUpdate.current = null;
        });
      return pendingUpdate.current;
    },
    [device, clockStore],
  );
  const updatePosition = useCallback(() => startUpdate(device.location.getPermission), [startUpdate, device]);

  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isEnabled && isFocused && isAppActive) void updatePosition();
  }, [isEnabled, isFocused, isAppActive, updatePosition]);

  return { state, updatePosition, requestPermission: () => startUpdate(device.location.requestPermission) };
}
