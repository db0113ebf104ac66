import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { shortenName } from './shortenName';
import { Typography } from './Typography';
import { useIsCompactLayout } from './useIsCompactLayout';
import { useIsTextLarge } from './useIsTextLarge';

/** A title with less width than this puts the badge on the next line. */
const MIN_TITLE_WIDTH = 88;

export interface ItemLayoutProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Sits at the end of the row, on the title's line on a narrow screen, and under the text when text is large. */
  trailing?: ReactNode;
  /** Small text under `trailing`, such as a distance. */
  detail?: string;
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
  detail,
  hasWideSubtitle = false,
  hasChevron = false,
}: ItemLayoutProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const position = useIsTextLarge() ? 'below' : isCompact || hasWideSubtitle ? 'title' : 'end';
  const detailPosition = isCompact && hasWideSubtitle ? 'below' : position;
  const detailText = detail ? (
    <Typography variant="caption" color="textSecondary" align={detailPosition === 'below' ? 'left' : 'right'}>
      {detailPosition === 'below' ? detail.replace('\n', ' ') : detail}
    </Typography>
  ) : null;

  return (
    <View style={[styles.row, position === 'below' && styles.topAligned]}>
      {leading}
      <View style={styles.text}>
        <View style={styles.line}>
          <Typography numberOfLines={isCompact ? 3 : 2} style={styles.title}>
            {shortenName(title)}
          </Typography>
          {position === 'title' && trailing}
        </View>
        <View style={styles.line}>
          {subtitle ? (
            <Typography variant="label" color="textSecondary" style={styles.text}>
              {subtitle}
            </Typography>
          ) : null}
          {detailPosition === 'title' && detailText && <View style={styles.detail}>{detailText}</View>}
        </View>
        {position === 'below' && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
        {detailPosition === 'below' && detailText}
      </View>
      {position === 'end' && Boolean(trailing || detail) && (
        <View style={styles.trailing}>
          {trailing}
          {detailText}
        </View>
      )}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topAligned: { alignItems: 'flex-start' },
  text: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH },
  detail: { paddingTop: 2 },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '40%' },
  stackedTrailing: { alignItems: 'flex-start', paddingTop: spacing.xs },
  chevron: { alignSelf: 'center' },
});
