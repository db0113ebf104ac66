import type { Locator, Page } from '@playwright/test';

import { buildStreamUrl } from '../dev/simulator/cameras/cameraUrls';
import { TEST_LOGINS } from '../dev/testLogins';
import type { Camera, Session } from '../src/services/api/types';
import { expect, test as baseTest } from './support/fixtures';
import { startProtectedCamera } from './support/protectedCamera';

/** The tile's own limit for a first frame. */
const START_TIMEOUT_MS = 30_000;

interface CameraFixtures {
  /** Replaces all cameras with `lane-1`, `lane-2`, ... on the given streams, and opens the wall. */
  openWall: (streamUrls: string[]) => Promise<void>;
  listLiveStreamUrls: (cameraCount: number) => string[];
}

const test = baseTest.extend<CameraFixtures>({
  openWall: ({ page, database, signIn }, provide) =>
    provide(async (streamUrls) => {
      await database.query('DELETE FROM cameras');
      await database.query(
        `INSERT INTO cameras (id, site_id, name, online, stream_url)
         SELECT 'lane-' || lane, 'wat-kamphaeng', 'Lane ' || lane, true, url
         FROM unnest($1::text[]) WITH ORDINALITY AS streams (url, lane)`,
        [streamUrls],
      );
      await signIn('area1');
      await page.getByRole('tab', { name: 'Cameras' }).click();
    }),

  listLiveStreamUrls: ({ cameraSimulator }, provide) =>
    provide((cameraCount) =>
      Array.from({ length: cameraCount }, (_, index) =>
        buildStreamUrl(cameraSimulator.baseUrl, { cameraId: `lane-${index + 1}`, sceneIndex: index }),
      ),
    ),
});

function getTile(page: Page, lane = 1): Locator {
  return page.getByRole('button', { name: `Lane ${lane}` });
}

function getVideo(container: Page | Locator): Locator {
  return container.frameLocator('iframe').locator('video');
}

function waitUntilLive(container: Page | Locator): Promise<void> {
  return expect(container.getByText('LIVE')).toBeVisible({ timeout: START_TIMEOUT_MS });
}

/** Waits until the video has played on for `seconds` and shows a picture. */
async function expectPlayback(video: Locator, seconds: number): Promise<void> {
  const getCurrentTime = () => video.evaluate((element: HTMLVideoElement) => element.currentTime);
  const startTime = await getCurrentTime();
  await expect.poll(getCurrentTime, { timeout: START_TIMEOUT_MS }).toBeGreaterThan(startTime + seconds);
  await expect(video).toHaveJSProperty('videoWidth', 640);
}

test('Acceptance check 9: Offline camera tile', async ({ page, signIn }) => {
  await signIn('area1');

  await page.getByRole('button', { name: 'Bang Ban bridge' }).first().click();

  const tile = page.getByRole('button', { name: /OFFLINE, Last image/ });
  await expect(tile.getByText('OFFLINE')).toBeVisible();
  await expect(tile.getByText(/Last image .*\d\d:\d\d/)).toBeVisible();
  await expect(tile.getByTestId('camera-picture')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 640);
  await expect(tile.getByText('LIVE')).toHaveCount(0);
  await expect(tile.locator('iframe')).toHaveCount(0);
});

test('nine streams play at once, all through the relay', async ({
  page,
  openWall,
  listLiveStreamUrls,
  requests,
  apiUrl,
  baseURL,
}) => {
  await openWall(listLiveStreamUrls(9));

  await page.getByRole('radio', { name: '9' }).click();

  await expect(page.getByText('LIVE')).toHaveCount(9, { timeout: START_TIMEOUT_MS });
  // Seven seconds cross the discontinuity at the end of a scene's loop.
  await Promise.all(Array.from({ length: 9 }, (_, index) => expectPlayback(getVideo(getTile(page, index + 1)), 7)));
  const origins = requests.filter(({ url }) => url.protocol === 'http:').map(({ url }) => url.origin);
  expect(new Set(origins)).toEqual(new Set([new URL(baseURL!).origin, apiUrl]));
});

test('a frozen stream loses LIVE within 12 s and recovers by itself', async ({
  page,
  openWall,
  listLiveStreamUrls,
  cameraSimulator,
}) => {
  test.slow();
  await openWall(listLiveStreamUrls(1));
  const tile = getTile(page);
  await waitUntilLive(tile);

  cameraSimulator.freezeCamera('lane-1');
  await expect(tile.getByText('LIVE')).toBeHidden({ timeout: 12_000 });
  await expect(tile.getByText('OFFLINE')).toBeVisible();

  cameraSimulator.resumeCamera('lane-1');
  await expect(tile.getByText('LIVE')).toBeVisible({ timeout: 30_000 + START_TIMEOUT_MS });
});

test('the last segments of a stream that is already frozen play without LIVE', async ({
  page,
  openWall,
  listLiveStreamUrls,
  cameraSimulator,
}) => {
  cameraSimulator.freezeCamera('lane-1');
  await openWall(listLiveStreamUrls(1));
  const video = getVideo(getTile(page));
  await expect(video).toHaveJSProperty('videoWidth', 640);

  await expectPlayback(video, 2);

  expect(await getTile(page).getAttribute('aria-label')).toContain('Connecting');
});

test('a stream that answers 404 is OFFLINE', async ({ page, openWall, cameraSimulator }) => {
  await openWall([
    buildStreamUrl(cameraSimulator.baseUrl, { cameraId: 'lane-1', sceneIndex: 0, behavior: 'notFound' }),
  ]);

  await expect(getTile(page).getByText('OFFLINE')).toBeVisible();
});

test('an encrypted, byte-ranged stream with credentials and changing signatures plays', async ({ page, openWall }) => {
  const camera = await startProtectedCamera();
  try {
    await openWall([camera.streamUrl]);
    await waitUntilLive(getTile(page));

    await expectPlayback(getVideo(getTile(page)), 10);
  } finally {
    await camera.close();
  }
});

test('the page plays natively where Media Source is missing', async ({
  page,
  context,
  openWall,
  listLiveStreamUrls,
}) => {
  await context.addInitScript(() => Object.assign(window, { MediaSource: undefined, ManagedMediaSource: undefined }));
  await openWall(listLiveStreamUrls(2).slice(1));

  await waitUntilLive(getTile(page));

  await expect(getVideo(getTile(page))).toHaveAttribute('src', /\/media\/lane-1\/stream\.m3u8/);
});

test('a renewed URL keeps the same video playing without the old token', async ({
  page,
  request,
  apiUrl,
  openWall,
  listLiveStreamUrls,
}) => {
  await openWall(listLiveStreamUrls(1));
  await waitUntilLive(getTile(page));
  const video = getVideo(getTile(page));
  const sourceBefore = await video.getAttribute('src');
  const { username, password } = TEST_LOGINS.allAreas;
  const session: Session = await (await request.post(`${apiUrl}/auth/login`, { data: { username, password } })).json();
  const headers = { Authorization: `Bearer ${session.accessToken}` };
  const [camera]: Camera[] = await (await request.get(`${apiUrl}/cameras`, { headers })).json();

  const command = JSON.stringify({ type: 'renew', url: `${apiUrl}${camera?.streamUrl}` });
  // Android delivers commands on the document.
  await video.evaluate((_, data) => document.dispatchEvent(new MessageEvent('message', { data })), command);
  await page.route(
    ({ pathname, search }) => pathname.startsWith('/media/') && !camera?.streamUrl?.endsWith(search),
    (route) => route.abort(),
  );

  await expectPlayback(video, 10);
  await expect(video).toHaveAttribute('src', sourceBefore!);
});

test('tiles that are scrolled out of the window release their players', async ({ page, signIn }) => {
  await signIn('allAreas');
  await page.getByRole('tab', { name: 'Cameras' }).click();
  await expect(page.locator('iframe').first()).toBeVisible();

  await page.mouse.move(195, 600);
  await page.mouse.wheel(0, 700);

  await expect(page.locator('iframe')).toHaveCount(0);
});

test('tiles say "No connection" without a network, and play again with it', async ({
  page,
  context,
  openWall,
  listLiveStreamUrls,
}) => {
  await openWall(listLiveStreamUrls(1));
  await waitUntilLive(getTile(page));

  await context.setOffline(true);
  await expect(getTile(page).getByText('No connection')).toBeVisible();

  await context.setOffline(false);
  await waitUntilLive(getTile(page));
});

test.describe('full screen', () => {
  test.beforeEach(async ({ page, openWall, listLiveStreamUrls }) => {
    await openWall(listLiveStreamUrls(2));
    await getTile(page).click();
    await expect(page.locator('iframe')).toHaveCount(1);
    await waitUntilLive(page);
  });

  test('turns to landscape without restarting the video', async ({ page }) => {
    const sourceBefore = await getVideo(page).getAttribute('src');

    await page.setViewportSize({ width: 844, height: 390 });

    await expect.poll(async () => (await page.locator('iframe').boundingBox())?.height).toBe(390);
    await expect(getVideo(page)).toHaveAttribute('src', sourceBefore!);
  });

  test('zooms on a double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 380);

    await expect.poll(() => page.locator('iframe').boundingBox()).toMatchObject({ x: -195, width: 780 });
  });

  test('pans the zoomed picture with a finger', async ({ page, context }) => {
    const devtools = await context.newCDPSession(page);
    await page.getByRole('button', { name: 'Zoom in' }).click();

    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 160, y: 380 }] });
    for (const x of [140, 120, 100]) {
      await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y: 380 }] });
    }

    await expect.poll(() => page.locator('iframe').boundingBox()).toMatchObject({ x: -255, width: 780 });
  });
});
