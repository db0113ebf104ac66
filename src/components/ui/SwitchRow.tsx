import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { MARKER_COLORS, spacing, useTheme } from '../../theme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ItemLayout } from './ItemLayout';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, icon, value, onValueChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <ItemLayout leading={icon && <IconBadge icon={icon} tone="accent" />} title={title} subtitle={subtitle} />
      </View>
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onValueChange}
        hitSlop={spacing.md}
        thumbColor={colors.onHeader}
        trackColor={{ false: MARKER_COLORS.unknown, true: colors.accent }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
