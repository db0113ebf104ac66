import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button, IconButton, NoticeBanner, TextField } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSessionStore } from '../../hooks/useStores';
import type { SignInResult } from '../../stores/sessionStore';

/** The limits of the API's LoginRequest. */
const MAX_USERNAME_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 1024;

type SignInFailure = Exclude<SignInResult, 'signedIn'>;

export function SignInForm({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signIn = useSessionStore((state) => state.signIn);
  const passwordInputRef = useRef<TextInput>(null);
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isValidating, setIsValidating] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  const trimmedUsername = username.trim();

  async function submitCredentials(): Promise<void> {
    setIsValidating(true);
    if (isSubmitting || !isOnline || trimmedUsername === '' || password === '') return;

    setFailure(null);
    setIsSubmitting(true);
    const result = await signIn(trimmedUsername, password);
    setIsSubmitting(false);
    if (result === 'signedIn') onSignedIn();
    else setFailure(result);
  }

  return (
    <>
      <TextField
        label={t('account.username')}
        error={isValidating && trimmedUsername === '' ? t('account.usernameRequired') : undefined}
        value={username}
        onChangeText={setUsername}
        maxLength={MAX_USERNAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        importantForAutofill="yes"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <TextField
        ref={passwordInputRef}
        label={t('account.password')}
        error={isValidating && password === '' ? t('account.passwordRequired') : undefined}
        value={password}
        onChangeText={setPassword}
        maxLength={MAX_PASSWORD_LENGTH}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        importantForAutofill="yes"
        enterKeyHint="go"
        onSubmitEditing={() => void submitCredentials()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            color="textSecondary"
            label={t(isPasswordVisible ? 'account.hidePassword' : 'account.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {!isOnline && <NoticeBanner icon="cloud-offline-outline" message={t('account.failure.offline')} />}
      {isOnline && failure && (
        <NoticeBanner icon="alert-circle" tone="critical" message={t(`account.failure.${failure}`)} />
      )}
      <Button
        label={t('account.signIn')}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={() => void submitCredentials()}
      />
    </>
  );
}
