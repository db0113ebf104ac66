import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button, CardSkeleton, EmptyStateView, ScreenContainer, TitleBar, useScrollProps } from '../components/ui';
import { AlertCard } from '../features/alerts/AlertCard';
import { EMPTY_ALERT_FILTER, filterAlerts } from '../features/alerts/alertFilter';
import { AlertFilters } from '../features/alerts/AlertFilters';
import { NoOfflineCamerasView } from '../features/faults/NoOfflineCamerasView';
import { LIST_WINDOW_SIZE } from '../features/faults/listWindow';
import { StaffListFallback } from '../features/faults/StaffListFallback';
import { StaffNotices } from '../features/faults/StaffNotices';
import { useAlerts } from '../hooks/staff/useAlerts';
import { joinDetails } from '../lib/format';
import { spacing } from '../theme';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const resource = useAlerts();
  const scrollProps = useScrollProps(resource.refresh);
  const [filter, setFilter] = useState(EMPTY_ALERT_FILTER);
  const alerts = resource.data ?? [];
  const hasAlerts = alerts.length > 0;

  return (
    <ScreenContainer>
      <TitleBar
        title={t('common.tabs.alerts')}
        subtitle={
          hasAlerts
            ? joinDetails([t('staff.offlineCameras.count', { count: alerts.length }), t('staff.alerts.order')])
            : undefined
        }
      />
      <FlatList
        {...scrollProps}
        windowSize={LIST_WINDOW_SIZE}
        data={filterAlerts(alerts, filter)}
        keyExtractor={(alert) => alert.cameraId}
        ListHeaderComponent={
          <>
            <StaffNotices resource={resource} style={styles.spaceBelow} />
            {hasAlerts && <AlertFilters alerts={alerts} filter={filter} onChange={setFilter} />}
          </>
        }
        ListEmptyComponent={
          <StaffListFallback resource={resource} skeleton={<AlertsSkeleton />}>
            {hasAlerts ? (
              <EmptyStateView icon="funnel-outline" title={t('staff.alerts.noMatch')}>
                <Button
                  variant="secondary"
                  label={t('staff.filter.clear')}
                  onPress={() => setFilter(EMPTY_ALERT_FILTER)}
                />
              </EmptyStateView>
            ) : (
              <NoOfflineCamerasView />
            )}
          </StaffListFallback>
        }
        renderItem={({ item }) => (
          <View style={styles.spaceBelow}>
            <AlertCard {...item} />
          </View>
        )}
      />
    </ScreenContainer>
  );
}

function AlertsSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <CardSkeleton height={24} />
      <CardSkeleton height={24} />
      <CardSkeleton height={24} />
    </View>
  );
}

const styles = StyleSheet.create({ spaceBelow: { marginBottom: spacing.md }, skeleton: { gap: spacing.md } });
