import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';

const BAR_HEIGHT = 10;

interface ProportionBarProps {
  /** The filled part, from 0 to 1. */
  fraction: number;
  color: string;
  /** Where to draw a tick, from 0 to 1. */
  markFraction?: number;
}

/** A decorative bar. The text beside it gives the value. */
export function ProportionBar({ fraction, color, markFraction }: ProportionBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {fraction > 0 && <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />}
      {markFraction !== undefined && <View style={[styles.mark, { left: `${markFraction * 100}%` }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.input },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT / 2, borderRadius: radii.pill },
  mark: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -2, backgroundColor: colors.text },
}));
