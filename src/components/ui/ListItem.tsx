import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ItemLayout, type ItemLayoutProps } from './ItemLayout';
import { Touchable } from './Touchable';

interface ListItemProps extends ItemLayoutProps {
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListItem({
  icon,
  tone = 'accent',
  leading = icon && <IconBadge icon={icon} tone={tone} />,
  onPress,
  accessibilityLabel,
  ...layoutProps
}: ListItemProps): ReactElement {
  const content = <ItemLayout leading={leading} {...layoutProps} />;
  if (!onPress) {
    return (
      <View accessible style={styles.item}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} aria-label={accessibilityLabel} style={styles.item}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
