import { registerRootComponent } from 'expo';
import { App } from '../../src/app/App';
import { readAppConfig } from '../../src/app/readAppConfig';
import { PreviewFrame } from './PreviewFrame';
import { browserAdapters } from './standIns';

declare global {
  interface Window {
    /** Overrides EXPO_PUBLIC_API_URL, so that one export of the preview can run against any server. */
    KILOPOST_API_URL?: string;
  }
}

const config = readAppConfig(window.KILOPOST_API_URL);

registerRootComponent(() => (
  <PreviewFrame>
    <App config={config} device={browserAdapters} />
  </PreviewFrame>
));
