import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button, CardRow, EmptyStateView, ScreenContainer, SectionHeading, useScrollProps } from '../components/ui';
import { FaultyDeviceRow } from '../features/faults/FaultRows';
import { getDeviceKey, sortEquipmentFirst } from '../features/faults/faultRules';
import { JustOfflineSection } from '../features/faults/JustOfflineSection';
import { StaffHomeHeader } from '../features/faults/StaffHomeHeader';
import { LIST_WINDOW_SIZE } from '../features/faults/listWindow';
import { StaffListFallback } from '../features/faults/StaffListFallback';
import { StaffNotices } from '../features/faults/StaffNotices';
import { useStaffHome } from '../hooks/staff/useStaffHome';
import { formatNumber } from '../lib/format';
import { spacing } from '../theme';

export function StaffHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useStaffHome();
  const scrollProps = useScrollProps(home.refresh);
  const faultyDevices = home.data?.faultyDevices;
  const devices = useMemo(() => sortEquipmentFirst(faultyDevices ?? []), [faultyDevices]);

  return (
    <ScreenContainer hasHeaderBlock>
      <FlatList
        {...scrollProps}
        windowSize={LIST_WINDOW_SIZE}
        data={devices}
        keyExtractor={getDeviceKey}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <StaffHomeHeader home={home.data} />
            <StaffNotices resource={home} />
            {devices.length > 0 && (
              <>
                <JustOfflineSection devices={devices} />
                <SectionHeading title={t('staff.home.notWorking')} detail={formatNumber(devices.length)} />
              </>
            )}
          </>
        }
        ListEmptyComponent={
          <StaffListFallback resource={home}>
            <EmptyStateView
              icon="construct-outline"
              title={t('staff.home.noFaults')}
              message={t('staff.home.noFaultsHint')}
            >
              <Button
                variant="secondary"
                label={t('staff.home.viewSystems')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Systems' })}
              />
            </EmptyStateView>
          </StaffListFallback>
        }
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === devices.length - 1}>
            <FaultyDeviceRow {...item} />
          </CardRow>
        )}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
