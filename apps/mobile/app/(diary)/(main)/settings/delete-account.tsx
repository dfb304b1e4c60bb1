import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RequestErrorNotice } from '@/components/ui/RequestErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { useSetEndedSessionStatus } from '@/hooks/auth/use-sign-in';
import { useDeleteAccount } from '@/hooks/settings/use-account-deletion';
import { useTranslation } from '@/hooks/use-translation';
import { useSessionStore } from '@/store/session';

export default function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation(['accountDeletion', 'backup', 'settings']);
  const { status, user } = useSessionStore();
  const deletionMutation = useDeleteAccount();
  const statusMutation = useSetEndedSessionStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  const scope = status === 'signedIn' ? 'account' : 'diary';

  const confirmDeletion = (): void => deletionMutation.mutate(scope);
  const closeSheet = (): void => {
    // A request that has been sent cannot be withdrawn, so Cancel must not appear to succeed.
    if (deletionMutation.isPending) return;
    deletionMutation.reset();
    setIsConfirming(false);
  };

  if (!user) return null;
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          variant="danger"
          label={t(scope === 'account' ? 'action' : 'eraseDiaryOnly')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {scope === 'diary' && (
        <Notice
          message={t('sessionEnded')}
          action={{
            label: t('settings:account.signInAgain'),
            onPress: () => statusMutation.mutate('expired'),
          }}
        />
      )}
      <AppText color="textSecondary">{t(`intros.${scope}`, { email: user.email })}</AppText>
      <ListCard>
        {scope === 'account' && (
          <ListRow icon="server-outline" title={t('server.title')} subtitle={t('server.text')} />
        )}
        <ListRow
          icon="phone-portrait-outline"
          title={t('phone.title')}
          subtitle={t('phone.text')}
        />
      </ListCard>
      <Card tone="primary">
        <ListRow title={t('keepCopy.title')} subtitle={t('keepCopy.text')} />
        <Button
          icon="share-outline"
          label={t('backup:exportFirst')}
          onPress={() => router.push('/settings/export')}
        />
      </Card>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t(`confirmations.${scope}.title`)}
        message={t(`confirmations.${scope}.message`)}
        confirmLabel={t(`confirmations.${scope}.action`)}
        loading={deletionMutation.isPending}
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      >
        <RequestErrorNotice error={deletionMutation.error} onRetry={confirmDeletion} />
      </ConfirmSheet>
    </Screen>
  );
}
