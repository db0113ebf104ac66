import { buildStillUrl, buildStreamUrl } from '../cameraUrls';
import { buildLivePlaylist, getStreamTime } from '../livePlaylist';
import { SCENE_NAMES } from '../scenes';
import { startCameraSimulator, type CameraSimulator } from '../startCameraSimulator';

let simulator: CameraSimulator;

beforeAll(async () => {
  simulator = await startCameraSimulator();
});
afterAll(() => simulator.close());
afterEach(() => jest.restoreAllMocks());

async function fetchText(url: string | URL) {
  const response = await fetch(url);
  expect(response.status).toBe(200);
  return response.text();
}

/** Maps each segment's name to its discontinuity number, which players compare across reloads. */
function parseDiscontinuityNumbers(playlist: string) {
  const numbers: Record<string, number> = {};
  let discontinuityNumber = Number(/DISCONTINUITY-SEQUENCE:(\d+)/.exec(playlist)?.[1]);
  for (const line of playlist.trim().split('\n')) {
    if (line === '#EXT-X-DISCONTINUITY') discontinuityNumber += 1;
    if (!line.startsWith('#')) numbers[line] = discontinuityNumber;
  }
  return numbers;
}

test.each(SCENE_NAMES.map((name, index) => [name, index]))('every file of %s is served', async (_name, sceneIndex) => {
  const streamUrl = buildStreamUrl(simulator.baseUrl, { cameraId: 'กล้อง 1', sceneIndex });

  const fileNames = (await fetchText(streamUrl)).match(/\w+\.(m4s|mpegts|mp4)/g) ?? [];

  expect(fileNames.length).toBeGreaterThanOrEqual(6);
  for (const fileName of fileNames) await fetchText(new URL(fileName, streamUrl));
  await fetchText(buildStillUrl(simulator.baseUrl, { cameraId: 'กล้อง 1', sceneIndex }));
});

test('a segment keeps its discontinuity number as the window slides', () => {
  for (let time = 100_000; time < 112_000; time += 2000) {
    const before = Object.entries(parseDiscontinuityNumbers(buildLivePlaylist('village', time)));
    const after = Object.entries(parseDiscontinuityNumbers(buildLivePlaylist('village', time + 2000)));

    expect(after.slice(0, -1)).toEqual(before.slice(1));
  }
});

test('a camera that is frozen on demand keeps its playlist until it is resumed', async () => {
  const streamUrl = buildStreamUrl(simulator.baseUrl, { cameraId: 'frozen', sceneIndex: 0 });
  await fetch(`${simulator.baseUrl}/control/frozen/freeze`, { method: 'POST' });
  const frozenPlaylist = await fetchText(streamUrl);

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  expect(await fetchText(streamUrl)).toBe(frozenPlaylist);

  await fetch(`${simulator.baseUrl}/control/frozen/resume`, { method: 'POST' });
  expect(await fetchText(streamUrl)).not.toBe(frozenPlaylist);
});

test('a freezing camera plays for 40 s of every 90 s', () => {
  const streamTimes = [30_000, 60_000, 89_000, 95_000].map((now) => getStreamTime('freezing', now));

  expect(streamTimes).toEqual([30_000, 40_000, 40_000, 95_000]);
});

test('a notFound camera answers 404', async () => {
  const camera = { cameraId: 'gone', sceneIndex: 0, behavior: 'notFound' } as const;

  expect((await fetch(buildStreamUrl(simulator.baseUrl, camera))).status).toBe(404);
});
