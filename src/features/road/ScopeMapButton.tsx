import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui';
import { useIsStaffMode, useNow } from '../../hooks/useStores';
import { sortWorstFirst } from '../../lib/severity';
import type { Point } from '../../services/api/types';
import type { LayerFilter } from './layerFilter';
import type { PointScope } from './useScopePoints';

interface ScopeMapButtonProps {
  scope: PointScope;
  points: readonly Point[];
  filter: LayerFilter;
}

/** Opens the layer map of a road or province: on the filtered layer, or else on the layer of its worst point. */
export function ScopeMapButton({ scope, points, filter }: ScopeMapButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  // Staff mode has no layer map.
  if (useIsStaffMode() || points.length === 0) return null;

  function openMap(): void {
    const layer = filter === 'all' ? sortWorstFirst(points, now)[0]?.layer : filter;
    navigation.navigate('Tabs', { screen: 'LayerMap', params: { ...scope, layer } }, { pop: true });
  }
  return <IconButton icon="map-outline" label={t('common.showOnMap')} onPress={openMap} />;
}
