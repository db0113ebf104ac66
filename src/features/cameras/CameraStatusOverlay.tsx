import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Typography, useIsCompactLayout, type IconName } from '../../components/ui';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import type { TileState } from './tileState';
import type { CameraPlayback } from './useCameraPlayback';

export type PictureSize = 'small' | 'medium' | 'large';

/** A tile cannot grow with its text. Its accessible name and the full screen carry the same words. */
const MAX_FONT_SCALES: Record<PictureSize, number> = { small: 1.1, medium: 1.25, large: 2 };

const MESSAGE_ICONS: Record<Exclude<TileState, 'live' | 'connecting'>, IconName> = {
  offline: 'videocam-off-outline',
  noConnection: 'cloud-offline-outline',
  tapToPlay: 'play-circle',
  noVideo: 'eye-off-outline',
};

interface CameraStatusOverlayProps {
  playback: CameraPlayback;
  size: PictureSize;
}

/** A corner badge while there is video to see, and otherwise a centred message. */
export function CameraStatusOverlay({ playback, size }: CameraStatusOverlayProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { state, description } = playback;
  const textProps = { color: 'onVideo', align: 'center', maxFontSizeMultiplier: MAX_FONT_SCALES[size] } as const;

  if (state === 'live' || state === 'connecting') {
    return (
      <View style={[styles.badge, badgeOffsets[size], state === 'live' && styles.liveBadge]}>
        <Typography
          variant="captionStrong"
          numberOfLines={1}
          style={size === 'small' && state === 'live' && styles.smallLiveText}
          {...textProps}
        >
          {description.label}
        </Typography>
      </View>
    );
  }

  const isLarge = size === 'large';
  const detail = size === 'small' ? description.time : description.detail;
  const hasIcon = isLarge || (size === 'medium' && !(isCompact && detail));
  return (
    <View style={[styles.message, state === 'noConnection' && styles.opaque]}>
      {hasIcon && <Icon name={MESSAGE_ICONS[state]} size={isLarge ? 40 : 22} color={colors.onVideo} />}
      <Typography variant={isLarge ? 'heading' : size === 'medium' ? 'labelStrong' : 'captionStrong'} {...textProps}>
        {description.label}
      </Typography>
      {detail && (
        <Typography
          variant={isLarge ? 'label' : 'caption'}
          numberOfLines={size === 'small' ? 1 : 2}
          style={size === 'small' && isCompact && styles.compactTime}
          {...textProps}
        >
          {detail}
        </Typography>
      )}
    </View>
  );
}

const badgeOffsets = StyleSheet.create({
  small: { margin: spacing.xs, paddingHorizontal: spacing.xs },
  medium: { margin: 6, paddingHorizontal: 6 },
  large: { margin: spacing.md, paddingHorizontal: spacing.sm, paddingVertical: 2 },
});

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: 5,
    backgroundColor: colors.headerRaised,
    pointerEvents: 'none',
  },
  liveBadge: { backgroundColor: colors.live },
  smallLiveText: { fontSize: 10, lineHeight: 14 },
  compactTime: { fontSize: 10 },
  message: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
  // The player keeps trying behind this message while the server is unreachable.
  opaque: { backgroundColor: colors.video },
}));
