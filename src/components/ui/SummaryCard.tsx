import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { CardContainer } from './CardContainer';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { IconLabel } from './IconLabel';
import { ItemLayout } from './ItemLayout';
import { Typography } from './Typography';

interface SummaryCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  badge?: ReactNode;
  value: string;
  /** Shows `value` as a sentence in secondary text, for a message in place of a reading. */
  isValueMissing?: boolean;
  footnote?: string | null;
  footnoteIcon?: IconName;
  /** Greys `value`. */
  isMuted?: boolean;
  /** Leave out when `children` holds buttons, because buttons cannot nest. */
  onPress?: () => void;
  children?: ReactNode;
}

export function SummaryCard({
  icon,
  tone,
  title,
  subtitle,
  badge,
  value,
  isValueMissing = false,
  footnote,
  footnoteIcon,
  isMuted = false,
  onPress,
  children,
}: SummaryCardProps): ReactElement {
  return (
    <CardContainer onPress={onPress} style={styles.card}>
      <ItemLayout
        leading={<IconBadge icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
        trailing={badge}
        hasWideSubtitle
      />
      <View style={styles.valueRow}>
        <Typography
          variant={isValueMissing ? 'label' : 'heading'}
          color={isMuted || isValueMissing ? 'textSecondary' : 'text'}
          style={styles.value}
        >
          {value}
        </Typography>
        {footnote ? <IconLabel variant="caption" icon={footnoteIcon} text={footnote} /> : null}
      </View>
      {children}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexShrink: 1 },
});
