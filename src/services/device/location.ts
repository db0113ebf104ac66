import type { Coordinates } from '../../lib/geo';

/** `denied` can be asked again; `blocked` can be changed only in the system settings. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface DevicePosition extends Coordinates {
  /** Age on delivery. It is relative, so a wrong phone clock does not affect it. */
  ageMs: number;
  /** True when the position may be wrong by a kilometre or more. */
  isApproximate: boolean;
}

export type PositionResult =
  { status: 'located'; position: DevicePosition } | { status: 'servicesOff' } | { status: 'unavailable' };

/** Foreground location, one position at a time. Callers must not store, send or map the position. */
export interface LocationAdapter {
  /** Reads the permission without a prompt. */
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt. */
  requestPermission(): Promise<LocationPermission>;
  /** Resolves within a bounded time and never rejects. Requires the permission. */
  getPosition(): Promise<PositionResult>;
  /** Opens the system settings of this app's permissions. */
  openPermissionSettings(): Promise<void>;
  /** Opens the system settings nearest to the location services switch. */
  openServiceSettings(): Promise<void>;
}
