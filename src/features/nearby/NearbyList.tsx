import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ConnectivityBanner, EmptyStateView, SectionHeading, Typography } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { formatDistance } from '../../lib/format';
import { getDistanceKm } from '../../lib/geo';
import { formatTimestamp } from '../../lib/time';
import type { DevicePosition } from '../../services/device/location';
import { LAYER_ICONS } from '../points/layers';
import { PointRow } from '../points/PointRow';
import { useOpenPoint } from '../points/useOpenPoint';
import { FloodVerdictCallout } from '../road/FloodVerdictCallout';
import type { LayerFilter } from '../road/layerFilter';
import { LayerFilterChips } from '../road/LayerFilterChips';
import { PointList } from '../road/PointList';
import { ApproximateLocationNotice } from './ApproximateLocationNotice';
import { formatDistanceAndDirection, NEARBY_RADIUS_KM } from './listNearbyPoints';
import { useNearbyPoints } from './useNearbyPoints';

interface NearbyListProps {
  position: DevicePosition;
  locatedAt: number;
  filter: LayerFilter;
  onFilterChange: (filter: LayerFilter) => void;
  updatePosition: () => Promise<void>;
}

function NothingNearby({ filter }: { filter: LayerFilter }): ReactElement {
  const { t } = useDisplayContext();
  const navigation = useNavigation();
  const layer = filter === 'all' ? 'flood' : filter;
  const values = { layer: t(`map.pointKind.${layer}`), radius: NEARBY_RADIUS_KM };
  return (
    <EmptyStateView
      icon={filter === 'all' ? 'navigate-outline' : LAYER_ICONS[layer].outline}
      title={t(filter === 'all' ? 'nearby.empty' : 'nearby.emptyLayer', values)}
      message={t('nearby.emptyHint')}
    >
      <Button
        label={t('nearby.openList', values)}
        onPress={() => navigation.navigate('Tabs', { screen: 'LayerMap', params: { layer, view: 'list' } })}
      />
    </EmptyStateView>
  );
}

/** The points around `position` by distance, under their flood verdict. */
export function NearbyList({
  position,
  locatedAt,
  filter,
  onFilterChange,
  updatePosition,
}: NearbyListProps): ReactElement {
  const { t, language, now } = useDisplayContext();
  const openPoint = useOpenPoint();
  const { allPoints, allSource, filteredPoints, filteredSource } = useNearbyPoints(position, filter);

  async function refresh(): Promise<void> {
    await Promise.all([updatePosition(), filteredSource.refresh()]);
  }

  const header = (
    <>
      <LayerFilterChips value={filter} onChange={onFilterChange} />
      <ConnectivityBanner resource={filteredSource.data ? filteredSource : allSource} />
      <FloodVerdictCallout
        points={allPoints}
        source={allSource}
        formatHazardTitle={({ hazard, point }) =>
          t(`nearby.verdict.${hazard}`, {
            roadNo: point.roadNo,
            distance: formatDistance(getDistanceKm(position, point), t),
          })
        }
      />
      {position.isApproximate && <ApproximateLocationNotice />}
      <View>
        <SectionHeading
          title={t('nearby.within', { radius: NEARBY_RADIUS_KM })}
          detail={filteredPoints.length > 0 ? t('points.count', { count: filteredPoints.length }) : undefined}
        />
        <Typography variant="label" color="textSecondary">
          {t('nearby.positionTime', { time: formatTimestamp(locatedAt, now, language) })}
        </Typography>
      </View>
    </>
  );
  return (
    <PointList
      points={filteredPoints}
      source={{ ...filteredSource, refresh }}
      header={header}
      emptyState={<NothingNearby filter={filter} />}
      renderRow={(point) => (
        <PointRow point={point} detail={formatDistanceAndDirection(position, point, t)} onPress={openPoint} />
      )}
    />
  );
}
