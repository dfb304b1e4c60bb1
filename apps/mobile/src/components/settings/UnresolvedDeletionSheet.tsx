import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useResolveDeletion } from '@/hooks/settings/use-account-deletion';
import { useTranslation } from '@/hooks/use-translation';
import type { PendingAccountDeletion } from '@/store/account-deletion';

export function UnresolvedDeletionSheet({ userId, status }: PendingAccountDeletion): ReactNode {
  const { t } = useTranslation('accountDeletion');
  const mutation = useResolveDeletion(userId);
  return (
    <ConfirmSheet
      visible
      destructive
      title={t(`pending.${status}.title`)}
      message={t(`pending.${status}.message`)}
      confirmLabel={t('confirmations.diary.action')}
      cancelLabel={t(`pending.${status}.cancel`)}
      loading={mutation.isPending}
      error={mutation.isError ? t('eraseError') : undefined}
      onConfirm={() => mutation.mutate('erase')}
      onClose={() => mutation.mutate('dismiss')}
    />
  );
}
