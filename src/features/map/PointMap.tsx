import { useMemo, type ReactElement } from 'react';

import { ListItem } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { useOverview } from '../../hooks/useOverview';
import { usePoint } from '../../hooks/usePoint';
import { usePreferenceStore } from '../../hooks/useStores';
import { getLocalizedName } from '../../lib/format';
import { THAILAND_REGION, type MapRegion } from '../../lib/region';
import { listRegionTiles } from '../../lib/tiles';
import { describePoint } from '../points/describePoint';
import { PointRow } from '../points/PointRow';
import { ClusteredMap } from './ClusteredMap';
import { MapStatusOverlay } from './MapStatusOverlay';
import { PointMapCard } from './PointMapCard';
import {
  createLightingProvinceItems,
  createPointItems,
  formatLegendLabel,
  type PointMapItem,
  type ProvinceMapItem,
} from './pointMapItems';
import type { LayerMapState } from './useLayerMapState';
import { useLayerPoints } from './useLayerPoints';

/** About one tile. A wider map shows lighting as counts per province. */
const MAX_LIGHTING_SPAN_DEGREES = 0.75;
const MAX_LIGHTING_TILE_COUNT = 9;

function listLightingTiles(region: MapRegion): string[] | null {
  return region.longitudeDelta <= MAX_LIGHTING_SPAN_DEGREES ? listRegionTiles(region, MAX_LIGHTING_TILE_COUNT) : null;
}

/** The camera fits the focused point, or else each layer of a road or province. */
function getFitKey({ layer, scope, focusedId, navigationCount }: LayerMapState): string | undefined {
  const subject = focusedId ?? (scope && `${layer}:${scope.roadNo ?? scope.provinceCode}`);
  return subject ? `${navigationCount}:${subject}` : undefined;
}

interface PointMapProps {
  state: LayerMapState;
  onChange: (changes: Partial<LayerMapState>) => void;
}

/** One public layer on the clustered map. */
export function PointMap({ state, onChange }: PointMapProps): ReactElement {
  const { layer, scope, selectedId, focusedId } = state;
  const context = useDisplayContext();
  const { t, language, now } = context;
  const region = usePreferenceStore((preferences) => preferences.mapRegion) ?? THAILAND_REGION;
  const setPreferences = usePreferenceStore((preferences) => preferences.setPreferences);

  const lightingTiles = listLightingTiles(region);
  const showsProvinces = layer === 'lighting' && scope === null && lightingTiles === null;
  const overview = useOverview();
  const points = useLayerPoints(layer, scope, lightingTiles ?? []);
  const focusedPoint = usePoint(focusedId).data;

  const items = useMemo<(PointMapItem | ProvinceMapItem)[]>(() => {
    if (showsProvinces) return createLightingProvinceItems(overview.data ?? []);
    const layerPoints = points.data ?? [];
    // The focused point is cached from its detail screen, so it shows before its layer loads.
    const isFocusedPointMissing = focusedPoint && !layerPoints.some((point) => point.id === focusedPoint.id);
    return createPointItems(isFocusedPointMissing ? [...layerPoints, focusedPoint] : layerPoints, now);
  }, [showsProvinces, overview.data, points.data, focusedPoint, now]);

  function getItemLabel({ point, province, pointCount = 1 }: PointMapItem | ProvinceMapItem): string {
    if (province) return `${getLocalizedName(province, language)}, ${t('map.legend.cabinets', { count: pointCount })}`;
    const { statusLabel, isStale, timeText } = describePoint(point, context);
    return [getLocalizedName(point, language), statusLabel, isStale && timeText].filter(Boolean).join(', ');
  }

  function getHint(): string | undefined {
    if (showsProvinces) return t('map.lighting.zoomHint');
    return points.isComplete && items.length === 0
      ? t('map.emptyHere', { layer: t(`map.pointKind.${layer}`) })
      : undefined;
  }

  return (
    <ClusteredMap
      items={items}
      label={t('map.title', { layer: t(`points.layer.${layer}`) })}
      getItemLabel={getItemLabel}
      getLegendLabel={(icon, count) => formatLegendLabel(layer, icon, count, t)}
      selectedId={selectedId}
      onSelect={(id) =>
        onChange(showsProvinces && id !== null ? { scope: { provinceCode: id }, focusedId: null } : { selectedId: id })
      }
      renderCard={({ point }) => point && <PointMapCard point={point} />}
      renderRow={(item, select) =>
        item.point ? (
          <PointRow point={item.point} onPress={select} />
        ) : (
          <ListItem title={getItemLabel(item)} onPress={select} />
        )
      }
      fitKey={getFitKey(state)}
      fitItems={focusedId === null ? items : focusedPoint ? [focusedPoint] : []}
      initialRegion={region}
      onRegionChange={(mapRegion) => setPreferences({ mapRegion })}
      overlay={<MapStatusOverlay resource={showsProvinces ? overview : points} hint={getHint()} />}
    />
  );
}
