import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Typography } from './Typography';
import { useIsTextLarge } from './useIsTextLarge';

export function KeyValueRow({ label, value }: { label: string; value: string }): ReactElement {
  const isInline = !useIsTextLarge();
  return (
    <View accessible style={[styles.item, isInline && styles.row]}>
      <Typography variant="label" color="textSecondary" style={isInline && styles.label}>
        {label}
      </Typography>
      <Typography style={isInline && styles.value}>{value}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
