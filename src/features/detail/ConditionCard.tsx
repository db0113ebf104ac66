import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardContainer, Icon, Typography, useIsCompactLayout, type IconName } from '../../components/ui';
import { spacing, useTheme, type Tone } from '../../theme';

interface ConditionCardProps {
  caption: string;
  icon: IconName;
  tone: Tone;
  title: string;
  children?: ReactNode;
}

/** A tinted card that answers with one large word. */
export function ConditionCard({ caption, icon, tone, title, children }: ConditionCardProps): ReactElement {
  const { foreground } = useTheme().tones[tone];
  const isCompact = useIsCompactLayout();
  return (
    <CardContainer tone={tone} style={styles.card}>
      <Typography variant="label" tone={tone}>
        {caption}
      </Typography>
      <View style={styles.titleRow}>
        <Icon name={icon} size={30} color={foreground} />
        <Typography
          variant={isCompact ? 'headline' : 'display'}
          tone={tone}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Typography>
      </View>
      {children}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
