import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { MINUTE_MS } from '../../../lib/time';
import type { DevicePosition, LocationAdapter, LocationPermission, PositionResult } from '../location';

export const POSITION_TIMEOUT_MS = 12_000;
const LAST_KNOWN_TIMEOUT_MS = 2_000;
export const LAST_KNOWN_MAX_AGE_MS = 5 * MINUTE_MS;
const APPROXIMATE_ACCURACY_METERS = 1000;

function mapPermission({ granted, status, canAskAgain }: Location.LocationPermissionResponse): LocationPermission {
  if (granted) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Resolves to null when `request` rejects or is still pending after `timeoutMs`. */
async function awaitWithTimeout<T>(request: Promise<T>, timeoutMs: number): Promise<T | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(resolve, timeoutMs, null);
  });
  try {
    return await Promise.race([request, timeout]);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

function mapPosition({ coords, timestamp }: Location.LocationObject): DevicePosition {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // Satellite time can disagree with the phone's clock, but no accepted position is older than the limit.
    ageMs: Math.min(Math.max(Date.now() - timestamp, 0), LAST_KNOWN_MAX_AGE_MS),
    isApproximate: (coords.accuracy ?? 0) >= APPROXIMATE_ACCURACY_METERS,
  };
}

function requestCurrentPosition(): Promise<Location.LocationObject | null> {
  // Lower accuracies use network positioning, which fails without a signal.
  const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
  return awaitWithTimeout(Location.getCurrentPositionAsync(options), POSITION_TIMEOUT_MS);
}

function requestLastKnownPosition(): Promise<Location.LocationObject | null> {
  return awaitWithTimeout(Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }), LAST_KNOWN_TIMEOUT_MS);
}

async function getPosition(): Promise<PositionResult> {
  const areServicesEnabled = await Location.hasServicesEnabledAsync().catch(() => true);
  if (!areServicesEnabled) return { status: 'servicesOff' };
  const location = (await requestCurrentPosition()) ?? (await requestLastKnownPosition());
  return location ? { status: 'located', position: mapPosition(location) } : { status: 'unavailable' };
}

export const phoneLocation: LocationAdapter = {
  getPermission: async () => mapPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => mapPermission(await Location.requestForegroundPermissionsAsync()),
  getPosition,
  openPermissionSettings: () => Linking.openSettings(),
  // iOS has no public link to the location services switch.
  openServiceSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
