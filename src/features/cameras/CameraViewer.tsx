import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, ListCard, ListItem, TitleBar, Typography } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { joinDetails } from '../../lib/format';
import type { Camera } from '../../services/api/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { getSiteName } from '../sites/getSiteName';
import type { CameraListStatus } from './useCameraPlayback';
import { useZoom } from './useZoom';
import { ViewerControls } from './ViewerControls';
import { ZoomablePicture } from './ZoomablePicture';

interface CameraViewerProps {
  camera: Camera;
  /** The cameras of the current filter, which include `camera`. */
  cameras: readonly Camera[];
  listStatus: CameraListStatus;
  onSelectCamera: (cameraId: string) => void;
  onOpenSite: (siteId: string) => void;
}

/** The picture keeps its place in the tree in both orientations, so rotating does not restart the video. */
export function CameraViewer(props: CameraViewerProps): ReactElement {
  const { camera, cameras, listStatus, onSelectCamera, onOpenSite } = props;
  const styles = useStyles();
  const { t, language } = useDisplayContext();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const zoom = useZoom(camera.id);

  const isLandscape = width > height;
  const siteName = getSiteName(camera, language);
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View style={[styles.viewer, safeArea, isLandscape && styles.landscapeViewer]}>
      <StatusBar style="light" hidden={isLandscape} />
      {isLandscape ? (
        <View style={styles.rail}>
          <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
          <IconButton
            icon="information-circle-outline"
            label={t('cameras.viewer.openSite')}
            onPress={() => onOpenSite(camera.siteId)}
          />
        </View>
      ) : (
        <TitleBar title={siteName} subtitle={joinDetails([camera.name, camera.roadNo])} onBack={navigation.goBack} />
      )}

      <ZoomablePicture key={camera.id} camera={camera} listStatus={listStatus} zoom={zoom}>
        {isLandscape && (
          <View style={styles.caption}>
            <Typography variant="label" color="onVideo" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {joinDetails([siteName, camera.name, camera.roadNo])}
            </Typography>
          </View>
        )}
      </ZoomablePicture>

      <View style={isLandscape ? styles.controlRail : styles.footer}>
        {!isLandscape && (
          <Typography variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
            {t('cameras.viewer.hint')}
          </Typography>
        )}
        <ViewerControls
          index={cameras.indexOf(camera)}
          cameraCount={cameras.length}
          onSelectIndex={(index) => onSelectCamera((cameras[index] ?? camera).id)}
          zoom={zoom}
          isVertical={isLandscape}
        />
        {!isLandscape && (
          <ListCard>
            <ListItem
              icon="information-circle"
              title={t('cameras.viewer.openSite')}
              hasChevron
              onPress={() => onOpenSite(camera.siteId)}
            />
          </ListCard>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.video },
  landscapeViewer: { flexDirection: 'row' },
  rail: { justifyContent: 'space-between', padding: spacing.sm },
  controlRail: { justifyContent: 'center', padding: spacing.sm },
  footer: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.md },
  caption: {
    position: 'absolute',
    bottom: spacing.md,
    left: spacing.md,
    maxWidth: '80%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
