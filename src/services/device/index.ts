import type { AppearanceAdapter } from './appearance';
import type { ConnectivityAdapter } from './connectivity';
import type { HapticsAdapter } from './haptics';
import type { KeepAwakeAdapter } from './keepAwake';
import type { LocationAdapter } from './location';
import type { MapViewComponent } from './map';
import type { OrientationAdapter } from './orientation';
import type { SecureStorageAdapter } from './secureStorage';
import type { ShareAdapter } from './share';
import type { StorageAdapter } from './storage';
import type { WebViewComponent } from './webView';

export type FetchFunction = (request: Request) => Promise<Response>;

/** Everything that the app needs from the device. The entry point passes it to <App>. */
export interface DeviceAdapters {
  fetch: FetchFunction;
  storage: StorageAdapter;
  secureStorage: SecureStorageAdapter;
  connectivity: ConnectivityAdapter;
  appearance: AppearanceAdapter;
  haptics: HapticsAdapter;
  share: ShareAdapter;
  location: LocationAdapter;
  MapView: MapViewComponent;
  WebView: WebViewComponent;
  orientation: OrientationAdapter;
  keepAwake: KeepAwakeAdapter;
}
