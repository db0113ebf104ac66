import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, CardSkeleton, EmptyStateView, ResourceFallback, ScreenScrollView } from '../../components/ui';
import type { Resource } from '../../hooks/useResource';
import type { Point } from '../../services/api/types';
import { AirDetailView } from '../air/AirDetailView';
import { FloodDetailView } from '../flood/FloodDetailView';
import { LAYER_ICONS } from '../points/layers';
import { TrafficDetailView } from '../traffic/TrafficDetailView';
import { DetailScrollView } from './DetailScrollView';
import { EquipmentCard } from './EquipmentCard';

const SKELETON = (
  <>
    <CardSkeleton height={72} />
    <CardSkeleton height={160} />
  </>
);

/** Selects the view for the point's layer and state. */
export function PointDetailBody({ resource }: { resource: Resource<Point> }): ReactElement {
  const { t } = useTranslation();
  const { data: point } = resource;
  if (point === undefined) {
    return (
      <ScreenScrollView>
        <ResourceFallback resource={resource} skeleton={SKELETON} />
      </ScreenScrollView>
    );
  }

  const { latestReading: reading } = point;
  switch (reading?.layer) {
    case 'traffic':
      return <TrafficDetailView point={point} reading={reading} resource={resource} />;
    case 'flood':
      return <FloodDetailView point={point} reading={reading} resource={resource} />;
    case 'air':
      return <AirDetailView point={point} reading={reading} resource={resource} />;
    case 'vms':
    case 'signal':
    case 'lighting':
      return (
        <DetailScrollView point={point} resource={resource}>
          <EquipmentCard point={point} reading={reading} />
        </DetailScrollView>
      );
    case undefined:
      return (
        <DetailScrollView point={point} resource={resource}>
          <CardContainer>
            <EmptyStateView
              icon={LAYER_ICONS[point.layer].outline}
              title={t('common.unavailable')}
              message={t('points.noReadingHint')}
            />
          </CardContainer>
        </DetailScrollView>
      );
  }
}
