import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { textVariants, useTheme, type ColorName, type TextVariant, type Tone } from '../../theme';

const MAX_FONT_SCALE = 2;
/** As in the platforms' own type scales, text that is already large grows less. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.6, headline: 1.6, title: 1.7 };

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Typography({
  variant = 'body',
  color = 'text',
  tone,
  align,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors, tones } = useTheme();
  const textColor = tone ? tones[tone].foreground : colors[color];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[textVariants[variant], { color: textColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}
