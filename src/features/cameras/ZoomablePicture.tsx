import type { ReactElement, ReactNode } from 'react';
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
  /** Drawn over the picture, and not zoomed. */
  children?: ReactNode;
}

/** Fills its parent with one camera. Give each camera its own `key`. */
export function ZoomablePicture({ camera, listStatus, zoom, children }: ZoomablePictureProps): ReactElement {
  const playback = useCameraPlayback(camera, listStatus, useIsScreenActive());
  return (
    <View style={styles.frame}>
      <View testID="camera-viewport" style={styles.viewport} {...zoom.viewportProps}>
        <View style={[styles.passive, zoom.pictureStyle]}>
          <CameraMedia camera={camera} playback={playback} />
        </View>
      </View>
      <View style={[styles.passive, zoom.coveredSize]}>
        <CameraStatusOverlay playback={playback} size="large" />
        {children}
      </View>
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
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  viewport: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  passive: { pointerEvents: 'none' },
});
