import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDisplayContext } from '../../hooks/useDisplayContext';
import type { Resource } from '../../hooks/useResource';
import { formatTimestamp } from '../../lib/time';
import { FAILURE_DISPLAYS } from './failureDisplays';
import { NoticeBanner } from './NoticeBanner';

interface ConnectivityBannerProps {
  resource: Pick<Resource<unknown>, 'data' | 'failure' | 'fetchedAt'>;
  style?: StyleProp<ViewStyle>;
}

/** Gives the cause and the data's time while cached data stands in for a failed request. */
export function ConnectivityBanner({ resource, style }: ConnectivityBannerProps): ReactElement | null {
  const { t, language, now } = useDisplayContext();
  const { data, failure, fetchedAt } = resource;
  if (data === undefined || failure === null) return null;

  const { icon, bannerKey } = FAILURE_DISPLAYS[failure];
  const dataTime =
    fetchedAt === null
      ? t('common.banner.savedData')
      : t('common.banner.dataTime', { time: formatTimestamp(fetchedAt, now, language) });
  return <NoticeBanner icon={icon} message={`${t(bannerKey)} ${dataTime}`} style={style} />;
}
