import type { Coordinates } from '../../lib/geo';
import type { Bounds, MapRegion } from '../../lib/region';
import { MARKER_ICON_RANK, MARKER_ICONS, type MapItem, type MarkerIcon } from './mapItem';

export interface Viewport extends Bounds {
  /** The map's scale: degrees per density-independent pixel. */
  degreesPerPixel: number;
}

export interface Cluster<T extends MapItem> extends Coordinates {
  items: T[];
  pointCount: number;
  /** Point counts, indexed by icon rank. */
  iconCounts: number[];
}

/** With the selected item's marker, a map draws at most 150. More drop frames on Android. */
export const MAX_CLUSTER_COUNT = 149;
const MIN_CELL_SIZE_PX = 52;
export const MIN_CLUSTER_SPACING_PX = 44;

interface Grid {
  cellSize: number;
  firstColumn: number;
  firstRow: number;
  columnCount: number;
  rowCount: number;
}

/**
 * Returns what a map of `width` × `height` pixels shows of `region`. The map reports only the part above its bottom
 * inset, so the viewport extends southward to the full height.
 */
export function getViewport(region: MapRegion, width: number, height: number): Viewport {
  const degreesPerPixel = Math.max(region.longitudeDelta / width, region.latitudeDelta / height);
  const north = region.latitude + region.latitudeDelta / 2;
  return {
    south: north - height * degreesPerPixel,
    west: region.longitude - (width * degreesPerPixel) / 2,
    north,
    east: region.longitude + (width * degreesPerPixel) / 2,
    degreesPerPixel,
  };
}

/**
 * Covers the viewport and one more cell on each side. Cells are anchored at 0°, 0° and their size changes in steps of
 * √2, so a pan or a slight zoom regroups nothing. They are square in degrees, which saves projecting every item and
 * stretches them by under 7% at Thai latitudes.
 */
function createGrid({ south, west, north, east, degreesPerPixel }: Viewport): Grid {
  for (let step = Math.ceil(2 * Math.log2(MIN_CELL_SIZE_PX * degreesPerPixel)); ; step++) {
    const cellSize = 2 ** (step / 2);
    const firstColumn = Math.floor(west / cellSize) - 1;
    const firstRow = Math.floor(south / cellSize) - 1;
    const columnCount = Math.floor(east / cellSize) + 2 - firstColumn;
    const rowCount = Math.floor(north / cellSize) + 2 - firstRow;
    if (columnCount * rowCount <= MAX_CLUSTER_COUNT) return { cellSize, firstColumn, firstRow, columnCount, rowCount };
  }
}

/** The only loop over all items. Hermes has no JIT, so it avoids function calls and allocates only per cell. */
function groupByCell<T extends MapItem>(items: readonly T[], grid: Grid): Cluster<T>[] {
  const { cellSize, firstColumn, firstRow, columnCount, rowCount } = grid;
  const cells = new Array<Cluster<T> | undefined>(columnCount * rowCount).fill(undefined);
  const iconRank = MARKER_ICON_RANK;
  for (let index = 0; index < items.length; index++) {
    const item = items[index] as T;
    const { lat, lng } = item;
    const column = lng / cellSize - firstColumn;
    const row = lat / cellSize - firstRow;
    if (column < 0 || column >= columnCount || row < 0 || row >= rowCount) continue;

    const cellIndex = (row | 0) * columnCount + (column | 0);
    const cell = (cells[cellIndex] ??= {
      lat: 0,
      lng: 0,
      items: [],
      pointCount: 0,
      iconCounts: MARKER_ICONS.map(() => 0),
    });
    const pointCount = item.pointCount ?? 1;
    cell.items.push(item);
    cell.lat += lat;
    cell.lng += lng;
    cell.pointCount += pointCount;
    (cell.iconCounts[iconRank[item.icon ?? item.severity]] as number) += pointCount;
  }
  return cells
    .filter((cell) => cell !== undefined)
    .map((cell) => ({ ...cell, lat: cell.lat / cell.items.length, lng: cell.lng / cell.items.length }));
}

/** Merges each cluster into a larger one that it would overlap, across a cell border. */
function mergeOverlapping<T extends MapItem>(cells: Cluster<T>[], minSpacing: number): Cluster<T>[] {
  const clusters: Cluster<T>[] = [];
  for (const cell of cells.sort((first, second) => second.pointCount - first.pointCount)) {
    const neighbor = clusters.find(({ lat, lng }) => (lat - cell.lat) ** 2 + (lng - cell.lng) ** 2 < minSpacing ** 2);
    if (!neighbor) {
      clusters.push(cell);
      continue;
    }
    neighbor.items = neighbor.items.concat(cell.items);
    neighbor.pointCount += cell.pointCount;
    neighbor.iconCounts = neighbor.iconCounts.map((count, rank) => count + (cell.iconCounts[rank] ?? 0));
  }
  return clusters;
}

/** Groups the items in and just around `viewport`. Each belongs to exactly one cluster, which may hold it alone. */
export function clusterItems<T extends MapItem>(items: readonly T[], viewport: Viewport): Cluster<T>[] {
  if (!(viewport.degreesPerPixel > 0 && Number.isFinite(viewport.north - viewport.west))) {
    throw new RangeError(`viewport must be finite with a positive scale, got ${JSON.stringify(viewport)}`);
  }
  return mergeOverlapping(groupByCell(items, createGrid(viewport)), MIN_CLUSTER_SPACING_PX * viewport.degreesPerPixel);
}

/** Returns `clusters` with the one that holds `item` regrouped without it. */
export function excludeItem<T extends MapItem>(
  clusters: readonly Cluster<T>[],
  item: T,
  viewport: Viewport,
): Cluster<T>[] {
  return clusters.flatMap((cluster) => {
    if (!cluster.items.includes(item)) return cluster;
    const otherItems = cluster.items.filter((member) => member !== item);
    return clusterItems(otherItems, viewport);
  });
}

export function getWorstIcon(cluster: Cluster<MapItem>): MarkerIcon {
  return MARKER_ICONS[cluster.iconCounts.findIndex((count) => count > 0)] ?? 'unknown';
}

export interface IconCount {
  icon: MarkerIcon;
  count: number;
}

/** Counts the points of the clusters that are drawn inside `viewport`, worst first. Omits counts of 0. */
export function countVisibleIcons(clusters: readonly Cluster<MapItem>[], viewport: Viewport): IconCount[] {
  const visibleClusters = clusters.filter(
    ({ lat, lng }) => lat >= viewport.south && lat <= viewport.north && lng >= viewport.west && lng <= viewport.east,
  );
  return MARKER_ICONS.map((icon, rank) => ({
    icon,
    count: visibleClusters.reduce((sum, cluster) => sum + (cluster.iconCounts[rank] ?? 0), 0),
  })).filter(({ count }) => count > 0);
}
