import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenContainer, ScreenScrollView, TitleBar } from '../components/ui';
import { LocationStateView } from '../features/nearby/LocationStateView';
import { NearbyList } from '../features/nearby/NearbyList';
import { useDevicePosition } from '../features/nearby/useDevicePosition';
import type { LayerFilter } from '../features/road/layerFilter';

export function NearMeScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, updatePosition, requestPermission } = useDevicePosition();
  const [filter, setFilter] = useState<LayerFilter>('all');
  return (
    <ScreenContainer>
      <TitleBar title={t('common.tabs.nearMe')} subtitle={t('nearby.privacy')} subtitleIcon="lock-closed" />
      {state.status === 'located' ? (
        <NearbyList
          position={state.position}
          locatedAt={state.locatedAt}
          filter={filter}
          onFilterChange={setFilter}
          updatePosition={updatePosition}
        />
      ) : (
        <ScreenScrollView onRefresh={updatePosition}>
          <LocationStateView status={state.status} onRequestPermission={requestPermission} onRetry={updatePosition} />
        </ScreenScrollView>
      )}
    </ScreenContainer>
  );
}
