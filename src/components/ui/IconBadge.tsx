import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

export const ICON_BADGE_SIZE = 40;

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  isRound?: boolean;
}

export function IconBadge({ icon, tone, isRound = false }: IconBadgeProps): ReactElement {
  const { background, foreground } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, isRound && styles.round, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: ICON_BADGE_SIZE,
    height: ICON_BADGE_SIZE,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radii.pill },
});
