import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { ConnectivityBanner, ScreenContainer, TitleBar } from '../components/ui';
import { PointRow } from '../features/points/PointRow';
import { useOpenPoint } from '../features/points/useOpenPoint';
import { formatNamedRoadHazard } from '../features/road/describeFloodVerdict';
import { FloodVerdictCallout } from '../features/road/FloodVerdictCallout';
import { filterByLayer, getLayerState, type LayerFilter } from '../features/road/layerFilter';
import { LayerFilterChips } from '../features/road/LayerFilterChips';
import { PointList } from '../features/road/PointList';
import { ScopeEmptyState } from '../features/road/ScopeEmptyState';
import { ScopeMapButton } from '../features/road/ScopeMapButton';
import { useScopePoints } from '../features/road/useScopePoints';
import { useDisplayContext } from '../hooks/useDisplayContext';
import { useProvinceName } from '../hooks/useOverview';
import { joinDetails } from '../lib/format';
import type { RouteOf } from '../lib/routes';
import { sortWorstFirst } from '../lib/severity';

export function ProvinceScreen(): ReactElement {
  const { provinceCode } = useRoute<RouteOf<'Province'>>().params;
  const navigation = useNavigation();
  const context = useDisplayContext();
  const { t, now } = context;
  const openPoint = useOpenPoint();
  const provinceName = useProvinceName(provinceCode);
  const source = useScopePoints({ provinceCode });
  const [filter, setFilter] = useState<LayerFilter>('all');
  const allPoints = useMemo(() => sortWorstFirst(source.data ?? [], now), [source.data, now]);
  const points = useMemo(() => filterByLayer(allPoints, filter), [allPoints, filter]);

  const subtitle =
    points.length > 0 ? joinDetails([t('points.count', { count: points.length }), t('road.worstFirst')]) : undefined;
  const header = (
    <>
      <ConnectivityBanner resource={source} />
      <FloodVerdictCallout
        points={allPoints}
        source={source}
        formatHazardTitle={(verdict) => formatNamedRoadHazard(verdict, context)}
      />
      {allPoints.length > 0 && <LayerFilterChips value={filter} onChange={setFilter} />}
    </>
  );
  return (
    <ScreenContainer>
      <TitleBar title={provinceName ?? t('road.provinceTitle')} subtitle={subtitle} onBack={navigation.goBack}>
        <ScopeMapButton scope={{ provinceCode }} points={allPoints} filter={filter} />
      </TitleBar>
      <PointList
        points={points}
        source={getLayerState(source, filter)}
        header={header}
        emptyState={
          <ScopeEmptyState title={t('road.emptyProvince')} filter={filter} onClearFilter={() => setFilter('all')} />
        }
        renderRow={(point) => <PointRow point={point} detail={point.roadNo} onPress={openPoint} />}
      />
    </ScreenContainer>
  );
}
