import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyStateView } from '../../components/ui';
import { LAYER_ICONS } from '../points/layers';
import type { LayerFilter } from './layerFilter';

interface ScopeEmptyStateProps {
  /** Says that the road or province has no point of any layer. */
  title: string;
  filter: LayerFilter;
  onClearFilter: () => void;
}

export function ScopeEmptyState({ title, filter, onClearFilter }: ScopeEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (filter === 'all') {
    return (
      <EmptyStateView icon="trail-sign-outline" title={title}>
        <Button variant="secondary" label={t('common.back')} onPress={navigation.goBack} />
      </EmptyStateView>
    );
  }
  return (
    <EmptyStateView
      icon={LAYER_ICONS[filter].outline}
      title={t('map.emptyHere', { layer: t(`map.pointKind.${filter}`) })}
    >
      <Button variant="secondary" label={t('road.showAllLayers')} onPress={onClearFilter} />
    </EmptyStateView>
  );
}
