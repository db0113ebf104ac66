import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListCard, ListItem, SectionHeading, SwitchRow } from '../../components/ui';
import { useSessionStore } from '../../hooks/useStores';
import type { StaffUser } from '../../services/api/types';
import { describeAreas } from './describeAreas';

/** The staff part of Settings. */
export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSessionStore((state) => state.user);

  return (
    <>
      <SectionHeading title={t('account.heading')} />
      {user ? (
        <SignedInRows user={user} />
      ) : (
        <ListCard>
          <ListItem
            icon="id-card"
            title={t('account.signInTitle')}
            subtitle={t('account.signInRowHint')}
            hasChevron
            onPress={() => navigation.navigate('SignIn')}
          />
        </ListCard>
      )}
    </>
  );
}

function SignedInRows({ user }: { user: StaffUser }): ReactElement {
  const { t } = useTranslation();
  const isPublicView = useSessionStore((state) => state.isPublicView);
  const setPublicView = useSessionStore((state) => state.setPublicView);
  const signOut = useSessionStore((state) => state.signOut);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    setIsConfirming(false);
    void signOut();
  }

  return (
    <>
      <ListCard>
        <ListItem icon="person" title={user.displayName} subtitle={describeAreas(user.areaCodes, t)} />
        <SwitchRow
          icon="eye"
          title={t('account.publicView')}
          subtitle={t('account.publicViewHint')}
          value={isPublicView}
          onValueChange={setPublicView}
        />
        <ListItem icon="log-out" tone="critical" title={t('account.signOut')} onPress={() => setIsConfirming(true)} />
      </ListCard>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
