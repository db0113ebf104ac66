import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui';

/** The gear in the header block of either Home. */
export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      color="onHeader"
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
