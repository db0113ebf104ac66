import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Button,
  CardRow,
  EmptyStateView,
  ResourceFallback,
  ScreenContainer,
  SearchField,
  SectionHeading,
  TitleBar,
  useScrollProps,
} from '../components/ui';
import { countCamerasByRoad, findSharedRoad, summarizeCameras } from '../features/cameras/cameraList';
import { RoadCameraRow } from '../features/cameras/RoadCameraRow';
import { WallPages, WallSkeleton } from '../features/cameras/WallPages';
import { WallSizeControl } from '../features/cameras/WallSizeControl';
import { StaffListFallback } from '../features/faults/StaffListFallback';
import { StaffNotices } from '../features/faults/StaffNotices';
import { useOnlineTone } from '../features/faults/useStatusAge';
import { useCameras } from '../hooks/staff/useCameras';
import { useSiteSearchText } from '../hooks/staff/useSiteSearchText';
import { usePreferenceStore } from '../hooks/useStores';
import type { Camera } from '../services/api/types';
import { spacing } from '../theme';

export function CameraWallScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlatList>(null);
  const wallSize = usePreferenceStore((state) => state.cameraWallSize);
  const { text, setText, clearText, searchText } = useSiteSearchText();
  const { all, matches } = useCameras(searchText);
  const onlineTone = useOnlineTone();
  const scrollProps = useScrollProps(() => Promise.all([all.refresh(), matches.refresh()]));

  const shownRoad = findSharedRoad(matches.data ?? []);
  const roads = useMemo(
    () => countCamerasByRoad(all.data ?? []).filter(({ roadNo }) => roadNo !== shownRoad),
    [all.data, shownRoad],
  );

  function selectRoad(roadNo: string): void {
    setText(roadNo);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderCameras(cameras: Camera[]): ReactElement {
    if (cameras.length > 0) {
      return (
        <WallPages
          cameras={cameras}
          listStatus={matches}
          wallSize={wallSize}
          searchText={searchText}
          onOpenCamera={(cameraId) => navigation.navigate('CameraFullScreen', { cameraId, road: searchText })}
        />
      );
    }
    return searchText ? (
      <EmptyStateView icon="search-outline" title={t('cameras.wall.noMatch', { text: searchText })}>
        <Button label={t('cameras.wall.showAll')} variant="secondary" onPress={clearText} />
      </EmptyStateView>
    ) : (
      <StaffListFallback resource={matches}>
        <EmptyStateView icon="videocam-outline" title={t('cameras.wall.empty')}>
          <Button
            label={t('cameras.wall.openSystems')}
            variant="secondary"
            onPress={() => navigation.navigate('Tabs', { screen: 'Systems' })}
          />
        </EmptyStateView>
      </StaffListFallback>
    );
  }

  return (
    <ScreenContainer>
      <TitleBar
        title={t('common.tabs.cameras')}
        subtitle={matches.data?.length ? summarizeCameras(matches.data, t) : t('cameras.wall.subtitle')}
      >
        <WallSizeControl />
      </TitleBar>
      <View style={styles.search}>
        <SearchField value={text} onChangeText={setText} placeholder={t('cameras.wall.search')} />
      </View>
      <FlatList
        {...scrollProps}
        ref={listRef}
        data={roads}
        keyExtractor={({ roadNo }) => roadNo}
        ListHeaderComponent={
          <View style={styles.header}>
            <StaffNotices resource={matches} />
            {matches.data ? (
              renderCameras(matches.data)
            ) : (
              <ResourceFallback resource={matches} skeleton={<WallSkeleton wallSize={wallSize} />} />
            )}
            {roads.length > 0 && (
              <SectionHeading title={t(shownRoad ? 'cameras.wall.otherRoads' : 'cameras.wall.roads')} />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === roads.length - 1}>
            <RoadCameraRow road={item} onlineTone={onlineTone} onPress={selectRoad} />
          </CardRow>
        )}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
