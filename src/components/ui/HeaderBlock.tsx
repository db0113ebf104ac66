import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { ICON_BUTTON_INSET } from './IconButton';
import { Typography } from './Typography';

interface HeaderBlockProps {
  caption: string;
  /** An icon button at the end of the caption's row. */
  action?: ReactNode;
  children: ReactNode;
}

/** The navy block at the top of a screen's scrolling body. It spans the body's gutters. */
export function HeaderBlock({ caption, action, children }: HeaderBlockProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <View style={styles.captionRow}>
        <Typography color="onHeaderSecondary" style={styles.caption}>
          {caption}
        </Typography>
        <View style={styles.action}>{action}</View>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** A figure inside the header block. Tiles in a wrapping row share its spare width. */
export function HeaderStat({ value, label }: { value: string; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.stat}>
      <Typography variant="title" color="onHeader">
        {value}
      </Typography>
      <Typography variant="caption" color="onHeaderSecondary">
        {label}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    marginHorizontal: -spacing.gutter,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.header,
  },
  captionRow: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  caption: { flex: 1 },
  action: { marginRight: -ICON_BUTTON_INSET },
  content: { gap: spacing.md },
  stat: {
    flexGrow: 1,
    minWidth: 76,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.headerRaised,
  },
}));
