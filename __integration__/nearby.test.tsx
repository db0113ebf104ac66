import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { Coordinates } from '../src/lib/geo';
import { createDeviceDouble } from './support/doubles';
import { createFloodPoint, createPointRoutes } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { createLightingPoint, createSignalPoint } from './support/layerFixtures';
import { listRowNames, waitForStoredFloods } from './support/mapSupport';
import { neverRespond, type RecordedRequest, type ServerDouble } from './support/serverDouble';
import { pressButton, pressRadio, pressTab } from './support/userActions';

const POSITION = { lat: 14.372_91, lng: 100.487_63 };
const KM = 1 / 111.195;

function getPositionNorth(distanceKm: number): Coordinates {
  return { lat: POSITION.lat + distanceKm * KM, lng: POSITION.lng };
}

const FLOOD = createFloodPoint({ id: 'flood', nameEn: 'Bang Ban bridge', ...getPositionNorth(9) });
const POINTS = [
  createSignalPoint({ id: 'edge', nameEn: 'Edge junction', ...getPositionNorth(-19.9) }),
  createSignalPoint({ id: 'outside', nameEn: 'Outside junction', ...getPositionNorth(20.1) }),
  FLOOD,
  createSignalPoint({ id: 'nearest', nameEn: 'Nearest junction', ...getPositionNorth(0.85) }),
  createLightingPoint({ id: 'cabinet', nameEn: 'Phak Hai cabinet', ...getPositionNorth(3) }),
];

function launchAt(position: Coordinates, points = POINTS) {
  const device = createDeviceDouble();
  device.location.setPermission('granted');
  device.location.setPosition(position);
  return launchApp({ device, routes: createPointRoutes(points) });
}

async function openNearMe(position = POSITION) {
  const app = await launchAt(position);
  await pressTab('Near me');
  await screen.findByText('Nearest junction');
  return app;
}

function serializeRequest({ method, url, headers, body }: RecordedRequest) {
  return JSON.stringify([method, decodeURIComponent(url), [...headers], body]);
}

/** Lists the requests that name a coordinate or hold a decimal number, as any coordinate is. */
function listRequestsWithCoordinates(server: ServerDouble) {
  return server.requests.map(serializeRequest).filter((request) => /\b(lat|lng|lon)|\d\.\d/i.test(request));
}

function listTileRequests(server: ServerDouble) {
  return server.requests.filter(({ query }) => query.has('tile'));
}

it('Acceptance check 2: Near me, permission denied', async () => {
  const { server, device } = await launchApp({ routes: createPointRoutes(POINTS) });
  device.location.setPosition(POSITION);
  device.location.setPromptAnswer('denied');

  await pressButton('Near me');
  await pressButton('Use my location');

  expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
  await pressButton('Search instead');
  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
  expect(server.requests).not.toHaveLength(0);
  expect(listRequestsWithCoordinates(server)).toEqual([]);
  expect(listTileRequests(server)).toEqual([]);
});

it('Acceptance check 3: Near me, permission granted', async () => {
  const { server, device } = await launchApp({ routes: createPointRoutes(POINTS) });
  device.location.setPosition(POSITION);

  await pressButton('Near me');
  await pressButton('Use my location');

  await waitFor(() => expect(listRowNames(POINTS)).toEqual(['Nearest junction', 'Bang Ban bridge', 'Edge junction']));
  expect(listTileRequests(server)).toHaveLength(4);
  expect(listRequestsWithCoordinates(server)).toEqual([]);
});

describe('privacy', () => {
  it('explains before the system prompt', async () => {
    const { device } = await launchApp();

    await pressTab('Near me');

    expect(await screen.findByText(/never sends or saves your position/)).toBeOnTheScreen();
    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  it('sends identical requests from two positions of one cell', async () => {
    const first = await openNearMe();
    const firstRequests = first.server.requests.map(serializeRequest);
    screen.unmount();

    const second = await launchAt({ lat: 14.85, lng: 100.8 });
    await pressTab('Near me');
    await screen.findByText('Nothing within 20 km');

    expect(second.server.requests.map(serializeRequest).sort()).toEqual(firstRequests.sort());
  });

  it('never stores the position', async () => {
    const { device } = await launchAt({ lat: 14.381_27, lng: 100.491_58 });
    await pressTab('Near me');
    await screen.findByText('Nearest junction');
    await waitFor(() => expect(JSON.stringify([...device.storage.entries])).toContain('Nearest junction'));

    expect(JSON.stringify([...device.storage.entries])).not.toMatch(/14\.3812|100\.4915/);
  });

  it('never moves the map to the position', async () => {
    const { device } = await openNearMe();

    await pressTab('Map');

    expect(device.map.getRegion().longitudeDelta).toBeGreaterThan(8);
  });

  it('requests lighting only when its filter is chosen', async () => {
    const { server } = await openNearMe();
    expect(server.requests.filter(({ url }) => url.includes('lighting'))).toEqual([]);

    await pressRadio('Lighting');

    expect(await screen.findByText('Phak Hai cabinet')).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('gives the distance and direction of each point', async () => {
    await openNearMe();

    expect(screen.getByText('850 m N')).toBeOnTheScreen();
    expect(screen.getByText('20 km S')).toBeOnTheScreen();
  });

  it('keeps the flood verdict above another layer', async () => {
    await openNearMe();

    await pressRadio('Signals');

    expect(listRowNames(POINTS)).toEqual(['Nearest junction', 'Edge junction']);
    expect(screen.getByText('อย.4005 impassable, 9.0 km away')).toBeOnTheScreen();
  });

  it("links to the layer's list when nothing is nearby", async () => {
    await launchAt({ lat: 18.8, lng: 99 });
    await pressTab('Near me');
    await pressRadio('Signals');

    await pressButton('See all traffic signals');

    expect(await screen.findByText('Outside junction')).toBeOnTheScreen();
  });
});

describe('position', () => {
  it('is taken once per opening, pull to refresh and return to the foreground', async () => {
    const app = await openNearMe();
    expect(app.device.location.getPosition).toHaveBeenCalledTimes(1);

    await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh());
    expect(app.device.location.getPosition).toHaveBeenCalledTimes(2);

    await app.setAppState('background');
    await app.setAppState('active');
    expect(app.device.location.getPosition).toHaveBeenCalledTimes(3);
  });

  it('is not taken on a return to the foreground of another tab', async () => {
    const app = await openNearMe();
    await pressTab('Home');

    await app.setAppState('background');
    await app.setAppState('active');

    expect(app.device.location.getPosition).toHaveBeenCalledTimes(1);
  });

  it('is taken when the user returns from allowing it in the settings', async () => {
    const app = await launchAt(POSITION);
    app.device.location.setPermission('blocked');
    await pressTab('Near me');
    await pressButton('Open settings');
    expect(app.device.location.openPermissionSettings).toHaveBeenCalled();

    await app.setAppState('background');
    app.device.location.setPermission('granted');
    await app.setAppState('active');

    expect(await screen.findByText('Nearest junction')).toBeOnTheScreen();
  });

  it('leads to the settings when location services are off', async () => {
    const { device } = await launchAt(POSITION);
    device.location.setResult({ status: 'servicesOff' });
    await pressTab('Near me');
    await screen.findByText('Location is turned off on this phone');

    await pressButton('Open settings');

    expect(device.location.openServiceSettings).toHaveBeenCalled();
  });

  it('can be retried when none arrives in time', async () => {
    const { device } = await launchAt(POSITION);
    device.location.setResult({ status: 'unavailable' });
    await pressTab('Near me');
    await screen.findByText('Couldn’t find your position');

    device.location.setPosition(POSITION);
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Nearest junction')).toBeOnTheScreen();
  });

  it('is flagged when approximate', async () => {
    const { device } = await launchAt(POSITION);
    device.location.setResult({ status: 'located', position: { ...POSITION, ageMs: 0, isApproximate: true } });

    await pressTab('Near me');

    expect(await screen.findByText('Approximate location')).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  async function restartOffline() {
    const app = await launchAt(POSITION);
    await waitForStoredFloods(app.device, FLOOD);
    await act(async () => app.device.connectivity.setOnline(false));
    await app.restart();
    await pressTab('Near me');
    return app;
  }

  it('shows the stored floods of a place never visited, under a banner', async () => {
    await restartOffline();

    expect(await screen.findByText('อย.4005 impassable, 9.0 km away')).toBeOnTheScreen();
    expect(screen.getByText(/No connection\. Showing data from \d\d:\d\d/)).toBeOnTheScreen();
  });

  it('does not call a layer empty that has not loaded', async () => {
    await restartOffline();

    await pressRadio('Signals');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText(/No traffic signals/)).toBeNull();
  });

  it('loads the other layers when the connection returns', async () => {
    const { device } = await restartOffline();
    await screen.findByText(/Some points could not be loaded/);

    await act(async () => device.connectivity.setOnline(true));

    expect(await screen.findByText('Nearest junction')).toBeOnTheScreen();
  });

  it('shows the stored floods while the tiles are slow', async () => {
    const { server, device } = await launchAt(POSITION);
    await waitForStoredFloods(device, FLOOD);
    server.setRoutes({ '/points': neverRespond });

    await pressTab('Near me');

    expect(await screen.findByText('Bang Ban bridge')).toBeOnTheScreen();
  });
});
