import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps extends Omit<ComponentProps<typeof Touchable>, 'children' | 'style'> {
  label: string;
  isSelected: boolean;
  trailingIcon?: IconName;
}

export function Chip({ label, isSelected, trailingIcon, ...touchableProps }: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'page' : 'text';
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Typography variant={isSelected ? 'labelStrong' : 'label'} color={color} style={styles.label}>
          {label}
        </Typography>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={colors[color]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
