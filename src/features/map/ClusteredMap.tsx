import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../components/ui';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { useDevice } from '../../hooks/useServices';
import type { Coordinates } from '../../lib/geo';
import { THAILAND_REGION, type MapRegion } from '../../lib/region';
import { FLOATING_SHADOW, radii, spacing } from '../../theme';
import { clusterItems, countVisibleIcons, excludeItem, getWorstIcon, type Cluster } from './clusterItems';
import { CoLocatedSheet } from './CoLocatedSheet';
import { createMarkers } from './createMarkers';
import { MapButton } from './MapButton';
import { MARKER_ICON_RANK, type MapItem, type MarkerIcon } from './mapItem';
import { MapLegend } from './MapLegend';
import { useAndroidBack } from './useAndroidBack';
import { useMapCamera } from './useMapCamera';

interface ClusteredMapProps<T extends MapItem> {
  /** Clustered again whenever the array's identity changes. */
  items: readonly T[];
  /** The map's accessible name. */
  label: string;
  getItemLabel: (item: T) => string;
  getLegendLabel: (icon: MarkerIcon, count: number) => string;
  selectedId: string | null;
  /** Called with null when the user closes the card. */
  onSelect: (id: string | null) => void;
  renderCard: (item: T) => ReactNode;
  /** Renders a row of the sheet that lists co-located items. */
  renderRow: (item: T, select: () => void) => ReactElement | null;
  /** The camera fits `fitItems` once per key, as soon as there are any. */
  fitKey?: string;
  fitItems?: readonly Coordinates[];
  initialRegion?: MapRegion;
  onRegionChange?: (region: MapRegion) => void;
  /** Floats at the top of the map. */
  overlay?: ReactNode;
}

/** A map of clustered status markers, with a legend and a card for the selected item. */
export function ClusteredMap<T extends MapItem>(props: ClusteredMapProps<T>): ReactElement {
  const { items, selectedId, onSelect, getItemLabel, getLegendLabel } = props;
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const isCompact = useIsCompactLayout();
  const isMotionReduced = useIsMotionReduced();
  const [initialRegion] = useState(props.initialRegion ?? THAILAND_REGION);
  const camera = useMapCamera({ initialRegion, fitKey: props.fitKey, fitPositions: props.fitItems ?? items });
  const [bottomInset, setBottomInset] = useState(0);
  const [coLocatedIds, setCoLocatedIds] = useState<ReadonlySet<string>>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const coLocatedItems = useMemo(
    () => (coLocatedIds ? items.filter((item) => coLocatedIds.has(item.id)) : []),
    [items, coLocatedIds],
  );

  const clusters = useMemo(() => clusterItems(items, camera.viewport), [items, camera.viewport]);
  const selectedItem = useMemo(
    () => (selectedId === null ? undefined : items.find((item) => item.id === selectedId)),
    [items, selectedId],
  );
  const unselectedClusters = selectedItem ? excludeItem(clusters, selectedItem, camera.viewport) : clusters;
  const markers = createMarkers(unselectedClusters, { selectedItem, getItemLabel, getClusterLabel });
  const closeCard = (): void => onSelect(null);
  useAndroidBack(selectedItem !== undefined, closeCard);

  function getClusterLabel(cluster: Cluster<T>): string {
    const icon = getWorstIcon(cluster);
    const worst = getLegendLabel(icon, cluster.iconCounts[MARKER_ICON_RANK[icon]] ?? 0);
    return t('map.cluster', { count: cluster.pointCount, worst });
  }

  function handleMapPress(): void {
    Keyboard.dismiss();
    closeCard();
  }

  function handleMarkerPress(key: string): void {
    // The keyboard of a search field above the map would cover the card.
    Keyboard.dismiss();
    const markerItems = markers.find((marker) => marker.key === key)?.items ?? [];
    const [firstItem] = markerItems;
    if (!firstItem) return;
    onSelect(markerItems.length === 1 ? firstItem.id : null);
    if (markerItems.length > 1 && !camera.splitCluster(markerItems)) {
      setCoLocatedIds(new Set(markerItems.map((item) => item.id)));
      setIsSheetVisible(true);
    }
  }

  function selectCoLocated(item: T): void {
    setIsSheetVisible(false);
    onSelect(item.id);
  }

  return (
    <View style={styles.root} onLayout={camera.handleLayout}>
      <MapView
        label={props.label}
        initialRegion={initialRegion}
        targetRegion={camera.targetRegion}
        bottomInset={bottomInset}
        isAnimated={!isMotionReduced}
        markers={markers}
        onRegionChange={(region) => {
          // A map without a size reports an empty region.
          if (!(region.longitudeDelta > 0 && region.latitudeDelta > 0)) return;
          camera.setRegion(region);
          props.onRegionChange?.(region);
        }}
        onMarkerPress={handleMarkerPress}
        onMapPress={handleMapPress}
      />
      <View style={styles.top}>
        {props.overlay}
        {items.length > 0 && !selectedItem && (
          <MapButton icon="scan-outline" label={t('map.fitAll')} onPress={() => camera.fitTo(items)} />
        )}
      </View>
      {/* The key makes each new selection report its layout. */}
      <View
        key={selectedItem?.id}
        style={styles.bottom}
        onLayout={({ nativeEvent: { layout } }) => {
          setBottomInset(layout.height);
          if (selectedItem) camera.revealPosition(selectedItem, layout.height);
        }}
      >
        <View style={styles.legendRow}>
          <MapLegend
            counts={selectedItem && isCompact ? [] : countVisibleIcons(clusters, camera.viewport)}
            getLabel={getLegendLabel}
          />
          {selectedItem && <MapButton icon="close" label={t('common.close')} onPress={closeCard} />}
        </View>
        {selectedItem && (
          <ScrollView bounces={false} style={styles.card}>
            {props.renderCard(selectedItem)}
          </ScrollView>
        )}
      </View>
      <CoLocatedSheet
        isVisible={isSheetVisible}
        items={coLocatedItems}
        renderRow={(item) => props.renderRow(item, () => selectCoLocated(item))}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  top: { flexShrink: 1, gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
  bottom: { maxHeight: '80%', gap: spacing.sm, padding: spacing.md, paddingTop: 0, pointerEvents: 'box-none' },
  legendRow: { flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'box-none' },
  card: { ...FLOATING_SHADOW, flexGrow: 0, borderRadius: radii.card },
});
