const START_TIMEOUT_MS = 30_000;
const STALL_TIMEOUT_MS = 10_000;
/** Four of the page's progress reports. */
const LIVE_TIMEOUT_MS = 2000;

/** `waiting` covers both the start and a short stall. `blocked` means that the phone cannot decode the stream now. */
export type PlaybackPhase = 'waiting' | 'playing' | 'failed' | 'blocked';

interface PlaybackMonitor {
  start(): void;
  recordProgress(): void;
  stop(): void;
}

/** Derives the phase from progress reports. It runs in the app, so a page that hangs also loses LIVE. */
export function createPlaybackMonitor(onPhaseChange: (phase: PlaybackPhase) => void): PlaybackMonitor {
  let timers: ReturnType<typeof setTimeout>[] = [];

  function stop(): void {
    timers.forEach(clearTimeout);
    timers = [];
  }

  function schedulePhase(phase: PlaybackPhase, delayMs: number): void {
    timers.push(setTimeout(() => onPhaseChange(phase), delayMs));
  }

  return {
    start() {
      stop();
      onPhaseChange('waiting');
      schedulePhase('failed', START_TIMEOUT_MS);
    },
    recordProgress() {
      stop();
      onPhaseChange('playing');
      schedulePhase('waiting', LIVE_TIMEOUT_MS);
      schedulePhase('failed', STALL_TIMEOUT_MS);
    },
    stop,
  };
}
