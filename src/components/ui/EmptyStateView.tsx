import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface EmptyStateViewProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyStateView({ icon, title, message, children }: EmptyStateViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.root}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={28} color={colors.accent} />
      </View>
      <Typography variant="bodyStrong" role="heading" align="center" style={styles.title}>
        {title}
      </Typography>
      {message ? (
        <Typography variant="label" color="textSecondary" align="center">
          {message}
        </Typography>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    width: 64,
    height: 64,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  title: { maxWidth: 264 },
  actions: { gap: spacing.sm, minWidth: 180, maxWidth: '100%', marginTop: spacing.md },
}));
