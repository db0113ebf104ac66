import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardContainer, Icon, Typography, useIsCompactLayout, type IconName } from '../../components/ui';
import { spacing, useTheme, type Tone } from '../../theme';

/** Keeps the longest title word on one line. Large text in the card shares it, so the title stays the largest. */
export const MAX_TITLE_SCALE = 1.4;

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
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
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
