import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, textVariants, useTheme, type TextVariant, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface IconLabelProps {
  text: string;
  icon?: IconName;
  variant?: TextVariant;
  tone?: Tone;
  maxFontSizeMultiplier?: number;
}

/** Secondary text, led by an optional icon of the same size and colour. */
export function IconLabel({
  text,
  icon,
  variant = 'label',
  tone = 'neutral',
  ...textProps
}: IconLabelProps): ReactElement {
  const { foreground } = useTheme().tones[tone];
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={textVariants[variant].fontSize + 2} color={foreground} />}
      <Typography variant={variant} tone={tone} style={styles.text} {...textProps}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
