import { memo, type ReactElement } from 'react';

import { IconLabel, StatusBadge, SummaryCard } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { joinDetails } from '../../lib/format';
import { formatDuration, toEpochMs } from '../../lib/time';
import type { CameraAlert } from '../../services/api/types';
import type { Tone } from '../../theme';
import { isWholeSiteDown } from '../faults/devices';
import { getSiteName } from '../sites/getSiteName';
import { useOpenSite } from '../sites/useOpenSite';

function describeSeverity(severity: number): { level: 'high' | 'medium' | 'low'; tone: Tone } {
  if (severity === 3) return { level: 'high', tone: 'critical' };
  return severity === 2 ? { level: 'medium', tone: 'warning' } : { level: 'low', tone: 'neutral' };
}

export const AlertCard = memo(function AlertCard(alert: CameraAlert): ReactElement {
  const { t, now, language } = useDisplayContext();
  const openSite = useOpenSite();
  const { level, tone } = describeSeverity(alert.severity);
  const { offlineSince, acknowledgedOnWeb } = alert;

  return (
    <SummaryCard
      icon="videocam-off"
      tone={tone}
      title={getSiteName(alert, language)}
      subtitle={joinDetails([alert.roadNo, alert.cameraName])}
      badge={<StatusBadge label={t(`staff.alerts.severity.${level}`)} tone={tone} />}
      value={
        offlineSince
          ? t('staff.alerts.offlineFor', { duration: formatDuration(now - toEpochMs(offlineSince), t) })
          : t('staff.deviceStatus.offline')
      }
      footnote={t(acknowledgedOnWeb ? 'staff.alerts.acknowledged' : 'staff.alerts.unacknowledged')}
      footnoteIcon={acknowledgedOnWeb ? 'checkmark' : undefined}
      onPress={() => openSite(alert.siteId)}
    >
      {isWholeSiteDown(alert.siteDeviceCount, alert.siteFaultyDeviceCount) && (
        <IconLabel icon="flash-off" tone="critical" text={t('staff.siteDown')} />
      )}
    </SummaryCard>
  );
});
