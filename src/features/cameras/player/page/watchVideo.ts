import type { Engine, PostEvent } from './engine';

export const SAMPLE_INTERVAL_MS = 500;
/** Shorter than the app's stall timeout, so that a stuck decoder is reported before the tile goes OFFLINE. */
export const DECODER_TIMEOUT_MS = 8000;

const MIN_ADVANCE_SECONDS = 0.05;
const MIN_BUFFERED_SECONDS = 2;
const MEDIA_ERR_DECODE = 3;

function getBufferedSeconds({ buffered, currentTime }: HTMLVideoElement): number {
  for (let index = 0; index < buffered.length; index += 1) {
    const isInRange = buffered.start(index) <= currentTime && currentTime < buffered.end(index);
    if (isInRange) return buffered.end(index) - currentTime;
  }
  return 0;
}

/** Posts `progress` for each sample in which live video advanced, and reports the element's failures. */
export function watchVideo(video: HTMLVideoElement, engine: Engine, postEvent: PostEvent): void {
  let previousTime = video.currentTime;
  let stuckMs = 0;

  // hls.js seeks to escape a stall, and that jump is not playback.
  video.addEventListener('seeking', () => {
    previousTime = video.currentTime;
  });
  video.addEventListener('error', () =>
    postEvent(video.error?.code === MEDIA_ERR_DECODE ? 'decoderError' : 'streamError'),
  );

  setInterval(() => {
    const hasAdvanced = !video.seeking && video.currentTime - previousTime > MIN_ADVANCE_SECONDS;
    previousTime = video.currentTime;
    if (hasAdvanced && engine.isSourceAdvancing()) postEvent('progress');

    // A phone that has run out of decoders may fire no error: the video is buffered but does not move.
    const isStuck = !hasAdvanced && getBufferedSeconds(video) >= MIN_BUFFERED_SECONDS;
    stuckMs = isStuck ? stuckMs + SAMPLE_INTERVAL_MS : 0;
    if (stuckMs === DECODER_TIMEOUT_MS) postEvent('decoderError');
  }, SAMPLE_INTERVAL_MS);
}
