import type { TFunction } from 'i18next';

import { getPointSeverity, type Severity } from '../../lib/severity';
import type { Layer, Point, ProvinceOverview } from '../../services/api/types';
import type { MapItem, MarkerIcon } from './mapItem';

export type PointMapItem = MapItem & { point: Point; province?: undefined };
export type ProvinceMapItem = MapItem & { province: ProvinceOverview; point?: undefined };

/** Returns the icon of a point that is rated neither good nor bad, which a green tick would misstate. */
function getUnratedIcon({ layer, latestReading: reading }: Point, severity: Severity): MarkerIcon | undefined {
  if (layer === 'lighting') return 'lighting';
  if (reading?.layer === 'signal') return reading.adaptive ? 'adaptiveSignal' : 'signal';
  if (reading?.layer === 'traffic' && reading.trafficLevel === null && severity === 'ok') return 'trafficCount';
  return undefined;
}

export function createPointItems(points: readonly Point[], now: number): PointMapItem[] {
  return points.map((point) => {
    const severity = getPointSeverity(point, now);
    return { id: point.id, lat: point.lat, lng: point.lng, severity, icon: getUnratedIcon(point, severity), point };
  });
}

/** One aggregate per province that has lighting cabinets. */
export function createLightingProvinceItems(provinces: readonly ProvinceOverview[]): ProvinceMapItem[] {
  return provinces
    .filter((province) => province.pointCounts.lighting > 0)
    .map((province) => ({
      id: province.code,
      lat: province.lat,
      lng: province.lng,
      severity: 'ok',
      icon: 'lighting',
      pointCount: province.pointCounts.lighting,
      province,
    }));
}

const ICON_LEGEND_KEYS = {
  critical: 'flooded',
  staleFlood: 'staleFlood',
  fault: 'notWorking',
  warning: 'watch',
  unknown: 'noData',
  ok: 'normal',
  trafficCount: 'countOnly',
  adaptiveSignal: 'adaptive',
  signal: 'notAdaptive',
  lighting: 'cabinets',
} as const satisfies Record<MarkerIcon, string>;

type LayerLegendKey = 'heavy' | 'moderate' | 'light' | 'airUnhealthy' | 'airModerate' | 'airGood' | 'working';

/** Where a layer words an icon differently from the flood layer. */
const LAYER_LEGEND_KEYS: Partial<Record<Layer, Partial<Record<MarkerIcon, LayerLegendKey>>>> = {
  traffic: { critical: 'heavy', warning: 'moderate', ok: 'light' },
  air: { critical: 'airUnhealthy', warning: 'airModerate', ok: 'airGood' },
  vms: { ok: 'working' },
};

export function formatLegendLabel(layer: Layer, icon: MarkerIcon, count: number, t: TFunction): string {
  return t(`map.legend.${LAYER_LEGEND_KEYS[layer]?.[icon] ?? ICON_LEGEND_KEYS[icon]}`, { count });
}
