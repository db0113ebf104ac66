import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { shortenName, Touchable, Typography } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { joinDetails } from '../../lib/format';
import type { Camera } from '../../services/api/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { getSiteName } from '../sites/getSiteName';
import { CameraMedia } from './CameraMedia';
import { CameraStatusOverlay, type PictureSize } from './CameraStatusOverlay';
import { useCameraPlayback, type CameraListStatus } from './useCameraPlayback';
import { useIsVisible } from './useIsVisible';

export const PICTURE_ASPECT_RATIO = 16 / 9;

/** A tile cannot widen, so larger text would only cut the names. Full screen shows them too. */
const MAX_CAPTION_SCALES: Record<PictureSize, number> = { small: 1.1, medium: 1.4, large: 2 };

interface CameraTileProps {
  camera: Camera;
  listStatus: CameraListStatus;
  size: PictureSize;
  /** Names the site too, where the tiles belong to several sites. */
  showsSite: boolean;
  onPress: (cameraId: string) => void;
}

export function CameraTile({ camera, listStatus, size, showsSite, onPress }: CameraTileProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const pictureRef = useRef<View>(null);
  const playback = useCameraPlayback(camera, listStatus, useIsVisible(pictureRef));

  const isSmall = size === 'small';
  const title = showsSite ? getSiteName(camera, language) : camera.name;
  const subtitle = showsSite ? joinDetails([camera.name, isSmall ? null : camera.roadNo]) : null;
  const maxCaptionScale = MAX_CAPTION_SCALES[size];
  const { label, detail } = playback.description;

  return (
    <Touchable
      aria-label={[title, subtitle, label, detail].filter(Boolean).join(', ')}
      onPress={() => onPress(camera.id)}
      style={[styles.tile, isSmall && styles.smallTile]}
    >
      <View ref={pictureRef} testID="camera-picture" style={styles.picture}>
        <CameraMedia camera={camera} playback={playback} />
        <CameraStatusOverlay playback={playback} size={size} />
      </View>
      <View style={isSmall ? styles.smallCaption : styles.caption}>
        <Typography
          variant={isSmall ? 'captionStrong' : 'labelStrong'}
          numberOfLines={2}
          maxFontSizeMultiplier={maxCaptionScale}
        >
          {shortenName(title)}
        </Typography>
        {subtitle && (
          <Typography variant="caption" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={maxCaptionScale}>
            {subtitle}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  smallTile: { borderRadius: radii.control },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO, overflow: 'hidden', backgroundColor: colors.video },
  caption: { paddingHorizontal: 10, paddingVertical: 6 },
  smallCaption: { paddingHorizontal: 6, paddingVertical: spacing.xs },
}));
