import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  ConnectivityBanner,
  EmptyStateView,
  HeaderBlock,
  ScreenContainer,
  SectionHeading,
  useScrollProps,
} from '../components/ui';
import { HomeActions } from '../features/home/HomeActions';
import { HomeHeadline } from '../features/home/HomeHeadline';
import { LayerTiles } from '../features/home/LayerTiles';
import { UnavailablePinCard } from '../features/pins/UnavailablePinCard';
import { PointSummaryCard } from '../features/points/PointSummaryCard';
import { useOpenPoint } from '../features/points/useOpenPoint';
import { SettingsButton } from '../features/settings/SettingsButton';
import { useOverview } from '../hooks/useOverview';
import { usePinnedPoints } from '../hooks/usePinnedPoints';
import { PIN_LIMIT } from '../stores/pinStore';
import { spacing } from '../theme';

export function PublicHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const openPoint = useOpenPoint();
  const overview = useOverview();
  const pinnedPoints = usePinnedPoints();
  const scrollProps = useScrollProps(() => Promise.all([overview.refresh(), pinnedPoints.refresh()]));
  const pins = pinnedPoints.data;
  const hasPins = pins.length > 0;

  const header = (
    <View style={styles.header}>
      <HeaderBlock caption={t('common.appName')} action={<SettingsButton />}>
        <HomeHeadline pins={pins} overview={overview} />
        <HomeActions />
      </HeaderBlock>
      <ConnectivityBanner resource={hasPins ? pinnedPoints : overview} />
      <LayerTiles />
      <SectionHeading
        title={t('home.pinned')}
        detail={hasPins ? t('home.pinCount', { pinCount: pins.length, limit: PIN_LIMIT }) : undefined}
      />
    </View>
  );

  return (
    <ScreenContainer hasHeaderBlock>
      <FlatList
        {...scrollProps}
        data={pins}
        keyExtractor={(pin) => pin.pointId}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyStateView icon="bookmark-outline" title={t('home.noPins')} message={t('home.noPinsHint')} />
        }
        renderItem={({ item: pin }) => (
          <View style={styles.card}>
            {pin.isAvailable ? (
              <PointSummaryCard point={pin.point} onPress={openPoint} />
            ) : (
              <UnavailablePinCard pin={pin} />
            )}
          </View>
        )}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  card: { marginTop: spacing.md },
});
