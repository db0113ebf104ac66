import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardContainer, CardHeading, Typography, useIsTextLarge } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { formatNumber } from '../../lib/format';
import { isReadingStale } from '../../lib/staleness';
import { formatHourRange, HOUR_MS, toEpochMs } from '../../lib/time';
import type { TrafficDetail } from '../../services/api/types';
import { MARKER_COLORS, spacing, useTheme } from '../../theme';
import { ProportionBar } from './ProportionBar';
import { listVehicleShares } from './vehicleShares';

export function VehicleTypesCard({ detail }: { detail: TrafficDetail }): ReactElement | null {
  const { t, now } = useDisplayContext();
  const { colors } = useTheme();
  const isBarInline = !useIsTextLarge();
  const shares = listVehicleShares(detail.byType, t);
  if (shares.length === 0) return null;

  const isStale = isReadingStale(toEpochMs(detail.hourStart) + HOUR_MS, now);
  return (
    <CardContainer>
      <CardHeading title={t('points.traffic.vehicleTypes')} detail={formatHourRange(detail.hourStart)} />
      {shares.map(({ vehicleType, label, vehicleCount, fraction }) => {
        const bar = <ProportionBar fraction={fraction} color={isStale ? MARKER_COLORS.unknown : colors.accent} />;
        return (
          <View key={vehicleType} accessible style={styles.item}>
            <View style={styles.row}>
              <Typography variant="label" color="textSecondary" style={isBarInline ? styles.labelColumn : styles.fill}>
                {label}
              </Typography>
              {isBarInline && <View style={styles.fill}>{bar}</View>}
              <Typography
                variant="labelStrong"
                color={isStale ? 'textSecondary' : 'text'}
                align="right"
                style={styles.count}
              >
                {formatNumber(vehicleCount)}
              </Typography>
              <Typography
                variant="caption"
                color="textSecondary"
                align="right"
                style={[styles.percent, !isBarInline && styles.widePercent]}
              >
                {`${formatNumber(fraction * 100)}%`}
              </Typography>
            </View>
            {!isBarInline && bar}
          </View>
        );
      })}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  labelColumn: { width: 88 },
  fill: { flex: 1 },
  count: { minWidth: 44 },
  percent: { minWidth: 32 },
  widePercent: { minWidth: 64 },
});
