import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';

import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { radii, spacing, useTheme } from '../../theme';
import { CardContainer } from './CardContainer';
import { ICON_BADGE_SIZE } from './IconBadge';
import { ListCard } from './ListCard';

const PULSE_DURATION_MS = 1600;

interface SkeletonLoaderProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** One placeholder block. */
export function SkeletonLoader({ width = '100%', height, radius = radii.control }: SkeletonLoaderProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.input }} />;
}

/** Pulses its placeholder blocks together, and reads as one "Loading" element. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.loop(
      Animated.timing(progress, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={{ opacity }}>
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonLoader width={ICON_BADGE_SIZE} height={ICON_BADGE_SIZE} />
            <View style={styles.lines}>
              <SkeletonLoader width={index % 2 === 0 ? '80%' : '65%'} height={14} />
              <SkeletonLoader width="45%" height={12} />
            </View>
            <SkeletonLoader width={64} height={24} radius={radii.pill} />
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

/** A card with a heading and a body block of `height` points. */
export function CardSkeleton({ height = 120 }: { height?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <CardContainer style={styles.card}>
        <SkeletonLoader width="40%" height={18} />
        <SkeletonLoader height={height} />
      </CardContainer>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
  card: { gap: spacing.lg },
});
