import { createConnectivityDouble } from './connectivity';
import { createKeepAwakeDouble } from './keepAwake';
import { createLocationDouble } from './location';
import { createMapDouble } from './map';
import { createOrientationDouble } from './orientation';
import { createSecureStorageDouble, createStorageDouble } from './storage';
import { createWebViewDouble } from './webView';

/** Every device adapter but fetch. `map` and `webView` control the two components. */
export function createDeviceDouble() {
  const map = createMapDouble();
  const webView = createWebViewDouble();
  return {
    storage: createStorageDouble(),
    secureStorage: createSecureStorageDouble(),
    connectivity: createConnectivityDouble(),
    appearance: { setColorScheme: jest.fn(), setBackgroundColor: jest.fn() },
    haptics: { playLightImpact: jest.fn() },
    share: { shareText: jest.fn(async (_text: string) => undefined) },
    location: createLocationDouble(),
    orientation: createOrientationDouble(),
    keepAwake: createKeepAwakeDouble(),
    map,
    MapView: map.MapView,
    webView,
    WebView: webView.WebView,
  };
}

export type DeviceDouble = ReturnType<typeof createDeviceDouble>;
