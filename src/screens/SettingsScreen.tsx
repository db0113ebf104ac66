import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListCard,
  ListItem,
  ScreenContainer,
  ScreenScrollView,
  SectionHeading,
  TitleBar,
  Typography,
} from '../components/ui';
import { AccountSection } from '../features/account/AccountSection';
import { AppearanceSection } from '../features/settings/AppearanceSection';
import { ClearPinsItem } from '../features/settings/ClearPinsItem';
import { useAppConfig } from '../hooks/useServices';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { version } = useAppConfig();
  return (
    <ScreenContainer>
      <TitleBar title={t('common.settings')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <AppearanceSection />
        <SectionHeading title={t('settings.yourData')} />
        <ListCard>
          <ClearPinsItem />
          <ListItem
            icon="shield-checkmark"
            title={t('settings.privacy.title')}
            subtitle={t('settings.privacy.location.title')}
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
        <AccountSection />
        <Typography variant="label" color="textSecondary" align="center">
          {t('settings.version', { version })}
        </Typography>
      </ScreenScrollView>
    </ScreenContainer>
  );
}
