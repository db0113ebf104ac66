import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';

/** The next action of an account without sites of its own: the installation map shows every area. */
export function OpenMapButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label={t('staff.sites.openMap')}
      onPress={() => navigation.navigate('Tabs', { screen: 'InstallationMap' }, { pop: true })}
    />
  );
}
