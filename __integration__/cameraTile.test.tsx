import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { MEASURE_INTERVAL_MS } from '../src/features/cameras/useIsVisible';
import type { Camera } from '../src/services/api/types';
import {
  createCamera,
  createCameraRoutes,
  emitPlayerEvent,
  findTile,
  launchCameraWall,
  listCommands,
} from './support/cameraFixtures';
import { createStaffUser, getTimeMinutesAgo } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { API_URL, neverRespond, refuseConnection } from './support/serverDouble';
import { createOfflineCamera, createStaffHome } from './support/staffFixtures';
import { advanceTime, pressTab } from './support/userActions';

const STREAM_URL = `${API_URL}/media/camera-1/stream.m3u8`;
const IMAGE_URL = `${API_URL}/media/camera-1/image`;
const PAGE_LOAD_MS = 10;

/** Opens a wall with one camera, whose player page has loaded. */
async function launchTile(overrides: Partial<Camera> = {}) {
  const app = await launchCameraWall([createCamera(1, overrides)]);
  await findTile(1, 'Connecting');
  const { getPages } = app.device.webView;
  const [page] = getPages();
  await emitPlayerEvent(page, 'ready');

  async function playFor(seconds: number) {
    for (let elapsed = 0; elapsed < seconds; elapsed += 1) {
      await advanceTime(1000);
      await emitPlayerEvent(page, 'progress');
    }
  }
  return { ...app, page, getPages, playFor };
}

function getStill() {
  return screen.getByTestId('camera-still', { includeHiddenElements: true });
}

it('Acceptance check 9: Offline camera tile', async () => {
  const camera = createCamera(1, { online: false, offlineSince: getTimeMinutesAgo(6) });
  const app = await launchApp({
    signedInAs: createStaffUser(),
    routes: { ...createCameraRoutes([camera]), '/staff/home': createStaffHome([createOfflineCamera(6)]) },
  });

  const [offlineCameraRow] = await screen.findAllByRole('button', { name: /Bang Ban bridge/ });
  fireEvent.press(offlineCameraRow!);

  const tile = within(await findTile(1, 'OFFLINE'));
  expect(tile.getByText('OFFLINE')).toBeVisible();
  expect(tile.getByText('Last image 2 Jan 2020 17:58')).toBeVisible();
  expect(getStill().props.source).toEqual([{ uri: `${IMAGE_URL}?token=token-1` }]);
  expect(tile.getByTestId('camera-picture')).toHaveStyle({ backgroundColor: '#000000' });
  expect(screen.queryByText('LIVE')).toBeNull();
  expect(app.device.webView.getPages()).toEqual([]);
});

describe('LIVE', () => {
  it('appears only after the page reports progress on the relayed stream', async () => {
    const { page } = await launchTile();
    expect(listCommands(page)).toEqual([{ type: 'play', url: `${STREAM_URL}?token=token-1` }]);
    expect(screen.queryByText('LIVE')).toBeNull();

    await emitPlayerEvent(page, 'progress');

    expect(screen.getByText('LIVE')).toBeVisible();
  });

  it('goes during a short stall and returns with the same player', async () => {
    const { page, getPages, playFor } = await launchTile();
    await playFor(1);

    await advanceTime(5000);
    expect(screen.queryByText('LIVE')).toBeNull();

    await playFor(1);
    expect(screen.getByText('LIVE')).toBeVisible();
    expect(getPages()).toEqual([page]);
  });
});

describe('OFFLINE', () => {
  it('follows 10 s without progress, and releases the player', async () => {
    const { getPages, playFor } = await launchTile();
    await playFor(1);

    await advanceTime(9900);
    expect(screen.queryByText('OFFLINE')).toBeNull();
    await advanceTime(100);

    expect(screen.getByText('OFFLINE')).toBeVisible();
    expect(getPages()).toEqual([]);
  });

  it('follows 30 s without a first frame', async () => {
    await launchTile();

    await advanceTime(29_000);
    expect(screen.queryByText('OFFLINE')).toBeNull();
    await advanceTime(1000);

    expect(screen.getByText('OFFLINE')).toBeVisible();
  });

  it('follows a stream error, and the tile retries after 30 s with a fresh URL', async () => {
    const { server, page, getPages } = await launchTile();
    await emitPlayerEvent(page, 'streamError');
    await advanceTime(29_900);
    expect(screen.getByText('OFFLINE')).toBeVisible();

    server.setRoutes({ '/cameras': [createCamera(1, {}, 'token-2')] });
    await advanceTime(100);
    await findTile(1, 'Connecting');
    await advanceTime(PAGE_LOAD_MS);
    await emitPlayerEvent(getPages()[0], 'ready');

    expect(listCommands(getPages()[0])).toEqual([{ type: 'play', url: `${STREAM_URL}?token=token-2` }]);
  });
});

describe('media URLs', () => {
  it('a refetch with a new URL leaves the playing tile alone', async () => {
    const { server, page, getPages, playFor } = await launchTile();
    server.setRoutes({ '/cameras': [createCamera(1, { mediaExpiresAt: getTimeMinutesAgo(-65) }, 'token-2')] });

    await playFor(62);

    expect(server.listRequests('/cameras')).toHaveLength(2);
    expect(getPages()).toEqual([page]);
    expect(listCommands(page)).toHaveLength(1);
  });

  it('an expiring URL is renewed in the same player, which stays LIVE past the old expiry', async () => {
    const { server, page, getPages, playFor } = await launchTile({ mediaExpiresAt: getTimeMinutesAgo(-1.4) });
    server.setRoutes({ '/cameras': [createCamera(1, {}, 'token-2')] });

    await playFor(95);

    expect(listCommands(page)?.slice(1)).toEqual([{ type: 'renew', url: `${STREAM_URL}?token=token-2` }]);
    expect(getPages()).toEqual([page]);
    expect(screen.getByText('LIVE')).toBeVisible();
  });

  it('a cached camera has none, so its tile waits for the server and does not say "No video"', async () => {
    const app = await launchTile();
    await advanceTime(5000);
    const storedText = [...app.device.storage.entries.values()].join();
    expect(storedText).toContain('Lane 1');
    expect(storedText).not.toContain('token-1');
    app.server.setRoutes({ '/cameras': neverRespond });

    await app.restart();
    await pressTab('Cameras');

    expect(await findTile(1, 'Connecting')).toBeVisible();
    expect(app.getPages()).toEqual([]);
  });
});

describe('last image', () => {
  async function launchStillWithRenewedUrl() {
    const { server } = await launchCameraWall([createCamera(1, { online: false })]);
    await findTile(1, 'OFFLINE');
    server.setRoutes({ '/cameras': [createCamera(1, { online: false }, 'token-2')] });
    await advanceTime(62_000);
  }

  it('bypasses the disk cache', async () => {
    await launchCameraWall([createCamera(1, { online: false })]);
    await findTile(1, 'OFFLINE');

    expect(getStill().props.cachePolicy).toBe('none');
  });

  it('is not downloaded again when only its token changes', async () => {
    await launchStillWithRenewedUrl();

    expect(getStill().props.source).toEqual([{ uri: `${IMAGE_URL}?token=token-1` }]);
  });

  it('takes the newer URL after a failed download', async () => {
    await launchStillWithRenewedUrl();

    fireEvent(getStill(), 'error', { nativeEvent: { error: 'status 401' } });

    expect(getStill().props.source).toEqual([{ uri: `${IMAGE_URL}?token=token-2` }]);
  });
});

describe('No connection', () => {
  it('shows without a network, and playback resumes with it', async () => {
    const { device, getPages } = await launchTile();

    await act(async () => device.connectivity.setOnline(false));
    expect(await findTile(1, 'No connection')).toBeVisible();
    expect(getPages()).toEqual([]);

    await act(async () => device.connectivity.setOnline(true));
    await findTile(1, 'Connecting');
    expect(getPages()).toHaveLength(1);
  });

  it('replaces OFFLINE when the stream failed because the server is unreachable', async () => {
    const { server, page } = await launchTile();
    server.setRoutes({ '/cameras': refuseConnection });

    await emitPlayerEvent(page, 'streamError');

    expect(await findTile(1, 'No connection')).toBeVisible();
  });
});

describe('limits of the phone', () => {
  it('a decoder failure shows the last image and "Tap to play", and never OFFLINE', async () => {
    const { page, getPages } = await launchTile();

    await emitPlayerEvent(page, 'decoderError');
    await advanceTime(40_000);

    expect(screen.getByText('Tap to play')).toBeVisible();
    expect(getStill()).toBeTruthy();
    expect(getPages()).toEqual([]);
  });

  it('the player is remounted when its content process exits', async () => {
    const { page, getPages, playFor } = await launchTile();
    await playFor(1);

    await act(async () => page?.exitProcess());
    const [newPage] = getPages();
    await emitPlayerEvent(newPage, 'ready');

    expect(newPage).not.toBe(page);
    expect(listCommands(newPage)).toEqual([{ type: 'play', url: `${STREAM_URL}?token=token-1` }]);
    expect(screen.queryByText('LIVE')).toBeNull();
  });

  it('a content process that keeps exiting ends in "Tap to play"', async () => {
    const { getPages } = await launchTile();

    for (let exitCount = 0; exitCount < 3; exitCount += 1) await act(async () => getPages()[0]?.exitProcess());

    expect(screen.getByText('Tap to play')).toBeVisible();
  });
});

describe('a tile holds no player', () => {
  it('in the background', async () => {
    const { setAppState, getPages } = await launchTile();

    await setAppState('background');
    expect(getPages()).toEqual([]);

    await setAppState('active');
    expect(getPages()).toHaveLength(1);
  });

  it('while another tab is open', async () => {
    const { getPages } = await launchTile();

    await pressTab('Home');

    expect(getPages()).toEqual([]);
  });

  it('while it is scrolled out of the window', async () => {
    const { getPages } = await launchTile();
    const measureInWindow = jest.mocked(View.prototype.measureInWindow);

    measureInWindow.mockImplementation((callback) => callback(0, -200, 160, 90));
    await advanceTime(MEASURE_INTERVAL_MS);
    measureInWindow.mockReset();

    expect(getPages()).toEqual([]);
  });
});
