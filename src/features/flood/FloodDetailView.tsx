import type { ReactElement } from 'react';

import { LineChart } from '../../components/charts';
import { NoticeBanner } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { useFloodDetail } from '../../hooks/usePointDetails';
import { getPointSeverity } from '../../lib/severity';
import { DAY_MS, toEpochMs } from '../../lib/time';
import type { FloodSummary } from '../../services/api/types';
import { DetailScrollView, type DetailViewProps } from '../detail/DetailScrollView';
import { HistoryCard } from '../detail/HistoryCard';
import { formatWaterDepth } from '../points/describeReading';
import { FloodCard } from './FloodCard';

/** Keeps a few centimetres from filling the chart like a flood. */
const MIN_AXIS_CM = 30;

export function FloodDetailView({ point, reading, resource }: DetailViewProps<FloodSummary>): ReactElement {
  const { t, now } = useDisplayContext();
  const history = useFloodDetail(point.id);
  // Some points report a level only.
  const hasDepths = history.data?.history.some(({ waterCm }) => waterCm !== null) ?? true;
  const unit = t('points.flood.chartUnit');
  return (
    <DetailScrollView point={point} resource={resource} history={history}>
      <FloodCard point={point} reading={reading} />
      {getPointSeverity(point, now) === 'staleFlood' && (
        <NoticeBanner icon="warning-outline" message={t('points.flood.staleWarning')} />
      )}
      {hasDepths && (
        <HistoryCard resource={history} unit={unit} getEndTime={({ readAt }) => readAt}>
          {(detail, isStale) => (
            <LineChart
              label={unit}
              samples={detail.history.map(({ readAt, waterCm }) => ({ time: toEpochMs(readAt), value: waterCm }))}
              startTime={toEpochMs(detail.readAt) - DAY_MS}
              formatValue={(waterCm) => formatWaterDepth(waterCm, t)}
              minAxisMax={MIN_AXIS_CM}
              isStale={isStale}
            />
          )}
        </HistoryCard>
      )}
    </DetailScrollView>
  );
}
