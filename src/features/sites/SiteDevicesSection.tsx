import type { ReactElement } from 'react';

import {
  Callout,
  CardContainer,
  ListCard,
  ListItem,
  SectionHeading,
  StatusBadge,
  Typography,
} from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { formatTimestamp } from '../../lib/time';
import type { SiteDetail } from '../../services/api/types';
import { DEVICE_STATUS_TONES, isWholeSiteDown } from '../faults/devices';
import { useOnlineTone } from '../faults/useStatusAge';
import { listSiteDevices } from './siteDevices';

export function SiteDevicesSection({ site }: { site: SiteDetail }): ReactElement {
  const { t, now, language } = useDisplayContext();
  const tones = { ...DEVICE_STATUS_TONES, online: useOnlineTone() };
  const devices = listSiteDevices(site, t);
  const total = devices.length;
  const online = devices.filter((device) => device.status === 'online').length;

  if (total === 0) {
    return (
      <CardContainer>
        <Typography variant="label" color="textSecondary">
          {t('staff.site.noDevices')}
        </Typography>
      </CardContainer>
    );
  }

  return (
    <>
      {isWholeSiteDown(total, total - online) && (
        <Callout tone="critical" icon="flash-off" title={t('staff.siteDown')} message={t('staff.siteDownHint')} />
      )}
      <SectionHeading title={t('staff.site.devices')} detail={t('staff.systems.onlineOfTotal', { online, total })} />
      <ListCard>
        {devices.map(({ key, name, icon, status, since }) => (
          <ListItem
            key={key}
            icon={icon}
            tone={tones[status]}
            title={name}
            subtitle={since ? t('staff.since', { time: formatTimestamp(since, now, language) }) : undefined}
            trailing={<StatusBadge label={t(`staff.deviceStatus.${status}`)} tone={tones[status]} />}
          />
        ))}
      </ListCard>
    </>
  );
}
