import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import type { Point } from '../src/services/api/types';
import { createFloodPoint, createPointRoutes, createProvinceOverview, getTimeMinutesAgo } from './support/fixtures';
import { isInRegion } from './support/isInRegion';
import { launchApp } from './support/launchApp';
import { createLightingPoint, createSignalPoint } from './support/layerFixtures';
import { listRowNames, waitForStoredFloods } from './support/mapSupport';
import { createProblem } from './support/serverDouble';
import { pressButton, pressRadio, pressTab } from './support/userActions';

const NORMAL = { level: 'normal', passable: true } as const;
const BRIDGE = createFloodPoint({ id: 'bridge', nameEn: 'Bang Ban bridge', lat: 14.42, lng: 100.41 });
const CANAL = createFloodPoint({ id: 'canal', nameEn: 'Amphawa canal', lat: 14.38, lng: 100.47 }, NORMAL);
const NORTH = createFloodPoint(
  { id: 'north', nameEn: 'Mae Rim ford', roadNo: 'ชม.3009', province: 'TH-50', lat: 18.9, lng: 98.9 },
  { readAt: getTimeMinutesAgo(180) },
);
const CABINETS = [1, 2].map((number) =>
  createLightingPoint({ id: `cabinet-${number}`, nameEn: `Sena cabinet ${number}`, lat: 14.33, lng: 100.4 }),
);
const POINTS = [NORTH, CANAL, BRIDGE, createSignalPoint({ id: 'signal', nameEn: 'Bang Ban junction' }), ...CABINETS];
const AYUTTHAYA_REGION = { latitude: 14.38, longitude: 100.42, latitudeDelta: 0.2, longitudeDelta: 0.15 };

function createRoutes(points: Point[]) {
  const pointCounts = { traffic: 0, flood: 2, air: 0, vms: 0, signal: 1, lighting: 312 };
  const road = { roadNo: 'อย.4005', name: 'บางบาล - ผักไห่', nameEn: null, provinces: ['TH-14'], pointCount: 5 };
  return {
    ...createPointRoutes(points),
    '/overview': [createProvinceOverview({ pointCounts })],
    '/search': { roads: [road], provinces: [], places: [] },
  };
}

async function openMap(points = POINTS) {
  const app = await launchApp({ routes: createRoutes(points) });
  await pressTab('Map');
  await screen.findByRole('button', { name: 'Zoom to show everything' });
  return app;
}

async function openBridgeCard() {
  const app = await openMap();
  app.device.map.moveTo(AYUTTHAYA_REGION);
  await pressButton('Bang Ban bridge, Impassable');
  return app;
}

async function filterByRoad() {
  fireEvent.changeText(screen.getByRole('searchbox', { name: 'Road or province' }), '4005');
  await pressButton(/^อย\.4005/);
}

describe('map', () => {
  it("opens on the layer of Home's tile", async () => {
    await launchApp({ routes: createRoutes(POINTS) });

    await pressButton(/^Signals/);

    expect(await screen.findByRole('button', { name: 'Bang Ban junction, Adaptive' })).toBeOnTheScreen();
  });

  it('counts the points in view in the legend', async () => {
    const { device } = await openMap();
    expect(screen.getByLabelText('Points in view')).toHaveTextContent('1 flooded1 last read as flooded1 normal');

    device.map.moveTo(AYUTTHAYA_REGION);

    expect(screen.getByLabelText('Points in view')).toHaveTextContent('1 flooded1 normal');
  });

  it('names a stale marker with its last update', async () => {
    await openMap();

    expect(screen.getByRole('button', { name: /^Mae Rim ford, Impassable, Last updated/ })).toBeOnTheScreen();
  });

  it('splits a cluster when it is pressed', async () => {
    await openMap();

    await pressButton('Group of 2, including 1 flooded');

    expect(screen.getByRole('button', { name: 'Bang Ban bridge, Impassable' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Amphawa canal, Normal' })).toBeOnTheScreen();
  });

  it('draws at most 150 markers', async () => {
    const points = Array.from({ length: 2500 }, (_, index) =>
      createFloodPoint({ id: String(index), lat: 4 + Math.floor(index / 50) * 0.36, lng: 95 + (index % 50) * 0.26 }),
    );

    const { device } = await openMap(points);

    expect(device.map.getMarkers().length).toBeGreaterThan(30);
    expect(device.map.getMarkers().length).toBeLessThanOrEqual(150);
  });

  it('restores the last region and layer after a restart', async () => {
    const app = await openMap();
    await pressRadio('Signals');
    app.device.map.moveTo(AYUTTHAYA_REGION);

    await app.restart();
    await pressTab('Map');

    expect(await screen.findByRole('radio', { name: 'Signals' })).toBeChecked();
    expect(app.device.map.getRegion()).toEqual(AYUTTHAYA_REGION);
  });

  it('keeps the chosen layer when the user returns by the tab', async () => {
    await launchApp({ routes: createRoutes(POINTS) });
    await pressButton(/^Signals/);
    await pressRadio('Air');

    await pressTab('Home');
    await pressTab('Map');

    expect(screen.getByRole('radio', { name: 'Air' })).toBeChecked();
  });

  it('shows a point from its detail screen, with its card', async () => {
    const { device } = await launchApp({ url: 'kilopost://points/cabinet-1', routes: createRoutes(POINTS) });

    await pressButton(/^Show on map/);

    expect(await screen.findByRole('button', { name: 'Details' })).toBeOnTheScreen();
    expect(device.map.getRegion()).toMatchObject({ latitude: 14.33, longitude: 100.4 });
  });

  it('fits the points of a road chosen in its search', async () => {
    const { device } = await openMap();

    await filterByRoad();

    await waitFor(() =>
      expect([BRIDGE, CANAL, NORTH].map((point) => isInRegion(point, device.map.getRegion()))).toEqual([
        true,
        true,
        false,
      ]),
    );
  });

  it('offers a retry when a layer fails without a cache', async () => {
    const { server } = await openMap();
    server.setRoutes({ '/points': createProblem(503, 'unavailable') });
    await pressRadio('Signals');
    await screen.findByText('Temporarily unavailable (field network or power)');

    server.setRoutes(createRoutes(POINTS));
    await pressButton(/^Temporarily unavailable/);

    expect(await screen.findByRole('button', { name: 'Bang Ban junction, Adaptive' })).toBeOnTheScreen();
  });

  it('draws the stored floods on a cold start offline', async () => {
    const app = await launchApp({ routes: createRoutes(POINTS) });
    await waitForStoredFloods(app.device, BRIDGE);
    await act(async () => app.device.connectivity.setOnline(false));
    await app.restart();

    await pressTab('Map');

    expect(await screen.findByRole('button', { name: 'Group of 2, including 1 flooded' })).toBeOnTheScreen();
    expect(screen.getByText(/No connection\. Showing data from/)).toBeOnTheScreen();
  });
});

describe('card', () => {
  it('opens when a marker is pressed', async () => {
    await openBridgeCard();

    expect(screen.getByText('Flooded, 42 cm, rising')).toBeOnTheScreen();
  });

  it('closes on a press on the map', async () => {
    const { device } = await openBridgeCard();

    device.map.pressMap();

    expect(screen.queryByRole('button', { name: 'Details' })).toBeNull();
  });

  it('takes the Back button on Android only', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await openMap();
    app.device.map.moveTo(AYUTTHAYA_REGION);
    addBackListener.mockClear();
    await pressButton('Bang Ban bridge, Impassable');

    act(() => void addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.queryAllByRole('button', { name: 'Details' })).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });
});

describe('lighting', () => {
  it('shows province counts without requesting a cabinet', async () => {
    const { server } = await openMap();

    await pressRadio('Lighting');

    expect(await screen.findByRole('button', { name: 'Ayutthaya, 312 cabinets' })).toBeOnTheScreen();
    expect(server.requests.filter(({ url }) => url.includes('lighting'))).toEqual([]);
  });

  it('loads by tile when zoomed in', async () => {
    const { server, device } = await openMap();
    await pressRadio('Lighting');

    device.map.moveTo(AYUTTHAYA_REGION);

    expect(await screen.findByText('2 cabinets')).toBeOnTheScreen();
    const lightingRequests = server.requests.filter(({ url }) => url.includes('lighting'));
    expect(lightingRequests.map(({ query }) => query.get('tile'))).toEqual(['9/398/235']);
  });

  it('lists the cabinets of a cluster that cannot split', async () => {
    await openMap();
    await pressRadio('Lighting');
    await pressButton('Ayutthaya, 312 cabinets');

    await pressButton('Group of 2, including 2 cabinets');

    expect(listRowNames(POINTS)).toEqual(['Sena cabinet 1', 'Sena cabinet 2']);
  });

  it('starts its list with provinces, which open their cabinets', async () => {
    await openMap();
    await pressRadio('Lighting');
    await pressButton('List');

    await pressButton(/^Ayutthaya/);

    await waitFor(() => expect(listRowNames(POINTS)).toEqual(['Sena cabinet 1', 'Sena cabinet 2']));
  });
});

describe('list', () => {
  async function openList() {
    const app = await openMap();
    await pressButton('List');
    return app;
  }

  it('starts worst first', async () => {
    await openList();

    expect(listRowNames(POINTS)).toEqual(['Bang Ban bridge', 'Mae Rim ford', 'Amphawa canal']);
  });

  it('sorts by name', async () => {
    await openList();

    await pressRadio('Name');

    expect(listRowNames(POINTS)).toEqual(['Amphawa canal', 'Bang Ban bridge', 'Mae Rim ford']);
  });

  it('sorts by distance without a request', async () => {
    const { server, device } = await openList();
    device.location.setPosition({ lat: 18, lng: 99 });
    const requestCount = server.requests.length;

    await pressRadio('Distance');
    await pressButton('Use my location');

    await waitFor(() => expect(listRowNames(POINTS)).toEqual(['Mae Rim ford', 'Bang Ban bridge', 'Amphawa canal']));
    expect(server.requests).toHaveLength(requestCount);
  });

  it('is filtered by a road until the filter is cleared', async () => {
    await openList();

    await filterByRoad();
    await waitFor(() => expect(listRowNames(POINTS)).toEqual(['Bang Ban bridge', 'Amphawa canal']));

    await pressButton('Clear the filter อย.4005');
    expect(listRowNames(POINTS)).toContain('Mae Rim ford');
  });

  it('says when a layer has no point', async () => {
    await openList();

    await pressRadio('Air');

    expect(await screen.findByText('No air quality points yet')).toBeOnTheScreen();
  });
});
