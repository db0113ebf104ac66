import { memo, type ReactElement } from 'react';

import { ListItem, StatusBadge } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { joinDetails } from '../../lib/format';
import { formatDuration, toEpochMs } from '../../lib/time';
import type { FaultyDevice } from '../../services/api/types';
import { getSiteName } from '../sites/getSiteName';
import { useOpenSite } from '../sites/useOpenSite';
import { describeEquipmentKind, DEVICE_STATUS_TONES } from './devices';
import { isCamera } from './faultRules';

// The rows take a device's fields as props: a refetch replaces the objects that moved in the list,
// and `memo` then still skips every row whose values are the same.

/** A faulty device of any type, with its status as the badge. */
export const FaultyDeviceRow = memo(function FaultyDeviceRow(device: FaultyDevice): ReactElement {
  const { t, now, language } = useDisplayContext();
  const openSite = useOpenSite();
  const tone = DEVICE_STATUS_TONES[device.status];
  const { name, icon } = isCamera(device)
    ? { name: device.name, icon: 'videocam-off' as const }
    : describeEquipmentKind(device.name, t);

  return (
    <ListItem
      icon={icon}
      tone={tone}
      title={getSiteName(device, language)}
      subtitle={joinDetails([name, device.since && formatDuration(now - toEpochMs(device.since), t)])}
      trailing={<StatusBadge label={t(`staff.deviceStatus.${device.status}`)} tone={tone} />}
      onPress={() => openSite(device.siteId)}
    />
  );
});

/** An offline camera, with the length of its outage as the badge. */
export const OfflineCameraRow = memo(function OfflineCameraRow(device: FaultyDevice): ReactElement {
  const { t, now, language } = useDisplayContext();
  const openSite = useOpenSite();
  const { since } = device;

  return (
    <ListItem
      icon="videocam-off"
      tone="critical"
      title={getSiteName(device, language)}
      subtitle={joinDetails([device.roadNo, device.name])}
      trailing={
        <StatusBadge
          label={since ? formatDuration(now - toEpochMs(since), t) : t('staff.deviceStatus.offline')}
          tone="critical"
        />
      }
      onPress={() => openSite(device.siteId)}
    />
  );
});
