import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarChart, formatSampleTime, LineChart, TIME_UNIT_MS, type TimeUnit } from '../../components/charts';
import { CardContainer, CardHeading, IconLabel, Typography } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { isReadingStale } from '../../lib/staleness';
import type { MetricSeries } from '../../services/api/types';
import { spacing } from '../../theme';
import { aggregateBuckets, formatMetricValue, getMetricName, listChartSamples } from './metrics';

const FULL_PERCENT = 100;

interface MetricCardProps {
  series: MetricSeries;
  bucketSize: TimeUnit;
}

/** Draws a summed metric as bars, and an averaged one as a line. */
export function MetricCard({ series, bucketSize }: MetricCardProps): ReactElement {
  const context = useDisplayContext();
  const { t, now } = context;
  const { metric, unit, aggregation } = series;
  const name = getMetricName(metric, t);
  const bucketLabel = t(`staff.stats.bucket.${aggregation}.${bucketSize}`);
  const samples = listChartSamples(series);
  const overallValue = aggregateBuckets(series);
  const latestTime = samples.filter((sample) => sample.value !== null).at(-1)?.time;
  const latestEndTime = (latestTime ?? 0) + TIME_UNIT_MS[bucketSize];
  const isStale = latestTime !== undefined && isReadingStale(latestEndTime, now);
  const Chart = aggregation === 'sum' ? BarChart : LineChart;

  return (
    <CardContainer>
      <CardHeading title={name} detail={bucketLabel} />
      {overallValue !== null && (
        <View accessible style={styles.summary}>
          <Typography variant="title" color={isStale ? 'textSecondary' : 'text'}>
            {formatMetricValue(overallValue, unit, t)}
          </Typography>
          <Typography variant="label" color="textSecondary">
            {t(`staff.stats.summary.${aggregation}`)}
          </Typography>
        </View>
      )}
      <Chart
        samples={samples}
        label={`${name}, ${bucketLabel}`}
        formatValue={(value) => formatMetricValue(value, unit, t)}
        timeUnit={bucketSize}
        isStale={isStale}
        minAxisMax={unit === 'percent' ? FULL_PERCENT : undefined}
      />
      {isStale && (
        <IconLabel
          variant="caption"
          icon="time-outline"
          text={t('common.lastUpdated', { time: formatSampleTime(latestTime, bucketSize, context) })}
        />
      )}
      {aggregation === 'sum' && latestEndTime > now && (
        <IconLabel variant="caption" text={t(`staff.stats.inProgress.${bucketSize}`)} />
      )}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
});
