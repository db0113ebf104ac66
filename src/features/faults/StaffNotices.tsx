import type { ComponentProps, ReactElement } from 'react';

import { ConnectivityBanner, NoticeBanner } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { formatTimestamp } from '../../lib/time';
import { useStatusAge } from './useStatusAge';

/** The banners of every staff screen: cached data, and a device status that is out of date. */
export function StaffNotices({ resource, style }: ComponentProps<typeof ConnectivityBanner>): ReactElement | null {
  const { t, now, language } = useDisplayContext();
  const { isStale, checkedAt } = useStatusAge();

  if (resource.failure !== null) return <ConnectivityBanner resource={resource} style={style} />;
  if (!isStale) return null;
  return (
    <NoticeBanner
      icon="time-outline"
      style={style}
      message={
        checkedAt === null
          ? t('staff.statusNeverChecked')
          : t('staff.statusStale', { time: formatTimestamp(checkedAt, now, language) })
      }
    />
  );
}
