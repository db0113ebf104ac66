import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';
import { useIsCompactLayout } from './useIsCompactLayout';

export interface ItemLayoutProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Sits at the end of the row, or under the text in a compact layout. */
  trailing?: ReactNode;
  /** Puts `trailing` on the title's line, which leaves the subtitle the full width. */
  hasWideSubtitle?: boolean;
  hasChevron?: boolean;
}

/** The icon, two lines of text and badge that list items and summary cards share. */
export function ItemLayout({
  title,
  subtitle,
  leading,
  trailing,
  hasWideSubtitle = false,
  hasChevron = false,
}: ItemLayoutProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const position = isCompact ? 'below' : hasWideSubtitle ? 'title' : 'end';
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Typography numberOfLines={isCompact ? 3 : 2} style={styles.text}>
            {title}
          </Typography>
          {trailing && position === 'title' ? <View style={styles.titleTrailing}>{trailing}</View> : null}
        </View>
        {subtitle ? (
          <Typography variant="label" color="textSecondary">
            {subtitle}
          </Typography>
        ) : null}
        {trailing && position === 'below' ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {trailing && position === 'end' ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  titleTrailing: { alignItems: 'flex-end', maxWidth: '55%' },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '40%' },
  stackedTrailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
