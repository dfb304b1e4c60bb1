import type { ReactNode } from 'react';

import type { User } from '@/api/types';
import { CodeScreen } from '@/components/auth/CodeScreen';
import { ServerQueryScreen } from '@/components/server/ServerQueryScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RequestErrorNotice } from '@/components/ui/RequestErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/auth/use-account';
import { useRequestCode } from '@/hooks/auth/use-sign-in';
import { useTranslation } from '@/hooks/use-translation';

/**
 * Mails a code to the account's address and verifies it. The account is read first, because a
 * code verified without a live session discards the password of an unverified account.
 */
export function ConfirmEmailScreen({ onConfirmed }: { onConfirmed?: () => void }): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  const accountQuery = useAccount();
  const codeMutation = useRequestCode();

  const renderRequestStep = ({ email }: User): ReactNode => (
    <Screen
      title={t('confirmEmail.title')}
      footer={
        <Button
          label={t('auth:requestCode')}
          loading={codeMutation.isPending}
          onPress={() => codeMutation.mutate(email)}
        />
      }
    >
      <RequestErrorNotice error={codeMutation.error} onRetry={() => codeMutation.mutate(email)} />
      <EmptyState
        icon="mail-unread-outline"
        title={t('confirmEmail.headline')}
        message={t('confirmEmail.message', { email })}
      />
    </Screen>
  );

  if (codeMutation.isSuccess)
    return <CodeScreen email={codeMutation.variables} onVerified={onConfirmed} />;
  return (
    <ServerQueryScreen title={t('confirmEmail.title')} query={accountQuery}>
      {renderRequestStep}
    </ServerQueryScreen>
  );
}
