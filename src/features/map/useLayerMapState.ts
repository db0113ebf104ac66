import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePreferenceStore } from '../../hooks/useStores';
import type { RouteOf } from '../../lib/routes';
import type { Layer } from '../../services/api/types';
import type { PointScope } from '../road/useScopePoints';

type RouteParams = RouteOf<'LayerMap'>['params'];

export interface LayerMapState {
  layer: Layer;
  scope: PointScope | null;
  view: 'map' | 'list';
  searchText: string;
  selectedId: string | null;
  /** The point that the map was opened to show. */
  focusedId: string | null;
  /** Counts navigations, so that opening the same point or road again moves the camera again. */
  navigationCount: number;
}

function createState(params: RouteParams, defaultLayer: Layer, navigationCount: number): LayerMapState {
  const { layer = defaultLayer, roadNo, provinceCode, pointId = null, view = 'map' } = params ?? {};
  const provinceScope = provinceCode ? { provinceCode } : null;
  const scope = roadNo ? { roadNo } : provinceScope;
  return { layer, scope, view, searchText: '', selectedId: pointId, focusedId: pointId, navigationCount };
}

/** Starts from the route's parameters and the stored layer, and starts again on each navigation with parameters. */
export function useLayerMapState(): [LayerMapState, (changes: Partial<LayerMapState>) => void] {
  const { params } = useRoute<RouteOf<'LayerMap'>>();
  const storedLayer = usePreferenceStore((preferences) => preferences.mapLayer);
  const setPreferences = usePreferenceStore((preferences) => preferences.setPreferences);
  const [state, setState] = useState(() => createState(params, storedLayer, 0));

  const [appliedParams, setAppliedParams] = useState(params);
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setState(createState(params, state.layer, state.navigationCount + 1));
  }

  useEffect(() => {
    setPreferences({ mapLayer: state.layer });
  }, [state.layer, setPreferences]);

  return [state, (changes) => setState((current) => ({ ...current, ...changes }))];
}
