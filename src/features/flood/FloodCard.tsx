import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconLabel, Typography, type IconName } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { formatNumber } from '../../lib/format';
import type { FloodSummary, FloodTrend, Point } from '../../services/api/types';
import { spacing } from '../../theme';
import { ConditionCard, MAX_TITLE_SCALE } from '../detail/ConditionCard';
import { ReadingTime } from '../detail/ReadingTime';
import { describePoint } from '../points/describePoint';
import { formatWaterDepth } from '../points/describeReading';

const TREND_ICONS: Record<FloodTrend, IconName> = {
  rising: 'trending-up',
  steady: 'arrow-forward',
  falling: 'trending-down',
};

/** Passability first, then the level, depth, trend and time. */
export function FloodCard({ point, reading }: { point: Point; reading: FloodSummary }): ReactElement {
  const context = useDisplayContext();
  const { t } = context;
  const { statusLabel, valueText, tone } = describePoint(point, context);
  const { level, passable, waterCm, trend, waterChangeCmPerHour } = reading;
  const summary = [
    passable === false && level !== 'normal' && t(`points.flood.level.${level}`),
    passable === true && t('points.flood.passable'),
    waterCm !== null && formatWaterDepth(waterCm, t),
  ]
    .filter(Boolean)
    .join(t('points.listSeparator'));

  return (
    <ConditionCard caption={t('points.kind.flood')} icon="water" tone={tone} title={statusLabel ?? valueText}>
      <View style={styles.summaryRow}>
        {summary !== '' && (
          <Typography variant="title" tone={tone} maxFontSizeMultiplier={MAX_TITLE_SCALE} style={styles.summary}>
            {summary}
          </Typography>
        )}
        {trend !== null && waterChangeCmPerHour !== null && (
          <IconLabel
            icon={TREND_ICONS[trend]}
            tone={tone}
            text={t(`points.flood.change.${trend}`, { value: formatNumber(Math.abs(waterChangeCmPerHour)) })}
          />
        )}
      </View>
      {passable === null && level !== 'normal' && <IconLabel tone={tone} text={t('points.flood.passabilityUnknown')} />}
      <ReadingTime readAt={reading.readAt} tone={tone} />
    </ConditionCard>
  );
}

const styles = StyleSheet.create({
  summaryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  summary: { flexShrink: 1 },
});
