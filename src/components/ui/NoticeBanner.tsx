import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

interface NoticeBannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function NoticeBanner({ icon, message, tone = 'warning', style }: NoticeBannerProps): ReactElement {
  const { background, foreground } = useTheme().tones[tone];
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={[styles.banner, { backgroundColor: background }, style]}>
      <Icon name={icon} color={foreground} />
      <Typography variant="label" tone={tone} style={styles.message}>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
});
