import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyStateView } from '../../components/ui';

export function NoOfflineCamerasView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyStateView
      icon="videocam-outline"
      title={t('staff.offlineCameras.none')}
      message={t('staff.offlineCameras.noneHint')}
    >
      <Button
        variant="secondary"
        label={t('staff.offlineCameras.viewCameras')}
        onPress={() => navigation.navigate('Tabs', { screen: 'CameraWall' }, { pop: true })}
      />
    </EmptyStateView>
  );
}
