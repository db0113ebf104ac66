import type { ParseKeys } from 'i18next';

import type { FailureCause } from '../../hooks/useResource';
import type { IconName } from './Icon';

interface FailureDisplay {
  icon: IconName;
  titleKey: ParseKeys;
  hintKey: ParseKeys;
  bannerKey: ParseKeys;
}

const UNAVAILABLE = {
  icon: 'flash-off-outline',
  titleKey: 'common.unavailable',
  hintKey: 'common.failure.retryHint',
  bannerKey: 'common.banner.unavailable',
} as const;

export const FAILURE_DISPLAYS = {
  offline: {
    icon: 'cloud-offline-outline',
    titleKey: 'common.noConnection',
    hintKey: 'common.failure.offlineHint',
    bannerKey: 'common.banner.offline',
  },
  slow: {
    icon: 'hourglass-outline',
    titleKey: 'common.failure.slow',
    hintKey: 'common.failure.slowHint',
    bannerKey: 'common.banner.slow',
  },
  unreachable: {
    icon: 'cloud-offline-outline',
    titleKey: 'common.failure.unreachable',
    hintKey: 'common.failure.retryHint',
    bannerKey: 'common.banner.unreachable',
  },
  unavailable: UNAVAILABLE,
  notFound: UNAVAILABLE,
  noReading: UNAVAILABLE,
  outsideArea: {
    icon: 'lock-closed-outline',
    titleKey: 'common.failure.outsideArea',
    hintKey: 'common.failure.outsideAreaHint',
    bannerKey: 'common.failure.outsideArea',
  },
} as const satisfies Record<FailureCause, FailureDisplay>;
