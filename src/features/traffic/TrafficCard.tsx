import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { formatNumber } from '../../lib/format';
import { formatHourRange } from '../../lib/time';
import type { Point, TrafficSummary } from '../../services/api/types';
import { MARKER_COLORS, spacing } from '../../theme';
import { MeasurementCard } from '../detail/MeasurementCard';
import { ReadingTime } from '../detail/ReadingTime';
import { describePoint } from '../points/describePoint';
import { ProportionBar } from './ProportionBar';

/** The latest hour's count, against the usual rush hour where one is known. */
export function TrafficCard({ point, reading }: { point: Point; reading: TrafficSummary }): ReactElement {
  const context = useDisplayContext();
  const { t } = context;
  const { statusLabel, tone, isStale } = describePoint(point, context);
  const { hourStart, total, usualPeakTotal, peakRatio } = reading;
  return (
    <MeasurementCard
      caption={formatHourRange(hourStart)}
      statusLabel={statusLabel}
      tone={tone}
      value={formatNumber(total)}
      unit={t('points.traffic.unit', { count: total })}
      isStale={isStale}
    >
      {peakRatio !== null && (
        <>
          <ProportionBar
            fraction={Math.min(peakRatio, 1)}
            markFraction={peakRatio > 1 ? 1 / peakRatio : undefined}
            color={MARKER_COLORS[isStale ? 'unknown' : point.status]}
          />
          <View accessible style={styles.ratioRow}>
            <Typography variant="labelStrong" color={isStale ? 'textSecondary' : 'text'}>
              {peakRatio.toFixed(2)}
            </Typography>
            <Typography variant="label" color="textSecondary" style={styles.ratioText}>
              {t('points.traffic.ofUsualPeak', { value: formatNumber(usualPeakTotal) })}
            </Typography>
          </View>
        </>
      )}
      {isStale && point.updatedAt !== null && <ReadingTime readAt={point.updatedAt} />}
    </MeasurementCard>
  );
}

const styles = StyleSheet.create({
  ratioRow: { flexDirection: 'row', gap: spacing.xs },
  ratioText: { flex: 1 },
});
