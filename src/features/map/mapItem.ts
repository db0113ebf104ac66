import type { Coordinates } from '../../lib/geo';
import { SEVERITY_RANK, type Severity } from '../../lib/severity';
import { MARKER_COLORS } from '../../theme/colors';
import { UNRATED_MARKER_COLORS } from '../../theme/mapColors';

/** One icon per severity, and one per kind of point that is rated neither good nor bad. */
export type MarkerIcon = Severity | 'trafficCount' | 'adaptiveSignal' | 'signal' | 'lighting';

export interface MapItem extends Coordinates {
  id: string;
  severity: Severity;
  /** Replaces the icon of `severity`. */
  icon?: MarkerIcon;
  /** Set on an aggregate, such as a province: the number of points that it stands for. */
  pointCount?: number;
}

/** Worst first, from 0 and without gaps. */
export const MARKER_ICON_RANK: Record<MarkerIcon, number> = {
  ...SEVERITY_RANK,
  trafficCount: SEVERITY_RANK.ok + 1,
  adaptiveSignal: SEVERITY_RANK.ok + 2,
  signal: SEVERITY_RANK.ok + 3,
  lighting: SEVERITY_RANK.ok + 4,
};

/** Indexed by rank. */
export const MARKER_ICONS = (Object.keys(MARKER_ICON_RANK) as MarkerIcon[]).sort(
  (first, second) => MARKER_ICON_RANK[first] - MARKER_ICON_RANK[second],
);

export const MARKER_ICON_COLORS: Record<MarkerIcon, string> = {
  ...MARKER_COLORS,
  staleFlood: MARKER_COLORS.unknown,
  trafficCount: UNRATED_MARKER_COLORS.primary,
  adaptiveSignal: UNRATED_MARKER_COLORS.primary,
  signal: UNRATED_MARKER_COLORS.secondary,
  lighting: UNRATED_MARKER_COLORS.primary,
};

/** Image sizes in points, including the shadow. */
export const MARKER_SIZES = { regular: 40, selected: 56 } as const;

export function getMarkerIcon(item: MapItem): MarkerIcon {
  return item.icon ?? item.severity;
}
