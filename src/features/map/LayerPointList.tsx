import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ConnectivityBanner,
  EmptyStateView,
  ScreenScrollView,
  SectionHeading,
  SegmentedControl,
} from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { sortWorstFirst } from '../../lib/severity';
import type { Layer } from '../../services/api/types';
import { spacing } from '../../theme';
import { ApproximateLocationNotice } from '../nearby/ApproximateLocationNotice';
import { formatDistanceAndDirection, listNearbyPoints } from '../nearby/listNearbyPoints';
import { LocationStateView } from '../nearby/LocationStateView';
import { useDevicePosition } from '../nearby/useDevicePosition';
import { LAYER_ICONS } from '../points/layers';
import { PointRow } from '../points/PointRow';
import { useOpenPoint } from '../points/useOpenPoint';
import { PointList } from '../road/PointList';
import type { PointScope } from '../road/useScopePoints';
import { sortByName } from './sortByName';
import { useLayerPoints } from './useLayerPoints';

type SortOrder = 'status' | 'name' | 'distance';

const LIVE_SORT_ORDERS: SortOrder[] = ['status', 'name', 'distance'];
const INVENTORY_SORT_ORDERS: SortOrder[] = ['name', 'distance'];

interface LayerPointListProps {
  layer: Layer;
  scope: PointScope | null;
  onClearScope: () => void;
}

/** One public layer as a list. Sorting by distance happens on the device and changes no request. */
export function LayerPointList({ layer, scope, onClearScope }: LayerPointListProps): ReactElement {
  const { t, language, now } = useDisplayContext();
  const openPoint = useOpenPoint();
  const source = useLayerPoints(layer, scope);
  const isInventory = layer === 'signal' || layer === 'lighting';
  const sortOrders = isInventory ? INVENTORY_SORT_ORDERS : LIVE_SORT_ORDERS;
  const [chosenOrder, setChosenOrder] = useState<SortOrder>('status');
  const order = isInventory && chosenOrder === 'status' ? 'name' : chosenOrder;
  const { state: location, updatePosition, requestPermission } = useDevicePosition(order === 'distance');
  const position = order === 'distance' && location.status === 'located' ? location.position : null;

  // Only the status order depends on the clock, so the others are not sorted again at each tick.
  const basePoints = useMemo(() => {
    if (position) return listNearbyPoints(source.data ?? [], position, Infinity);
    return order === 'name' ? sortByName(source.data ?? [], language) : (source.data ?? []);
  }, [source.data, position, order, language]);
  const points = useMemo(
    () => (order === 'status' ? sortWorstFirst(basePoints, now) : basePoints),
    [basePoints, order, now],
  );

  const sortControl = (
    <View style={styles.sortControl}>
      <SegmentedControl
        label={t('map.sort.label')}
        options={sortOrders.map((value) => ({ value, label: t(`map.sort.${value}`) }))}
        value={order}
        onChange={setChosenOrder}
      />
    </View>
  );
  if (order === 'distance' && location.status !== 'located') {
    return (
      <ScreenScrollView>
        {sortControl}
        <LocationStateView status={location.status} onRequestPermission={requestPermission} onRetry={updatePosition} />
      </ScreenScrollView>
    );
  }

  async function refresh(): Promise<void> {
    await Promise.all([source.refresh(), position && updatePosition()]);
  }

  const header = (
    <>
      {sortControl}
      <ConnectivityBanner resource={source} />
      {position?.isApproximate && <ApproximateLocationNotice />}
      {points.length > 0 && (
        <SectionHeading title={t(`points.layer.${layer}`)} detail={t('points.count', { count: points.length })} />
      )}
    </>
  );
  const emptyState = (
    <EmptyStateView
      icon={LAYER_ICONS[layer].outline}
      title={t(scope ? 'map.emptyHere' : 'map.empty', { layer: t(`map.pointKind.${layer}`) })}
      message={t('map.emptyHint')}
    >
      {scope && <Button variant="secondary" label={t('map.showEverywhere')} onPress={onClearScope} />}
    </EmptyStateView>
  );
  return (
    <PointList
      points={points}
      source={{ ...source, refresh }}
      header={header}
      emptyState={emptyState}
      renderRow={(point) => (
        <PointRow
          point={point}
          showsLocation
          detail={position ? formatDistanceAndDirection(position, point, t) : undefined}
          onPress={openPoint}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ sortControl: { paddingTop: spacing.md } });
