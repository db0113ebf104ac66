import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Touchable, type IconName } from '../../components/ui';
import { createThemedStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE, radii, useTheme } from '../../theme';

const VISIBLE_SIZE = 40;

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A round button that floats over the map. */
export function MapButton({ icon, label, onPress }: MapButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={styles.circle}>
        <Icon name={icon} color={colors.text} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  circle: {
    ...FLOATING_SHADOW,
    width: VISIBLE_SIZE,
    height: VISIBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
