import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { CardRow, ScreenContainer, SectionHeading, TitleBar, useScrollProps } from '../components/ui';
import { OfflineCameraRow } from '../features/faults/FaultRows';
import { isCamera, isJustOffline } from '../features/faults/faultRules';
import { NoOfflineCamerasView } from '../features/faults/NoOfflineCamerasView';
import { LIST_WINDOW_SIZE } from '../features/faults/listWindow';
import { StaffListFallback } from '../features/faults/StaffListFallback';
import { StaffNotices } from '../features/faults/StaffNotices';
import { useStaffHome } from '../hooks/staff/useStaffHome';
import { useDisplayContext } from '../hooks/useDisplayContext';
import { formatNumber } from '../lib/format';
import { spacing } from '../theme';

export function OfflineCamerasScreen(): ReactElement {
  const { t, now } = useDisplayContext();
  const navigation = useNavigation();
  const home = useStaffHome();
  const scrollProps = useScrollProps(home.refresh);

  const cameras = home.data?.faultyDevices.filter(isCamera) ?? [];
  const sections = [
    { key: 'recent' as const, data: cameras.filter((camera) => isJustOffline(camera, now)) },
    { key: 'earlier' as const, data: cameras.filter((camera) => !isJustOffline(camera, now)) },
  ].filter((section) => section.data.length > 0);

  return (
    <ScreenContainer>
      <TitleBar
        title={t('staff.offlineCameras.title')}
        subtitle={home.data && t('staff.offlineCameras.count', { count: cameras.length })}
        onBack={navigation.goBack}
      />
      <SectionList
        {...scrollProps}
        windowSize={LIST_WINDOW_SIZE}
        sections={sections}
        keyExtractor={(camera) => camera.id}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<StaffNotices resource={home} style={styles.spaceBelow} />}
        ListEmptyComponent={
          <StaffListFallback resource={home}>
            <NoOfflineCamerasView />
          </StaffListFallback>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.spaceBelow}>
            <SectionHeading
              title={t(`staff.offlineCameras.${section.key}`)}
              detail={formatNumber(section.data.length)}
            />
          </View>
        )}
        renderSectionFooter={() => <View style={styles.spaceBelow} />}
        renderItem={({ item, index, section }) => (
          <CardRow isFirst={index === 0} isLast={index === section.data.length - 1}>
            <OfflineCameraRow {...item} />
          </CardRow>
        )}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ spaceBelow: { marginBottom: spacing.md } });
