import type { MapMarker } from '../../services/device/map';
import { ClusterBadge } from './ClusterBadge';
import { getWorstIcon, type Cluster } from './clusterItems';
import { getMarkerIcon, MARKER_ICON_RANK, MARKER_ICONS, MARKER_SIZES, type MapItem, type MarkerIcon } from './mapItem';
import { MARKER_IMAGES } from './markerImages';

interface ItemMarker<T extends MapItem> extends MapMarker {
  items: T[];
}

interface MarkerOptions<T extends MapItem> {
  selectedItem: T | undefined;
  getItemLabel: (item: T) => string;
  getClusterLabel: (cluster: Cluster<T>) => string;
}

const SELECTED_Z_INDEX = MARKER_ICONS.length + 1;

/** Worse markers are drawn on top. */
function getZIndex(icon: MarkerIcon): number {
  return MARKER_ICONS.length - MARKER_ICON_RANK[icon];
}

function createImageMarker<T extends MapItem>(
  item: T,
  variant: keyof typeof MARKER_SIZES,
  getItemLabel: (item: T) => string,
): ItemMarker<T> {
  const icon = getMarkerIcon(item);
  return {
    key: `${variant}:${icon}:${item.id}`,
    lat: item.lat,
    lng: item.lng,
    getLabel: () => getItemLabel(item),
    graphic: { image: MARKER_IMAGES[icon][variant], size: MARKER_SIZES[variant] },
    zIndex: variant === 'selected' ? SELECTED_Z_INDEX : getZIndex(icon),
    items: [item],
  };
}

/** Returns one marker per cluster, and a larger one on top for the selected item, which no cluster may hold. */
export function createMarkers<T extends MapItem>(
  clusters: readonly Cluster<T>[],
  { selectedItem, getItemLabel, getClusterLabel }: MarkerOptions<T>,
): ItemMarker<T>[] {
  const markers: ItemMarker<T>[] = [];
  for (const cluster of clusters) {
    const { items, pointCount, lat, lng } = cluster;
    const onlyItem = items.length === 1 ? items[0] : undefined;
    if (onlyItem && onlyItem.pointCount === undefined) {
      markers.push(createImageMarker(onlyItem, 'regular', getItemLabel));
      continue;
    }
    const icon = getWorstIcon(cluster);
    markers.push({
      key: `cluster:${icon}:${pointCount}:${items[0]?.id}`,
      lat,
      lng,
      getLabel: () => (onlyItem ? getItemLabel(onlyItem) : getClusterLabel(cluster)),
      graphic: { view: <ClusterBadge count={pointCount} icon={icon} /> },
      zIndex: getZIndex(icon),
      items,
    });
  }
  if (selectedItem) markers.push(createImageMarker(selectedItem, 'selected', getItemLabel));
  return markers;
}
