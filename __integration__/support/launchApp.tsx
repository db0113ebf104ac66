import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { App } from '../../src/app/App';
import { loadServices } from '../../src/app/loadServices';
import type { Language } from '../../src/i18n';
import type { Point, StaffUser } from '../../src/services/api/types';
import { createDeviceDouble, type DeviceDouble } from './doubles';
import { createProvinceOverview, createSession } from './fixtures';
import { API_URL, createServerDouble, neverRespond, refuseConnection, type Routes } from './serverDouble';

interface LaunchOptions {
  routes?: Routes;
  device?: DeviceDouble;
  language?: Language;
  hotline?: string;
  /** The deep link that opens the app. */
  url?: string | Promise<string>;
  /** A session from an earlier launch. */
  signedInAs?: StaffUser;
  /** Pins from an earlier launch. */
  pins?: Point[];
}

const DEFAULT_ROUTES: Routes = {
  '/overview': [createProvinceOverview()],
  '/points': [],
  '/alerts': [],
  '/staff/events': neverRespond,
  '/auth/logout': () => new Response(null, { status: 204 }),
};

/** Writes the device's storage through the app's own stores, as an earlier launch would have. */
async function prepareStorage(device: DeviceDouble, { language = 'en', signedInAs, pins = [] }: LaunchOptions) {
  const { fetch } = createServerDouble({ '/auth/login': createSession(signedInAs) });
  const queryClient = new QueryClient();
  const services = await loadServices({
    config: { apiUrl: API_URL, hotline: null, version: '' },
    device: { ...device, fetch },
    queryClient,
  });
  services.preferenceStore.getState().setPreferences({ language });
  if (signedInAs) await services.sessionStore.getState().signIn('username', 'password');
  for (const point of pins) await services.pinStore.getState().addPin(point);
  queryClient.clear();
}

/** Renders the real app on doubles of the device and the server, and waits for its first screen. */
export async function launchApp(options: LaunchOptions = {}) {
  const { device = createDeviceDouble(), hotline = null } = options;
  const server = createServerDouble({ ...DEFAULT_ROUTES, ...options.routes });
  const config = { apiUrl: API_URL, hotline, version: '1.2.3' };
  const fetch = async (request: Request) =>
    device.connectivity.isOnline() ? server.fetch(request) : refuseConnection();
  const appStateListeners = new Set<(state: AppStateStatus) => void>();

  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const addLinkListener = jest.spyOn(Linking, 'addEventListener');

  async function startApp(url: LaunchOptions['url']) {
    focusManager.setFocused(undefined);
    onlineManager.setOnline(true);
    jest.spyOn(Linking, 'getInitialURL').mockImplementation(async () => url ?? null);
    render(<App config={config} device={{ ...device, fetch }} />);
    await waitFor(() => expect(screen.getAllByRole('tab', { includeHiddenElements: true })).not.toHaveLength(0));
  }

  await prepareStorage(device, options);
  await startApp(options.url);

  return {
    server,
    device,
    setAppState: (state: AppStateStatus) => act(async () => appStateListeners.forEach((listener) => listener(state))),
    /** Delivers a deep link to the running app. */
    openLink: (url: string) => act(async () => addLinkListener.mock.lastCall?.[1]({ url })),
    /** Ends the app and starts it again from the device's storage. */
    async restart(url?: string) {
      await act(async () => undefined);
      screen.unmount();
      await startApp(url);
    },
  };
}
