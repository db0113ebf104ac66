import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  CardRow,
  ConnectivityBanner,
  EmptyStateView,
  ListItem,
  ResourceFallback,
  SectionHeading,
  useScrollProps,
} from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { useOverview } from '../../hooks/useOverview';
import { getLocalizedName } from '../../lib/format';
import { spacing } from '../../theme';
import { LAYER_ICONS } from '../points/layers';
import { sortByName } from './sortByName';

/** Lighting is too large to list nationwide, so its list starts with provinces and their counts. */
export function LightingProvinceList({ onSelect }: { onSelect: (provinceCode: string) => void }): ReactElement {
  const { t, language } = useDisplayContext();
  const overview = useOverview();
  const scrollProps = useScrollProps(overview.refresh);
  const provinces = sortByName(overview.data?.filter(({ pointCounts }) => pointCounts.lighting > 0) ?? [], language);
  const cabinetCount = provinces.reduce((sum, { pointCounts }) => sum + pointCounts.lighting, 0);
  return (
    <FlatList
      {...scrollProps}
      data={provinces}
      keyExtractor={({ code }) => code}
      ListHeaderComponent={
        <View style={styles.header}>
          <ConnectivityBanner resource={overview} />
          {provinces.length > 0 && (
            <SectionHeading
              title={t('map.lighting.byProvince')}
              detail={t('map.legend.cabinets', { count: cabinetCount })}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        overview.data ? (
          <EmptyStateView
            icon={LAYER_ICONS.lighting.outline}
            title={t('map.empty', { layer: t('map.pointKind.lighting') })}
            message={t('map.emptyHint')}
          />
        ) : (
          <ResourceFallback resource={overview} />
        )
      }
      renderItem={({ item: province, index }) => (
        <CardRow isFirst={index === 0} isLast={index === provinces.length - 1}>
          <ListItem
            icon={LAYER_ICONS.lighting.filled}
            title={getLocalizedName(province, language)}
            subtitle={t('map.legend.cabinets', { count: province.pointCounts.lighting })}
            hasChevron
            onPress={() => onSelect(province.code)}
          />
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm } });
