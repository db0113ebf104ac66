import type { CameraBehavior } from './cameraUrls';
import {
  getSegmentExtension,
  getSegmentFormat,
  INIT_FILE_NAME,
  SEGMENT_SECONDS,
  SEGMENTS_PER_LOOP,
  type SceneName,
} from './scenes';

const WINDOW_SEGMENT_COUNT = 6;
const FREEZING_PLAY_MS = 40_000;
const FREEZING_CYCLE_MS = 90_000;

/** Returns the time of the camera's newest video. It stands still during a freeze. */
export function getStreamTime(behavior: CameraBehavior, now: number): number {
  if (behavior !== 'freezing') return now;
  const cycleStart = now - (now % FREEZING_CYCLE_MS);
  return Math.min(now, cycleStart + FREEZING_PLAY_MS);
}

/** Builds a sliding window over the looping scene. Timestamps restart with each loop, which is a discontinuity. */
export function buildLivePlaylist(scene: SceneName, streamTime: number): string {
  const firstSequence = Math.floor(streamTime / (SEGMENT_SECONDS * 1000)) - WINDOW_SEGMENT_COUNT;
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequence}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(firstSequence / SEGMENTS_PER_LOOP)}`,
  ];
  if (getSegmentFormat(scene) === 'fmp4') lines.push(`#EXT-X-MAP:URI="${INIT_FILE_NAME}"`);

  for (let sequence = firstSequence; sequence < firstSequence + WINDOW_SEGMENT_COUNT; sequence += 1) {
    if (sequence > firstSequence && sequence % SEGMENTS_PER_LOOP === 0) lines.push('#EXT-X-DISCONTINUITY');
    lines.push(`#EXTINF:${SEGMENT_SECONDS.toFixed(3)},`, `${sequence}.${getSegmentExtension(scene)}`);
  }
  return `${lines.join('\n')}\n`;
}
