import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { THEMES } from '../src/theme';
import {
  createCamera,
  createCameras,
  emitPlayerEvent,
  findTile,
  launchCameraWall,
  listCommands,
} from './support/cameraFixtures';
import { getTimeMinutesAgo } from './support/fixtures';
import { createProblem, neverRespond, type RecordedRequest } from './support/serverDouble';
import { createStaffHome } from './support/staffFixtures';
import { pressButton, pressRadio, pressTab } from './support/userActions';

const CAMERAS_ON_TWO_ROADS = [
  ...createCameras(2),
  createCamera(3, { roadNo: 'อย.3011' }),
  createCamera(4, { roadNo: 'อย.3011', online: false }),
];

function listShownLanes() {
  return screen.queryAllByText(/^Lane \d+/).map((text) => Number(/\d+/.exec(text.props.children)?.[0]));
}

function expectShownLanes(lanes: number[]) {
  return waitFor(() => expect(listShownLanes()).toEqual(lanes));
}

async function searchRoad(text: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

describe('pages', () => {
  it('only the four tiles of the current page hold a player', async () => {
    const app = await launchCameraWall(createCameras(6));
    await expectShownLanes([1, 2, 3, 4]);
    expect(app.device.webView.getPages()).toHaveLength(4);

    await pressButton('Next page');

    expect(listShownLanes()).toEqual([5, 6]);
    expect(screen.getByText('5–6 of 6')).toBeVisible();
    expect(app.device.webView.getPages()).toHaveLength(2);
  });

  it('nine tiles keep the four players that were playing', async () => {
    const app = await launchCameraWall(createCameras(11));
    await findTile(1);
    const firstPages = app.device.webView.getPages();

    await pressRadio('9');

    const pages = app.device.webView.getPages();
    expect(pages).toHaveLength(9);
    expect(firstPages.every((page) => pages.includes(page))).toBe(true);
  });

  it('the tile count is remembered after a restart', async () => {
    const app = await launchCameraWall(createCameras(11));
    await pressRadio('9');

    await app.restart();
    await pressTab('Cameras');

    expect(await screen.findByText('1–9 of 11')).toBeVisible();
  });

  it('a new search starts on its first page', async () => {
    await launchCameraWall(createCameras(6));
    await pressButton('Next page');

    await searchRoad('อย.4005');

    await expectShownLanes([1, 2, 3, 4]);
  });
});

describe('roads', () => {
  it('a road in the list gives its counts, and selects its cameras without a request', async () => {
    const app = await launchCameraWall(CAMERAS_ON_TWO_ROADS);

    const row = await screen.findByRole('button', { name: 'อย.3011' });
    expect(row).toHaveTextContent(/2 cameras1 offline/);

    fireEvent.press(row);

    await expectShownLanes([3, 4]);
    expect(screen.getByText('อย.3011 · 1 of 2 online')).toBeVisible();
    expect(app.server.listRequests('/cameras')).toHaveLength(1);
  });

  it('a road name is matched by the server', async () => {
    await launchCameraWall([], {
      '/cameras': ({ query }: RecordedRequest) =>
        query.get('road') === 'Sena' ? CAMERAS_ON_TWO_ROADS.slice(2) : CAMERAS_ON_TWO_ROADS,
    });

    await searchRoad('Sena');

    await expectShownLanes([3, 4]);
  });

  it('a road number is matched on the phone while it is offline', async () => {
    const app = await launchCameraWall(CAMERAS_ON_TWO_ROADS);
    await findTile(1);
    await act(async () => app.device.connectivity.setOnline(false));

    await searchRoad('3011');

    await expectShownLanes([3, 4]);
  });

  it('a search without a match offers all cameras again', async () => {
    await launchCameraWall([], {
      '/cameras': ({ query }: RecordedRequest) => (query.has('road') ? [] : createCameras(1)),
    });
    await searchRoad('9999');
    expect(await screen.findByText('No cameras on a road matching “9999”')).toBeVisible();

    await pressButton('Show all cameras');

    await expectShownLanes([1]);
  });

  it('a camera of another area is dropped even when the server sends it', async () => {
    await launchCameraWall([createCamera(1), createCamera(2, { areaCode: 'A2', roadNo: 'ชม.3009' })]);

    await expectShownLanes([1]);
    expect(screen.queryByText(/ชม.3009/)).toBeNull();
  });
});

describe('states', () => {
  it('placeholders show while the list loads', async () => {
    await launchCameraWall([], { '/cameras': neverRespond });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('an area without cameras says so', async () => {
    await launchCameraWall([]);

    expect(await screen.findByText('No cameras in your area')).toBeVisible();
  });

  it('a status that was not written for 2 hours is flagged and never green', async () => {
    const home = createStaffHome([], { statusCheckedAt: getTimeMinutesAgo(121) });

    await launchCameraWall(CAMERAS_ON_TWO_ROADS, { '/staff/home': home });

    expect(await screen.findByText('All online')).toHaveStyle({ color: THEMES.light.tones.neutral.foreground });
    expect(screen.getByText(/Device status was last updated/)).toBeVisible();
  });

  it('an account without areas is told so', async () => {
    await launchCameraWall([], { '/staff/home': createStaffHome([], { areaCodes: [] }) });

    expect(await screen.findByText('No area assigned')).toBeVisible();
  });

  it('a failed list can be retried', async () => {
    const app = await launchCameraWall([], { '/cameras': createProblem(503, 'unavailable') });
    await screen.findByText('Temporarily unavailable (field network or power)');
    app.server.setRoutes({ '/cameras': createCameras(1) });

    await pressButton('Retry');

    await expectShownLanes([1]);
  });
});

describe('full screen', () => {
  async function launchFullScreen() {
    const app = await launchCameraWall(CAMERAS_ON_TWO_ROADS);
    await searchRoad('อย.4005');
    await expectShownLanes([1, 2]);
    fireEvent.press(await findTile(2));
    await screen.findByText('2/2');
    return app;
  }

  it('holds the only player', async () => {
    const { device } = await launchFullScreen();

    const pages = device.webView.getPages();
    await emitPlayerEvent(pages[0], 'ready');

    expect(pages.map(listCommands)).toEqual([[{ type: 'play', url: expect.stringContaining('/camera-2/') }]]);
  });

  it('next wraps around within the current filter', async () => {
    await launchFullScreen();

    await pressButton('Next camera');

    expect(listShownLanes()).toEqual([1]);
  });

  it('allows landscape and keeps the screen awake until it closes', async () => {
    const { device } = await launchFullScreen();
    const getLocks = () => [device.orientation.isRotationAllowed(), device.keepAwake.isLockHeld()];
    expect(getLocks()).toEqual([true, true]);

    await pressButton('Back');

    expect(getLocks()).toEqual([false, false]);
  });

  it('links to the site, in portrait', async () => {
    const { device } = await launchFullScreen();

    await pressButton('Site details');

    expect(await screen.findByText('Router')).toBeVisible();
    expect(device.orientation.isRotationAllowed()).toBe(false);
  });

  it('zooms by pinching', async () => {
    await launchFullScreen();
    const viewport = screen.getByTestId('camera-viewport');
    const moveFingers = (...xs: number[]) =>
      fireEvent(viewport, 'responderMove', { nativeEvent: { touches: xs.map((pageX) => ({ pageX, pageY: 0 })) } });

    moveFingers(100, 200);
    moveFingers(0, 300);

    expect(screen.getByText('3×')).toBeVisible();
  });

  it('resets the zoom for the next camera', async () => {
    await launchFullScreen();
    await pressButton('Zoom in');
    expect(screen.getByText('2×')).toBeVisible();

    await pressButton('Previous camera');

    expect(screen.getByText('1×')).toBeVisible();
  });

  it('"Tap to play" starts a new player', async () => {
    const { device } = await launchFullScreen();
    await emitPlayerEvent(device.webView.getPages()[0], 'decoderError');

    await pressButton('Tap to play');

    expect(device.webView.getPages()).toHaveLength(1);
  });

  it('says so when its camera is removed', async () => {
    const app = await launchFullScreen();
    app.server.setRoutes({ '/cameras': createCameras(1) });

    await app.setAppState('background');
    await app.setAppState('active');

    expect(await screen.findByText('This camera is no longer available')).toBeVisible();
  });
});
