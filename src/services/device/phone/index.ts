import { fetch } from 'expo/fetch';
import type { DeviceAdapters } from '..';
import { phoneConnectivity } from './connectivity';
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
  // expo/fetch streams response bodies, which the staff event stream needs.
  fetch: (request) => fetch(request, { credentials: 'omit' }),
  storage: phoneStorage,
  secureStorage: phoneSecureStorage,
  connectivity: phoneConnectivity,
  haptics: phoneHaptics,
  share: phoneShare,
  location: phoneLocation,
  MapView: PhoneMapView,
  WebView: PhoneWebView,
  orientation: phoneOrientation,
  keepAwake: phoneKeepAwake,
};
