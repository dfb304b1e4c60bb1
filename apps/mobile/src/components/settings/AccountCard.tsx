import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useSetEndedSessionStatus } from '@/hooks/auth/use-sign-in';
import { useTranslation } from '@/hooks/use-translation';
import { useSessionStore } from '@/store/session';

import { SignOutSheet } from './SignOutSheet';

export function AccountCard(): ReactNode {
  const { t } = useTranslation(['settings', 'accountDeletion']);
  const { status, user } = useSessionStore();
  const statusMutation = useSetEndedSessionStatus();
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (!user) return null;

  const hasSession = status === 'signedIn';
  return (
    <>
      <ListCard>
        {hasSession ? (
          <ListRow icon="mail-outline" title={t('account.signedIn')} subtitle={user.email} />
        ) : (
          <ListRow
            icon="log-in-outline"
            title={t('account.signInAgain')}
            subtitle={t('account.sessionEnded', { email: user.email })}
            onPress={() => statusMutation.mutate('expired')}
          />
        )}
        {hasSession && !user.emailVerified && (
          <ListRow
            icon="mail-unread-outline"
            title={t('account.confirmEmail')}
            subtitle={t('account.confirmEmailHint')}
            onPress={() => router.push('/account/confirm-email')}
          />
        )}
        {hasSession && (
          <ListRow
            icon="key-outline"
            title={t(user.hasPassword ? 'account.changePassword' : 'account.setPassword')}
            onPress={() => router.push('/account/password')}
          />
        )}
        <ListRow
          icon="log-out-outline"
          title={t('signOut.action')}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('accountDeletion:title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListCard>
      {isSigningOut && (
        <SignOutSheet user={user} hasSession={hasSession} onClose={() => setIsSigningOut(false)} />
      )}
    </>
  );
}
