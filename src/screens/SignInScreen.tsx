import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

import { ScreenContainer, ScreenScrollView, Typography } from '../components/ui';
import { SignInForm } from '../features/account/SignInForm';
import { SignInHeader } from '../features/account/SignInHeader';
import type { StackParamList } from '../lib/routes';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();

  return (
    <ScreenContainer hasHeaderBlock>
      {/* An edge-to-edge Android window is not resized for the keyboard. On iOS the scroll view adjusts. */}
      <KeyboardAvoidingView enabled={Platform.OS === 'android'} behavior="padding" style={styles.body}>
        <ScreenScrollView>
          <SignInHeader onBack={navigation.goBack} />
          <SignInForm onSignedIn={() => navigation.popTo('Tabs')} />
          <Typography variant="label" color="textSecondary" align="center">
            {t('account.forgotPassword')}
          </Typography>
        </ScreenScrollView>
      </KeyboardAvoidingView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
