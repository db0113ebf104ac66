import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme, type Tone } from '../../theme';
import { Touchable } from './Touchable';

interface CardContainerProps {
  /** Tints the card with the tone's background. */
  tone?: Tone;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function CardContainer({
  tone,
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardContainerProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const tint = tone && { backgroundColor: tones[tone].background };
  // The neutral tint is too close to the page colour to go without a border.
  const isBorderless = tone !== undefined && tone !== 'neutral';
  const cardStyle = [styles.card, tint, isBorderless && styles.borderless, style];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  borderless: { borderColor: 'transparent' },
}));
