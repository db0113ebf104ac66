import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyStateView, IconLabel, ListSkeleton, useAnnouncement, type IconName } from '../../components/ui';
import { useDevice } from '../../hooks/useServices';
import { spacing } from '../../theme';
import type { UnlocatedStatus } from './useDevicePosition';

interface LocationStateViewProps {
  status: UnlocatedStatus;
  onRequestPermission: () => void;
  onRetry: () => void;
}

type BlockingStatus = Exclude<UnlocatedStatus, 'locating'>;

const STATE_DISPLAYS = {
  undetermined: { icon: 'navigate', text: 'ask', action: 'nearby.location.allow' },
  denied: { icon: 'location-outline', text: 'denied', action: 'nearby.location.allow' },
  blocked: { icon: 'location-outline', text: 'denied', action: 'nearby.location.openSettings' },
  servicesOff: { icon: 'power-outline', text: 'servicesOff', action: 'nearby.location.openSettings' },
  unavailable: { icon: 'compass-outline', text: 'unavailable', action: 'common.retry' },
} as const satisfies Record<BlockingStatus, { icon: IconName; text: string; action: string }>;

function BlockingStateView(props: LocationStateViewProps & { status: BlockingStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location } = useDevice();
  const { icon, text, action } = STATE_DISPLAYS[props.status];
  const title = t(`nearby.location.${text}Title`);
  useAnnouncement(title);

  const actions: Record<BlockingStatus, () => void> = {
    undetermined: props.onRequestPermission,
    denied: props.onRequestPermission,
    blocked: location.openPermissionSettings,
    servicesOff: location.openServiceSettings,
    unavailable: props.onRetry,
  };
  return (
    <View style={styles.centered}>
      <EmptyStateView icon={icon} title={title} message={t(`nearby.location.${text}Message`)}>
        <Button label={t(action)} onPress={actions[props.status]} />
        <Button
          variant="secondary"
          icon="search-outline"
          label={t('nearby.location.search')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
        />
      </EmptyStateView>
    </View>
  );
}

/** Says why there is no position, and what to do next. */
export function LocationStateView({ status, ...handlers }: LocationStateViewProps): ReactElement {
  const { t } = useTranslation();
  if (status !== 'locating') return <BlockingStateView status={status} {...handlers} />;
  return (
    <View style={styles.locating}>
      <IconLabel icon="locate-outline" tone="accent" text={t('nearby.location.locating')} />
      <ListSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xxxl },
  locating: { gap: spacing.md, paddingTop: spacing.sm },
});
