import type { FailureCause } from '../../hooks/useResource';
import type { DisplayContext } from '../../lib/displayContext';
import { formatTimestamp, toEpochMs } from '../../lib/time';
import type { Camera } from '../../services/api/types';
import type { PlaybackPhase } from './player/playbackMonitor';

export type TileState = 'connecting' | 'live' | 'offline' | 'noConnection' | 'tapToPlay' | 'noVideo';

interface TileInput {
  camera: Camera;
  /** The failure of the request that lists the camera. */
  failure: FailureCause | null;
  now: number;
}

export interface TileDescription {
  label: string;
  /** The time of the last image or, without one, of the outage. */
  detail: string | null;
  /** `detail` without its words, for a small tile. */
  time: string | null;
  hasStill: boolean;
}

const PHASE_STATES: Record<PlaybackPhase, TileState> = {
  waiting: 'connecting',
  playing: 'live',
  failed: 'offline',
  blocked: 'tapToPlay',
};

const STATES_WITH_STILL: TileState[] = ['offline', 'tapToPlay', 'noVideo'];

/** A camera that is restored from the device's cache has no URLs and counts as expired. */
function isMediaExpired(camera: Camera, now: number): boolean {
  return toEpochMs(camera.mediaExpiresAt) <= now;
}

export function isStreamAvailable({ camera, failure, now }: TileInput): boolean {
  return failure !== 'offline' && camera.online && camera.streamUrl !== null && !isMediaExpired(camera, now);
}

export function getTileState(input: TileInput, phase: PlaybackPhase): TileState {
  const { camera, failure, now } = input;
  // Advancing video proves the connection, whatever became of the last list request.
  if (phase === 'playing' && isStreamAvailable(input)) return 'live';
  if (failure === 'offline' || failure === 'unreachable') return 'noConnection';
  if (!camera.online) return 'offline';
  if (isMediaExpired(camera, now)) return failure === null ? 'connecting' : 'noConnection';
  if (camera.streamUrl === null) return 'noVideo';
  return PHASE_STATES[phase];
}

export function describeTile(camera: Camera, state: TileState, { t, language, now }: DisplayContext): TileDescription {
  const label = state === 'noConnection' ? t('common.noConnection') : t(`cameras.state.${state}`);
  const hasStill = STATES_WITH_STILL.includes(state) && camera.lastImageUrl !== null && !isMediaExpired(camera, now);
  // With no-break spaces, a narrow tile wraps before the time and not inside it.
  const formatUnbrokenTimestamp = (instant: string): string =>
    formatTimestamp(instant, now, language).replace(/ /g, '\u00A0');

  if (hasStill) {
    const time = camera.lastImageAt && formatUnbrokenTimestamp(camera.lastImageAt);
    return { label, detail: time ? t('cameras.lastImage', { time }) : t('cameras.lastImageUndated'), time, hasStill };
  }
  if (state === 'offline' && camera.offlineSince) {
    const time = formatUnbrokenTimestamp(camera.offlineSince);
    return { label, detail: t('cameras.offlineSince', { time }), time, hasStill };
  }
  return { label, detail: null, time: null, hasStill };
}
