import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/ui';
import type { Camera } from '../../services/api/types';
import { CameraMedia } from './CameraMedia';
import { CameraStatusOverlay } from './CameraStatusOverlay';
import { useCameraPlayback, type CameraListStatus } from './useCameraPlayback';
import { useIsScreenActive } from './useIsVisible';
import type { ZoomControls } from './useZoom';

interface ZoomablePictureProps {
  camera: Camera;
  listStatus: CameraListStatus;
  zoom: ZoomControls;
}

/** Fills its parent with one camera. Give each camera its own `key`. */
export function ZoomablePicture({ camera, listStatus, zoom }: ZoomablePictureProps): ReactElement {
  const playback = useCameraPlayback(camera, listStatus, useIsScreenActive());
  return (
    <View style={styles.frame}>
      <View testID="camera-viewport" style={styles.viewport} {...zoom.viewportProps}>
        <View style={[styles.picture, zoom.pictureStyle]}>
          <CameraMedia camera={camera} playback={playback} />
        </View>
      </View>
      <CameraStatusOverlay playback={playback} size="large" />
      {playback.state === 'tapToPlay' && (
        <Touchable
          aria-label={playback.description.label}
          onPress={() => playback.setPhase('waiting')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  viewport: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  picture: { pointerEvents: 'none' },
});
