import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme, type Tone } from '../../theme';
import { CardContainer } from './CardContainer';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';
import { useIsCompactLayout } from './useIsCompactLayout';

interface CalloutProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
  /** Shows what `onPress` does. */
  actionIcon?: IconName;
}

/** A tinted card that states a verdict. In a compact layout, the message takes the card's full width. */
export function Callout({
  tone,
  icon,
  title,
  message,
  onPress,
  actionIcon = 'chevron-forward',
}: CalloutProps): ReactElement {
  const { foreground } = useTheme().tones[tone];
  const isCompact = useIsCompactLayout();
  const messageText = message ? (
    <Typography variant="label" tone={tone}>
      {message}
    </Typography>
  ) : null;
  return (
    <CardContainer tone={tone} onPress={onPress} style={styles.card}>
      <View style={[styles.row, isCompact && styles.compactRow]}>
        <Icon name={icon} size={24} color={foreground} />
        <View style={styles.text}>
          <Typography variant="bodyStrong" tone={tone}>
            {title}
          </Typography>
          {!isCompact && messageText}
        </View>
        {onPress && <Icon name={actionIcon} size={18} color={foreground} />}
      </View>
      {isCompact && messageText}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactRow: { gap: spacing.sm },
  text: { flex: 1 },
});
