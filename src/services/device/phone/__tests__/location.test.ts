import { Accuracy } from 'expo-location';
import { Linking, Platform } from 'react-native';

import { LAST_KNOWN_MAX_AGE_MS, phoneLocation, POSITION_TIMEOUT_MS } from '../location';

// Only the native module is replaced; expo-location's JavaScript runs.
jest.mock('expo-location/build/ExpoLocation', () => ({ __esModule: true, default: {} }));
const nativeModule = jest.requireMock('expo-location/build/ExpoLocation').default;

function createNativeLocation({ ageMs = 0, accuracy = 10 } = {}) {
  return { coords: { latitude: 14.372, longitude: 100.487, accuracy }, timestamp: Date.now() - ageMs };
}

function neverResolve() {
  return new Promise(() => undefined);
}

async function getPositionAfter(delayMs: number) {
  const result = phoneLocation.getPosition();
  await jest.advanceTimersByTimeAsync(delayMs);
  return result;
}

beforeEach(() => {
  Object.assign(nativeModule, {
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted', canAskAgain: true })),
    hasServicesEnabledAsync: jest.fn(async () => true),
    getCurrentPositionAsync: jest.fn(async () => createNativeLocation()),
    getLastKnownPositionAsync: jest.fn(async () => null),
  });
});

describe('permission', () => {
  it.each([
    ['undetermined', { granted: false, status: 'undetermined', canAskAgain: true }],
    ['granted', { granted: true, status: 'granted', canAskAgain: true }],
    ['denied', { granted: false, status: 'denied', canAskAgain: true }],
    ['blocked', { granted: false, status: 'denied', canAskAgain: false }],
  ])('reads %s without a prompt', async (expected, response) => {
    nativeModule.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await phoneLocation.getPermission()).toBe(expected);
    expect(nativeModule.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns the answer to the prompt', async () => {
    expect(await phoneLocation.requestPermission()).toBe('granted');
  });
});

describe('getPosition', () => {
  it('returns the current position', async () => {
    expect(await phoneLocation.getPosition()).toEqual({
      status: 'located',
      position: { lat: 14.372, lng: 100.487, ageMs: 0, isApproximate: false },
    });
  });

  it('uses satellite positioning, without the dialog that asks for network location', async () => {
    await phoneLocation.getPosition();

    expect(nativeModule.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
  });

  it('marks a coarse position as approximate', async () => {
    nativeModule.getCurrentPositionAsync.mockResolvedValue(createNativeLocation({ accuracy: 2000 }));

    expect(await phoneLocation.getPosition()).toMatchObject({ position: { isApproximate: true } });
  });

  it('reports that location services are off', async () => {
    nativeModule.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await phoneLocation.getPosition()).toEqual({ status: 'servicesOff' });
  });

  it('falls back to a recent last-known position when the request hangs', async () => {
    nativeModule.getCurrentPositionAsync.mockImplementation(neverResolve);
    nativeModule.getLastKnownPositionAsync.mockImplementation(async () => createNativeLocation({ ageMs: 90_000 }));

    expect(await getPositionAfter(POSITION_TIMEOUT_MS)).toMatchObject({ position: { ageMs: 90_000 } });
    expect(nativeModule.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: LAST_KNOWN_MAX_AGE_MS });
  });

  it('falls back to the last-known position when the request fails', async () => {
    nativeModule.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));
    nativeModule.getLastKnownPositionAsync.mockResolvedValue(createNativeLocation());

    expect(await phoneLocation.getPosition()).toMatchObject({ status: 'located' });
  });

  it('gives up when the request hangs and no position is known', async () => {
    nativeModule.getCurrentPositionAsync.mockImplementation(neverResolve);

    expect(await getPositionAfter(POSITION_TIMEOUT_MS)).toEqual({ status: 'unavailable' });
  });

  it('gives up when both requests hang', async () => {
    nativeModule.getCurrentPositionAsync.mockImplementation(neverResolve);
    nativeModule.getLastKnownPositionAsync.mockImplementation(neverResolve);

    expect(await getPositionAfter(2 * POSITION_TIMEOUT_MS)).toEqual({ status: 'unavailable' });
  });
});

describe('openServiceSettings', () => {
  it('opens the location switch on Android and the app settings on iOS', async () => {
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await phoneLocation.openServiceSettings();

    expect({ intents: sendIntent.mock.calls, settingsCount: openSettings.mock.calls.length }).toEqual(
      Platform.select({
        android: { intents: [['android.settings.LOCATION_SOURCE_SETTINGS']], settingsCount: 0 },
        ios: { intents: [], settingsCount: 1 },
      }),
    );
  });
});
