import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FilterChips, HiddenHeading, IconButton, SearchField, useIsCompactLayout } from '../../components/ui';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { LAYERS } from '../points/layers';
import { ScopeChip } from './ScopeChip';
import type { LayerMapState } from './useLayerMapState';

const VIEW_SWITCHES = {
  map: { nextView: 'list', icon: 'list', labelKey: 'map.showList' },
  list: { nextView: 'map', icon: 'map-outline', labelKey: 'map.showMap' },
} as const;

interface LayerMapHeaderProps {
  state: LayerMapState;
  onChange: (changes: Partial<LayerMapState>) => void;
}

/** The road or province filter, the switch between map and list, and the six layer tabs. */
export function LayerMapHeader({ state, onChange }: LayerMapHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { nextView, icon, labelKey } = VIEW_SWITCHES[state.view];
  const switchProps = {
    icon,
    label: t(labelKey),
    onPress: () => onChange({ view: nextView, searchText: '', focusedId: null }),
  };
  return (
    <View style={styles.header}>
      <HiddenHeading title={t('common.tabs.map')} />
      <View style={styles.row}>
        {state.scope ? (
          <ScopeChip scope={state.scope} onClear={() => onChange({ scope: null })} />
        ) : (
          <SearchField
            value={state.searchText}
            onChangeText={(searchText) => onChange({ searchText })}
            placeholder={t('map.search.placeholder')}
            style={styles.field}
          />
        )}
        {isCompact ? (
          <View style={styles.iconSwitch}>
            <IconButton color="accent" {...switchProps} />
          </View>
        ) : (
          <Button variant="secondary" {...switchProps} />
        )}
      </View>
      <FilterChips
        label={t('map.layers')}
        options={LAYERS.map((layer) => ({ value: layer, label: t(`points.layer.${layer}`) }))}
        value={state.layer}
        onChange={(layer) => onChange({ layer, selectedId: null, focusedId: null })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  // The height of a search field with its border, so that the map does not resize when a filter replaces it.
  row: { flexDirection: 'row', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE + 2 },
  field: { flex: 1 },
  iconSwitch: { justifyContent: 'center', borderRadius: radii.control, backgroundColor: colors.accentTint },
}));
