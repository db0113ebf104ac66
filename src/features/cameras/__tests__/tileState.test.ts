import { createCamera } from '../../../../__integration__/support/cameraFixtures';
import { createDisplayContext, FIXED_NOW, getTimeToday } from '../../../../__integration__/support/displayContext';
import type { FailureCause } from '../../../hooks/useResource';
import type { Camera } from '../../../services/api/types';
import type { PlaybackPhase } from '../player/playbackMonitor';
import { describeTile, getTileState, type TileState } from '../tileState';

const CAMERA = createCamera(1, { mediaExpiresAt: getTimeToday('19:00'), lastImageAt: getTimeToday('17:58') });
const EXPIRED = { mediaExpiresAt: getTimeToday('18:05') };

test.each<[string, Partial<Camera>, PlaybackPhase, FailureCause | null, TileState]>([
  ['advancing video', {}, 'playing', null, 'live'],
  ['advancing video after a failed list request', {}, 'playing', 'unreachable', 'live'],
  ['no progress yet', {}, 'waiting', null, 'connecting'],
  ['a failed stream', {}, 'failed', null, 'offline'],
  ['a failed decoder', {}, 'blocked', null, 'tapToPlay'],
  ['an offline camera, whatever the player says', { online: false }, 'playing', null, 'offline'],
  ['an offline camera without a stream', { online: false, streamUrl: null }, 'waiting', null, 'offline'],
  ['an online camera without a stream', { streamUrl: null }, 'waiting', null, 'noVideo'],
  ['no network', {}, 'playing', 'offline', 'noConnection'],
  ['no network and an offline camera', { online: false }, 'waiting', 'offline', 'noConnection'],
  ['an unreachable server', {}, 'failed', 'unreachable', 'noConnection'],
  ['expired URLs', { ...EXPIRED, streamUrl: null }, 'waiting', null, 'connecting'],
  ['expired URLs that cannot be renewed', EXPIRED, 'waiting', 'slow', 'noConnection'],
])('getTileState for %s', (_name, overrides, phase, failure, expectedState) => {
  expect(getTileState({ camera: { ...CAMERA, ...overrides }, failure, now: FIXED_NOW }, phase)).toBe(expectedState);
});

test.each<[string, Partial<Camera>, string | null, boolean]>([
  ["the image's time, not the outage's", { offlineSince: getTimeToday('18:00') }, 'Last image 17:58', true],
  ['that an image has no time', { lastImageAt: null }, 'Last image, time unknown', true],
  [
    "the outage's time without an image",
    { lastImageUrl: null, offlineSince: getTimeToday('18:00') },
    'Since 18:00',
    false,
  ],
  ['nothing more when neither is known', { lastImageUrl: null }, null, false],
  ['no image whose URL has expired', EXPIRED, null, false],
])('an OFFLINE tile gives %s', (_name, overrides, detail, hasStill) => {
  const description = describeTile({ ...CAMERA, ...overrides }, 'offline', createDisplayContext());

  expect(description).toMatchObject({ label: 'OFFLINE', detail, hasStill });
});
