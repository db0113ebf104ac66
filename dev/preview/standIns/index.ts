import { showToast } from '../../../src/components/ui';
import type { DeviceAdapters } from '../../../src/services/device';
import { browserConnectivity } from './connectivity';
import { browserKeepAwake } from './keepAwake';
import { browserLocation } from './location';
import { PreviewMapView } from './map';
import { browserOrientation } from './orientation';
import { browserSecureStorage, browserStorage } from './storage';
import { PreviewWebView } from './webView';

export const browserAdapters: DeviceAdapters = {
  // The app revalidates with its own ETags; the browser's cache would hide a failed network from it.
  fetch: (request) => fetch(request, { cache: 'no-store' }),
  storage: browserStorage,
  secureStorage: browserSecureStorage,
  connectivity: browserConnectivity,
  appearance: { setColorScheme: () => undefined, setBackgroundColor: () => undefined },
  haptics: { playLightImpact: () => undefined },
  // Shows the text that the phone would pass to the share sheet.
  share: { shareText: async (text) => showToast({ message: text }) },
  location: browserLocation,
  MapView: PreviewMapView,
  WebView: PreviewWebView,
  orientation: browserOrientation,
  keepAwake: browserKeepAwake,
};
