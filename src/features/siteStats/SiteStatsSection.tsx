import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHART_HEIGHT } from '../../components/charts';
import { CardSkeleton, EmptyStateView, FilterChips, ResourceView, SectionHeading } from '../../components/ui';
import type { Resource } from '../../hooks/useResource';
import type { SiteStats, StatsRange, SystemType } from '../../services/api/types';
import { MetricCard } from './MetricCard';
import { LEADING_METRICS, sortMetrics } from './metrics';

const RANGES: readonly StatsRange[] = ['24h', '7d', '30d'];
/** About the height of a loaded card's body, so that the page does not jump when the period changes. */
const SKELETON_HEIGHT = CHART_HEIGHT + 40;

interface SiteStatsSectionProps {
  stats: Resource<SiteStats>;
  systemType: SystemType;
  range: StatsRange;
  onRangeChange: (range: StatsRange) => void;
}

export function SiteStatsSection({ stats, systemType, range, onRangeChange }: SiteStatsSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('staff.stats.heading')} />
      <FilterChips
        label={t('staff.stats.period')}
        options={RANGES.map((value) => ({ value, label: t(`staff.stats.range.${value}`) }))}
        value={range}
        onChange={onRangeChange}
      />
      <ResourceView
        resource={stats}
        skeleton={
          <>
            {LEADING_METRICS[systemType].map((metric) => (
              <CardSkeleton key={metric} height={SKELETON_HEIGHT} />
            ))}
          </>
        }
      >
        {({ metrics, bucketSize }) =>
          metrics.length === 0 ? (
            <EmptyStateView
              icon="bar-chart-outline"
              title={t('staff.stats.empty')}
              message={range === '30d' ? undefined : t('staff.stats.emptyHint')}
            />
          ) : (
            sortMetrics(metrics, systemType).map((series) => (
              <MetricCard key={series.metric} series={series} bucketSize={bucketSize} />
            ))
          )
        }
      </ResourceView>
    </>
  );
}
