import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '../../components/charts';
import { useTrafficDetail } from '../../hooks/usePointDetails';
import { HOUR_MS, toEpochMs } from '../../lib/time';
import type { TrafficSummary } from '../../services/api/types';
import { DetailScrollView, type DetailViewProps } from '../detail/DetailScrollView';
import { HistoryCard } from '../detail/HistoryCard';
import { TrafficCard } from './TrafficCard';
import { VehicleTypesCard } from './VehicleTypesCard';

export function TrafficDetailView({ point, reading, resource }: DetailViewProps<TrafficSummary>): ReactElement {
  const { t } = useTranslation();
  const history = useTrafficDetail(point.id);
  const unit = t('points.traffic.chartUnit');
  return (
    <DetailScrollView point={point} resource={resource} history={history}>
      <TrafficCard point={point} reading={reading} />
      <HistoryCard resource={history} unit={unit} getEndTime={({ hourStart }) => toEpochMs(hourStart) + HOUR_MS}>
        {({ history: buckets, usualPeakTotal }, isStale) => (
          <BarChart
            label={unit}
            samples={buckets.map(({ hourStart, total }) => ({ time: toEpochMs(hourStart), value: total }))}
            formatValue={(count) => t('points.traffic.vehicles', { count })}
            reference={usualPeakTotal > 0 ? { value: usualPeakTotal, label: t('points.traffic.usualPeak') } : undefined}
            isStale={isStale}
          />
        )}
      </HistoryCard>
      {history.data && <VehicleTypesCard detail={history.data} />}
    </DetailScrollView>
  );
}
