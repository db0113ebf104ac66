import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/ui';
import { useDevice } from '../../hooks/useServices';

export function ApproximateLocationNotice(): ReactElement {
  const { t } = useTranslation();
  const { location } = useDevice();
  return (
    <Callout
      tone="accent"
      icon="locate-outline"
      title={t('nearby.location.approximateTitle')}
      message={t('nearby.location.approximateMessage')}
      onPress={location.openPermissionSettings}
    />
  );
}
