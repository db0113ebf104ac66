import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ScreenContainer } from '../components/ui';
import { LayerMapHeader } from '../features/map/LayerMapHeader';
import { LayerPointList } from '../features/map/LayerPointList';
import { LightingProvinceList } from '../features/map/LightingProvinceList';
import { PointMap } from '../features/map/PointMap';
import { ScopeSearchResults } from '../features/map/ScopeSearchResults';
import { useAndroidBack } from '../features/map/useAndroidBack';
import { useLayerMapState } from '../features/map/useLayerMapState';
import type { PointScope } from '../features/road/useScopePoints';
import { MIN_SEARCH_LENGTH } from '../hooks/useSearchResults';

export function LayerMapScreen(): ReactElement {
  const [state, updateState] = useLayerMapState();
  const { layer, scope, view, searchText } = state;
  const isSearching = searchText.trim().length >= MIN_SEARCH_LENGTH;
  useAndroidBack(isSearching, () => updateState({ searchText: '' }));

  function selectScope(nextScope: PointScope): void {
    Keyboard.dismiss();
    updateState({ scope: nextScope, searchText: '', selectedId: null, focusedId: null });
  }

  function renderBody(): ReactElement {
    if (isSearching) return <ScopeSearchResults text={searchText} onSelect={selectScope} />;
    if (view === 'map') return <PointMap state={state} onChange={updateState} />;
    if (layer === 'lighting' && scope === null) {
      return <LightingProvinceList onSelect={(provinceCode) => selectScope({ provinceCode })} />;
    }
    return <LayerPointList layer={layer} scope={scope} onClearScope={() => updateState({ scope: null })} />;
  }

  return (
    <ScreenContainer>
      <LayerMapHeader state={state} onChange={updateState} />
      {renderBody()}
    </ScreenContainer>
  );
}
