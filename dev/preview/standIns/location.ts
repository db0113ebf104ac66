import type { LocationAdapter, LocationPermission, PositionResult } from '../../../src/services/device/location';

const POSITION_TIMEOUT_MS = 10_000;
const APPROXIMATE_ACCURACY_METERS = 1000;

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
};

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSIONS[state];
}

/** A prompt that was dismissed can be shown again. */
async function getRefusal(): Promise<LocationPermission> {
  return (await getPermission()) === 'undetermined' ? 'denied' : 'blocked';
}

/** A browser prompts only as a side effect of a position request. */
function requestPermission(): Promise<LocationPermission> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? getRefusal() : 'granted'),
      { timeout: POSITION_TIMEOUT_MS },
    );
  });
}

function getPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          position: {
            lat: coords.latitude,
            lng: coords.longitude,
            ageMs: 0,
            isApproximate: coords.accuracy >= APPROXIMATE_ACCURACY_METERS,
          },
        }),
      (error) => resolve({ status: error.code === error.TIMEOUT ? 'unavailable' : 'servicesOff' }),
      { timeout: POSITION_TIMEOUT_MS },
    );
  });
}

async function explainBrowserSettings(): Promise<void> {
  window.alert('A phone opens its settings here. In the preview, allow location in the site settings of the browser.');
}

export const browserLocation: LocationAdapter = {
  getPermission,
  requestPermission,
  getPosition,
  openPermissionSettings: explainBrowserSettings,
  openServiceSettings: explainBrowserSettings,
};
