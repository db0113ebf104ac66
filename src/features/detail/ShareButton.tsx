import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { IconButton, showToast } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { useProvinceName } from '../../hooks/useOverview';
import { useDevice } from '../../hooks/useServices';
import type { Point } from '../../services/api/types';
import { buildShareText } from './shareText';

const SHARE_ICON = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';

export function ShareButton({ point }: { point: Point }): ReactElement {
  const context = useDisplayContext();
  const { share } = useDevice();
  const provinceName = useProvinceName(point.province);
  const { t } = context;

  function sharePoint(): void {
    share
      .shareText(buildShareText(point, provinceName, context))
      .catch(() => showToast({ tone: 'warning', message: t('points.share.failed') }));
  }

  return <IconButton icon={SHARE_ICON} label={t('points.share.action')} onPress={sharePoint} />;
}
