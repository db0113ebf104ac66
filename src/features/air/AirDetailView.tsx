import type { ReactElement } from 'react';

import { LineChart } from '../../components/charts';
import { CardContainer, KeyValueRow, ListCard, Typography } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { useAirDetail } from '../../hooks/usePointDetails';
import { formatNumber, joinDetails } from '../../lib/format';
import { DAY_MS, formatTimestamp, isSameDay, toEpochMs } from '../../lib/time';
import type { AirSummary } from '../../services/api/types';
import { DetailScrollView, type DetailViewProps } from '../detail/DetailScrollView';
import { HistoryCard } from '../detail/HistoryCard';
import { MeasurementCard } from '../detail/MeasurementCard';
import { ReadingTime } from '../detail/ReadingTime';
import { describePoint } from '../points/describePoint';
import { AqiScale } from './AqiScale';

const MIN_AXIS_AQI = 100;

export function AirDetailView({ point, reading, resource }: DetailViewProps<AirSummary>): ReactElement {
  const context = useDisplayContext();
  const history = useAirDetail(point.id);
  const { t, language, now } = context;
  const { tone, isStale } = describePoint(point, context);
  const { aqi, band, pm25, stationName, source, measuredAt } = reading;
  const time = formatTimestamp(measuredAt, now, language);
  return (
    <DetailScrollView point={point} resource={resource} history={history}>
      <MeasurementCard
        caption={t('points.kind.air')}
        statusLabel={t(`points.air.band.${band}`)}
        tone={tone}
        value={formatNumber(aqi)}
        unit={t('points.air.dailyAverage', { value: formatNumber(pm25, 1) })}
        isStale={isStale}
      >
        <AqiScale aqi={aqi} band={band} isStale={isStale} />
        {isStale ? (
          <ReadingTime readAt={measuredAt} />
        ) : (
          <Typography variant="label">{t(`points.air.advice.${band}`)}</Typography>
        )}
      </MeasurementCard>
      <ListCard>
        <KeyValueRow label={t('points.air.station')} value={stationName} />
        <KeyValueRow label={t('points.air.source')} value={source} />
        <KeyValueRow
          label={t('points.air.measured')}
          value={isSameDay(measuredAt, now) ? t('points.today', { time }) : time}
        />
      </ListCard>
      <HistoryCard resource={history} unit={joinDetails(['AQI', source])} getEndTime={(detail) => detail.measuredAt}>
        {(detail, isHistoryStale) => (
          <LineChart
            label={t('points.kind.air')}
            samples={detail.history.map((sample) => ({ time: toEpochMs(sample.measuredAt), value: sample.aqi }))}
            startTime={toEpochMs(detail.measuredAt) - DAY_MS}
            formatValue={(value) => t('points.air.aqi', { value })}
            minAxisMax={MIN_AXIS_AQI}
            isStale={isHistoryStale}
          />
        )}
      </HistoryCard>
      <CardContainer>
        <Typography variant="bodyStrong" role="heading">
          {t('points.air.scaleTitle')}
        </Typography>
        <Typography variant="label" color="textSecondary">
          {t('points.air.scaleNote')}
        </Typography>
      </CardContainer>
    </DetailScrollView>
  );
}
