import { memo, type ReactElement } from 'react';

import { ListItem, StatusBadge } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { joinDetails } from '../../lib/format';
import { formatDuration, formatTimestamp, toEpochMs } from '../../lib/time';
import type { FaultyDevice } from '../../services/api/types';
import { getSiteName } from '../sites/getSiteName';
import { useOpenSite } from '../sites/useOpenSite';
import { describeEquipmentKind, DEVICE_STATUS_TONES } from './devices';
import { isCamera } from './faultRules';

interface FaultRowProps {
  device: FaultyDevice;
}

/** A faulty device of any type, with its status as the badge. */
export const FaultyDeviceRow = memo(function FaultyDeviceRow({ device }: FaultRowProps): ReactElement {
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
export const OfflineCameraRow = memo(function OfflineCameraRow({ device }: FaultRowProps): ReactElement {
  const { t, now, language } = useDisplayContext();
  const openSite = useOpenSite();
  const { since } = device;

  return (
    <ListItem
      icon="videocam-off"
      tone="critical"
      title={`${getSiteName(device, language)}, ${device.name}`}
      subtitle={joinDetails([
        device.roadNo,
        since ? t('staff.since', { time: formatTimestamp(since, now, language) }) : t('staff.startUnknown'),
      ])}
      trailing={since && <StatusBadge label={formatDuration(now - toEpochMs(since), t)} tone="critical" />}
      onPress={() => openSite(device.siteId)}
    />
  );
});
