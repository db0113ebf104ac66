import { startNativeEngine } from '../engine';
import { DECODER_TIMEOUT_MS, SAMPLE_INTERVAL_MS, watchVideo } from '../watchVideo';

function startWatching({ bufferedSeconds = 0, isSourceAdvancing = true } = {}) {
  const listeners: Record<string, () => void> = {};
  const video = {
    currentTime: 0,
    seeking: false,
    error: null as { code: number } | null,
    buffered: { length: 1, start: () => 0, end: () => bufferedSeconds },
    addEventListener: (type: string, listener: () => void) => (listeners[type] = listener),
  };
  const events: string[] = [];
  const engine = { renewUrl: jest.fn(), isSourceAdvancing: () => isSourceAdvancing };
  watchVideo(video as unknown as HTMLVideoElement, engine, (event) => events.push(event));
  return { video, events, dispatchEvent: (type: string) => listeners[type]?.() };
}

it('progress is reported only for a sample in which currentTime advanced', () => {
  const { video, events } = startWatching();

  video.currentTime = 0.5;
  jest.advanceTimersByTime(5 * SAMPLE_INTERVAL_MS);

  expect(events).toEqual(['progress']);
});

it('a seek is not progress', () => {
  const { video, events, dispatchEvent } = startWatching();

  video.currentTime = 6;
  dispatchEvent('seeking');
  jest.advanceTimersByTime(SAMPLE_INTERVAL_MS);

  expect(events).toEqual([]);
});

it('buffered video of a frozen camera is not progress', () => {
  const { video, events } = startWatching({ isSourceAdvancing: false });

  video.currentTime = 0.5;
  jest.advanceTimersByTime(SAMPLE_INTERVAL_MS);

  expect(events).toEqual([]);
});

it.each([
  [6, ['decoderError']],
  [0, []],
])('a standstill with %d s buffered reports %j', (bufferedSeconds, expectedEvents) => {
  const { events } = startWatching({ bufferedSeconds });

  jest.advanceTimersByTime(2 * DECODER_TIMEOUT_MS);

  expect(events).toEqual(expectedEvents);
});

it.each([
  [2, 'streamError'],
  [3, 'decoderError'],
  [4, 'streamError'],
])('media error code %d is a %s', (code, expectedEvent) => {
  const { video, events, dispatchEvent } = startWatching();

  video.error = { code };
  dispatchEvent('error');

  expect(events).toEqual([expectedEvent]);
});

it('refused autoplay is a failure of the phone, not of the stream', async () => {
  const video = { play: () => Promise.reject({ name: 'NotAllowedError' }) };
  const postEvent = jest.fn();

  startNativeEngine(video as unknown as HTMLVideoElement, 'https://api.kilopost.test/stream.m3u8', postEvent);
  await jest.advanceTimersByTimeAsync(0);

  expect(postEvent.mock.calls).toEqual([['decoderError']]);
});
