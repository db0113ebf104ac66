import type { DeviceAdapters } from '..';
import { phoneAppearance } from './appearance';
import { phoneConnectivity } from './connectivity';
import { phoneFetch } from './fetch';
import { phoneHaptics } from './haptics';
import { phoneKeepAwake } from './keepAwake';
import { phoneLocation } from './location';
import { PhoneMapView } from './map';
import { phoneOrientation } from './orientation';
import { phoneSecureStorage } from './secureStorage';
import { phoneShare } from './share';
import { phoneStorage } from './storage';
import { PhoneWebView } from './webView';

export const phoneAdapters: DeviceAdapters = {
  fetch: phoneFetch,
  storage: phoneStorage,
  secureStorage: phoneSecureStorage,
  connectivity: phoneConnectivity,
  appearance: phoneAppearance,
  haptics: phoneHaptics,
  share: phoneShare,
  location: phoneLocation,
  MapView: PhoneMapView,
  WebView: PhoneWebView,
  orientation: phoneOrientation,
  keepAwake: phoneKeepAwake,
};
