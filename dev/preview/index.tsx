import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/app/App';
import { readAppConfig } from '../../src/app/readAppConfig';
import { applyBrowserFontScale } from './fontScale';
import { PreviewFrame } from './PreviewFrame';
import { browserAdapters } from './standIns';

declare global {
  interface Window {
    /** Overrides EXPO_PUBLIC_API_URL, so that one export of the preview can run against any server. */
    KILOPOST_API_URL?: string;
  }
}

applyBrowserFontScale();
// As on the phone, where it is the default, this takes inactive tabs out of the focus order.
enableScreens();

const config = readAppConfig(window.KILOPOST_API_URL);

registerRootComponent(() => (
  <PreviewFrame>
    <App config={config} device={browserAdapters} />
  </PreviewFrame>
));
