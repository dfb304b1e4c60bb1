import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/use-adapters';
import { useApi } from '@/hooks/use-api';
import { useDiary } from '@/hooks/use-diary';
import { useTranslation } from '@/hooks/use-translation';
import { deleteAccount, dismissPendingDeletion, eraseLocalData } from '@/services/account-deletion';
import { type PendingAccountDeletion, useAccountDeletionStore } from '@/store/account-deletion';
import { useSessionStore } from '@/store/session';
import { showSnackbar } from '@/store/snackbar';

/** `diary` erases only this phone's data, which needs no session. */
type DeletionScope = 'account' | 'diary';

export function useDeleteAccount(): UseMutationResult<void, Error, DeletionScope> {
  const { t } = useTranslation('accountDeletion');
  const adapters = useAdapters();
  const api = useApi();
  const diary = useDiary();
  return useMutation({
    mutationFn: (scope) =>
      scope === 'account' ? deleteAccount(adapters, api, diary) : eraseLocalData(adapters, diary),
    onSuccess: (_result, scope) => showSnackbar({ message: t(`results.${scope}`) }),
  });
}

/** Returns the pending deletion when it cannot go on without the user. */
export function useUnresolvedDeletion(): PendingAccountDeletion | null {
  const { pendingDeletion, hasEraseFailed } = useAccountDeletionStore();
  const hasSession = useSessionStore((session) => session.status === 'signedIn');
  const isUnresolved = pendingDeletion?.status === 'requested' ? !hasSession : hasEraseFailed;
  return isUnresolved ? pendingDeletion : null;
}

export function useResolveDeletion(
  userId: string,
): UseMutationResult<void, Error, 'erase' | 'dismiss'> {
  const { t } = useTranslation('accountDeletion');
  const adapters = useAdapters();
  return useMutation({
    async mutationFn(choice) {
      if (choice === 'dismiss') return dismissPendingDeletion(adapters);
      await eraseLocalData(adapters, { userId });
      showSnackbar({ message: t('results.diary') });
    },
  });
}
