import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { Button, ConnectivityBanner, EmptyStateView, ScreenContainer, TitleBar, Typography } from '../components/ui';
import { useOpenPoint } from '../features/points/useOpenPoint';
import { formatHazardLocation } from '../features/road/describeFloodVerdict';
import { FloodVerdictCallout } from '../features/road/FloodVerdictCallout';
import { filterByLayer, getLayerState, type LayerFilter } from '../features/road/layerFilter';
import { LayerFilterChips } from '../features/road/LayerFilterChips';
import { PointList } from '../features/road/PointList';
import { ScopeEmptyState } from '../features/road/ScopeEmptyState';
import { ScopeMapButton } from '../features/road/ScopeMapButton';
import { sortByKilometer } from '../features/road/sortByKilometer';
import { TimelineRow } from '../features/road/TimelineRow';
import { useScopePoints } from '../features/road/useScopePoints';
import { useDisplayContext } from '../hooks/useDisplayContext';
import { useProvinceNameLookup } from '../hooks/useOverview';
import { useRoad } from '../hooks/useRoad';
import { getRoadName, joinDetails } from '../lib/format';
import type { RouteOf } from '../lib/routes';

/** The title bar does not scroll, so a longer road name goes above the list, in full. */
const MAX_SUBTITLE_NAME_LENGTH = 24;

export function RoadScreen(): ReactElement {
  const { roadNo } = useRoute<RouteOf<'Road'>>().params;
  const navigation = useNavigation();
  const context = useDisplayContext();
  const { t, language } = context;
  const openPoint = useOpenPoint();
  const getProvinceName = useProvinceNameLookup();
  const road = useRoad(roadNo);
  const source = useScopePoints({ roadNo });
  const [filter, setFilter] = useState<LayerFilter>('all');
  const allPoints = useMemo(() => sortByKilometer(source.data ?? []), [source.data]);
  const points = useMemo(() => filterByLayer(allPoints, filter), [allPoints, filter]);

  if (road.failure === 'notFound') {
    return (
      <ScreenContainer>
        <TitleBar title={roadNo} onBack={navigation.goBack} />
        <EmptyStateView icon="trail-sign-outline" title={t('road.notFound')} message={t('road.notFoundHint')}>
          <Button variant="secondary" label={t('common.back')} onPress={navigation.goBack} />
        </EmptyStateView>
      </ScreenContainer>
    );
  }

  const displayedRoadNo = road.data?.roadNo ?? allPoints[0]?.roadNo ?? roadNo;
  const roadName = road.data ? getRoadName(road.data, language) : null;
  const isNameLong = (roadName?.length ?? 0) > MAX_SUBTITLE_NAME_LENGTH;
  const provinceCodes = road.data?.provinces ?? [...new Set(allPoints.map((point) => point.province))];

  const header = (
    <>
      {isNameLong && (
        <Typography variant="label" color="textSecondary">
          {roadName}
        </Typography>
      )}
      <ConnectivityBanner resource={source} />
      <FloodVerdictCallout
        points={allPoints}
        source={source}
        formatHazardTitle={({ hazard, point }) =>
          t(`road.verdict.onRoad.${hazard}`, { location: formatHazardLocation(point, context) })
        }
      />
      {allPoints.length > 0 && <LayerFilterChips value={filter} onChange={setFilter} />}
    </>
  );
  return (
    <ScreenContainer>
      <TitleBar
        title={displayedRoadNo}
        subtitle={joinDetails([!isNameLong && roadName, ...provinceCodes.map(getProvinceName)])}
        onBack={navigation.goBack}
      >
        <ScopeMapButton scope={{ roadNo: displayedRoadNo }} points={allPoints} filter={filter} />
      </TitleBar>
      <PointList
        points={points}
        source={getLayerState(source, filter)}
        header={header}
        emptyState={
          <ScopeEmptyState title={t('road.emptyRoad')} filter={filter} onClearFilter={() => setFilter('all')} />
        }
        hasDividers={false}
        renderRow={(point, index) => (
          <TimelineRow point={point} isFirst={index === 0} isLast={index === points.length - 1} onPress={openPoint} />
        )}
      />
    </ScreenContainer>
  );
}
