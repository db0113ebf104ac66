import type { ReactElement, ReactNode } from 'react';

import { CHART_HEIGHT } from '../../components/charts';
import { CardContainer, CardHeading, ResourceFallback, SkeletonGroup, SkeletonLoader } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import type { Resource } from '../../hooks/useResource';
import { isReadingStale } from '../../lib/staleness';
import { formatTimestamp, type Instant } from '../../lib/time';

interface HistoryCardProps<Detail> {
  resource: Resource<Detail>;
  unit: string;
  /** The time of the response's last reading, which can differ from the point's when it is cached. */
  getEndTime: (detail: Detail) => Instant;
  children: (detail: Detail, isStale: boolean) => ReactNode;
}

/** The 24-hour chart's card. A failure of the history request stays inside it. */
export function HistoryCard<Detail>({ resource, unit, getEndTime, children }: HistoryCardProps<Detail>): ReactElement {
  const { t, language, now } = useDisplayContext();
  const { data: detail } = resource;
  const endTime = detail === undefined ? now : getEndTime(detail);
  const isStale = isReadingStale(endTime, now);
  const title = isStale
    ? t('points.historyBefore', { time: formatTimestamp(endTime, now, language) })
    : t('points.history');
  return (
    <CardContainer>
      <CardHeading title={title} detail={unit} />
      {detail === undefined ? (
        <ResourceFallback
          resource={resource}
          skeleton={
            <SkeletonGroup>
              <SkeletonLoader height={CHART_HEIGHT} />
            </SkeletonGroup>
          }
        />
      ) : (
        children(detail, isStale)
      )}
    </CardContainer>
  );
}
