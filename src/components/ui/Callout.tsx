import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme, type Tone } from '../../theme';
import { CardContainer } from './CardContainer';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface CalloutProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
}

/** A tinted card that states a verdict. */
export function Callout({ tone, icon, title, message, onPress }: CalloutProps): ReactElement {
  const { foreground } = useTheme().tones[tone];
  return (
    <CardContainer tone={tone} onPress={onPress} style={styles.card}>
      <Icon name={icon} size={24} color={foreground} />
      <View style={styles.text}>
        <Typography variant={onPress ? 'bodyStrong' : 'heading'} tone={tone}>
          {title}
        </Typography>
        {message ? (
          <Typography variant="label" tone={tone}>
            {message}
          </Typography>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={foreground} />}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
