import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenContainer, ScreenScrollView, Typography } from '../components/ui';
import { SignInForm } from '../features/account/SignInForm';
import { SignInHeader } from '../features/account/SignInHeader';
import type { StackParamList } from '../lib/routes';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();

  return (
    <ScreenContainer hasHeaderBlock>
      <ScreenScrollView>
        <SignInHeader onBack={navigation.goBack} />
        <SignInForm onSignedIn={() => navigation.popTo('Tabs')} />
        <Typography variant="label" color="textSecondary" align="center">
          {t('account.forgotPassword')}
        </Typography>
      </ScreenScrollView>
    </ScreenContainer>
  );
}
