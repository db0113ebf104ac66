import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FloodSummary, Point } from '../src/services/api/types';
import {
  createFloodPoint,
  createPoint,
  createPointRoutes,
  createStaffUser,
  getTimeMinutesAgo,
} from './support/fixtures';
import { launchApp } from './support/launchApp';
import { createSignalPoint } from './support/layerFixtures';
import { listRowNames, waitForStoredFloods } from './support/mapSupport';
import { createProblem } from './support/serverDouble';
import { pressButton, pressRadio, pressTab } from './support/userActions';

const ROAD = {
  roadNo: 'อย.4005',
  name: 'บางบาล - ผักไห่',
  nameEn: 'Bang Ban - Phak Hai',
  provinces: ['TH-14'],
  pointCount: 4,
};
const ROAD_URL = `kilopost://roads/${encodeURIComponent(ROAD.roadNo)}`;
const NORMAL: Partial<FloodSummary> = { level: 'normal', passable: true };
const STALE: Partial<FloodSummary> = { readAt: getTimeMinutesAgo(180) };

const BRIDGE = createFloodPoint({ id: 'bridge', nameEn: 'Bang Ban bridge', kilometer: 12.5 });
const SIGNAL = createSignalPoint({ id: 'signal', nameEn: 'Bang Ban junction', kilometer: 0.2 });
const POINTS = [
  createSignalPoint({ id: 'unmarked', nameEn: 'Unmarked junction', kilometer: null }),
  BRIDGE,
  createFloodPoint({ id: 'canal', nameEn: 'Khlong Bang Luang', kilometer: 9.4 }, { level: 'watch', passable: true }),
  SIGNAL,
  createFloodPoint({ id: 'other', nameEn: 'Pa Mok underpass', roadNo: 'อท.2034', province: 'TH-15' }),
];

function createRoutes(points: Point[]) {
  return { ...createPointRoutes(points), [`/roads/${ROAD.roadNo}`]: ROAD };
}

function openRoad(points = POINTS) {
  return launchApp({ url: ROAD_URL, routes: createRoutes(points) });
}

describe('Road', () => {
  it('opens from a deep link with its points in kilometre order', async () => {
    await openRoad();

    await waitFor(() =>
      expect(listRowNames(POINTS)).toEqual([
        'Bang Ban junction',
        'Khlong Bang Luang',
        'Bang Ban bridge',
        'Unmarked junction',
      ]),
    );
  });

  it('leads with the worst flood point and counts the others', async () => {
    await openRoad();

    expect(await screen.findByRole('button', { name: /^Impassable at km 12\+500/ })).toHaveTextContent(
      /Also: 1 on watch/,
    );
  });

  it.each([
    ['fresh normal readings', [createFloodPoint({}, NORMAL)], 'No flooding reported'],
    ['a stale normal reading', [createFloodPoint({}, { ...NORMAL, ...STALE })], 'No recent flood data'],
    ['a silent point', [createFloodPoint({}, NORMAL), createPoint({ id: 'silent' })], 'Flood status partly unknown'],
    ['a stale flood', [createFloodPoint({}, STALE)], 'Last read as impassable at km 12+500'],
    ['no flood-watch point', [SIGNAL], 'No flood-watch point'],
  ])('words its verdict for %s', async (_description, points, expected) => {
    await openRoad(points);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('gives no all-clear when nothing has loaded', async () => {
    await launchApp({ url: ROAD_URL, routes: { ...createRoutes([]), '/points': createProblem(503, 'unavailable') } });

    expect(await screen.findByText('Flood status unknown')).toBeOnTheScreen();
  });

  it('filters by layer', async () => {
    await openRoad();

    await pressRadio('Flood');

    expect(listRowNames(POINTS)).toEqual(['Khlong Bang Luang', 'Bang Ban bridge']);
  });

  it('opens its map on the layer of its worst point', async () => {
    await openRoad();
    await screen.findByText('Bang Ban junction');

    await pressButton('Show on map');

    expect(await screen.findByRole('radio', { name: 'Flood' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Clear the filter อย.4005' })).toBeOnTheScreen();
  });

  it('offers no map in staff mode, which has no layer map', async () => {
    await launchApp({ url: ROAD_URL, routes: createRoutes(POINTS), signedInAs: createStaffUser() });
    await screen.findByText('Bang Ban junction');

    expect(screen.queryByRole('button', { name: 'Show on map' })).toBeNull();
  });

  it('says when the road does not exist', async () => {
    await launchApp({ url: 'kilopost://roads/9999' });

    expect(await screen.findByText('No such road')).toBeOnTheScreen();
  });

  it.each(['อย.4005', 'อย4005'])(
    'shows the stored floods of %s, never visited, on a cold start offline',
    async (roadNo) => {
      const app = await launchApp({ routes: createRoutes(POINTS) });
      await waitForStoredFloods(app.device, BRIDGE);
      await act(async () => app.device.connectivity.setOnline(false));

      await app.restart(`kilopost://roads/${encodeURIComponent(roadNo)}`);

      expect(await screen.findByText('Impassable at km 12+500')).toBeOnTheScreen();
      expect(screen.getByText(/No connection\. Showing data from/)).toBeOnTheScreen();
      expect(listRowNames(POINTS)).toEqual(['Khlong Bang Luang', 'Bang Ban bridge']);
    },
  );

  it('prefers stored floods that are newer than its own cached list', async () => {
    const app = await openRoad([createFloodPoint({ id: 'bridge', nameEn: 'Dry bridge' }, NORMAL), SIGNAL]);
    await screen.findByText('Bang Ban junction');
    await waitForStoredFloods(app.device, SIGNAL);
    jest.setSystemTime(Date.now() + 120_000);
    app.server.setRoutes(createRoutes([BRIDGE, SIGNAL]));
    await app.restart();
    await waitForStoredFloods(app.device, BRIDGE);
    await act(async () => app.device.connectivity.setOnline(false));

    await app.restart(ROAD_URL);

    expect(await screen.findByText('Impassable at km 12+500')).toBeOnTheScreen();
    expect(screen.getByText('Bang Ban junction')).toBeOnTheScreen();
  });
});

describe('Province', () => {
  it('lists its points worst first, under a verdict that names the road', async () => {
    const provinces = [{ code: 'TH-14', name: 'พระนครศรีอยุธยา', nameEn: 'Ayutthaya' }];
    await launchApp({ routes: { ...createRoutes(POINTS), '/search': { roads: [], provinces, places: [] } } });
    await pressTab('Search');
    fireEvent.changeText(await screen.findByRole('searchbox'), 'Ayut');

    await pressButton(/^Ayutthaya/);

    expect(await screen.findByText('อย.4005 impassable at km 12+500')).toBeOnTheScreen();
    await waitFor(() =>
      expect(listRowNames(POINTS)).toEqual([
        'Bang Ban bridge',
        'Khlong Bang Luang',
        'Unmarked junction',
        'Bang Ban junction',
      ]),
    );
  });
});
