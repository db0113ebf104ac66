import { useEffect, useState } from 'react';

import { useDisplayContext } from '../../hooks/useDisplayContext';
import type { Resource } from '../../hooks/useResource';
import type { Camera } from '../../services/api/types';
import type { PlaybackPhase } from './player/playbackMonitor';
import { describeTile, getTileState, isStreamAvailable, type TileDescription, type TileState } from './tileState';

const RETRY_DELAY_MS = 30_000;

/** The request that lists the cameras. Its `refresh` brings fresh media URLs. */
export type CameraListStatus = Pick<Resource<unknown>, 'failure' | 'refresh'>;

export interface CameraPlayback {
  state: TileState;
  description: TileDescription;
  hasPlayer: boolean;
  setPhase: (phase: PlaybackPhase) => void;
}

export function useCameraPlayback(
  camera: Camera,
  { failure, refresh }: CameraListStatus,
  isVisible: boolean,
): CameraPlayback {
  const context = useDisplayContext();
  const input = { camera, failure, now: context.now };
  const canPlay = isVisible && isStreamAvailable(input);

  const [phase, setPhase] = useState<PlaybackPhase>('waiting');
  if (!canPlay && phase !== 'waiting') setPhase('waiting');

  useEffect(() => {
    if (phase !== 'failed') return;
    let isCancelled = false;
    const timer = setTimeout(async () => {
      await refresh();
      if (!isCancelled) setPhase('waiting');
    }, RETRY_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [phase, refresh]);

  // The failure may be the server's or the network's, which only the list request can tell.
  useEffect(() => {
    if (phase === 'failed') void refresh();
  }, [phase, refresh]);

  const state = getTileState(input, phase);
  return {
    state,
    description: describeTile(camera, state, context),
    hasPlayer: canPlay && (phase === 'waiting' || phase === 'playing'),
    setPhase,
  };
}
