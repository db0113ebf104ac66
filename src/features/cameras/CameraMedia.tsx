import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppConfig } from '../../hooks/useServices';
import { toEpochMs } from '../../lib/time';
import type { Camera } from '../../services/api/types';
import { useTheme } from '../../theme';
import { CameraStill } from './CameraStill';
import { StreamPlayer } from './player/StreamPlayer';
import type { CameraPlayback } from './useCameraPlayback';

interface CameraMediaProps {
  camera: Camera;
  playback: CameraPlayback;
}

/** The video or the last image, filling the parent without being cropped. */
export function CameraMedia({ camera, playback }: CameraMediaProps): ReactElement {
  const { apiUrl } = useAppConfig();
  const { colors } = useTheme();
  const { state, description, hasPlayer, setPhase } = playback;

  return (
    <View aria-hidden style={styles.media}>
      {hasPlayer && (
        <StreamPlayer
          url={`${apiUrl}${camera.streamUrl}`}
          expiresAt={toEpochMs(camera.mediaExpiresAt)}
          onPhaseChange={setPhase}
        />
      )}
      {/* Dims a stalled frame, so that it is not taken for live video. */}
      {state === 'connecting' && (
        <View style={[styles.spinner, { backgroundColor: colors.scrim }]}>
          <ActivityIndicator color={colors.onVideo} animating={hasPlayer} />
        </View>
      )}
      {description.hasStill && <CameraStill key={camera.lastImageAt} url={`${apiUrl}${camera.lastImageUrl}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  media: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  spinner: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});
