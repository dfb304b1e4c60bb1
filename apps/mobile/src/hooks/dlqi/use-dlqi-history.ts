import { buildDlqiHistory, type DlqiResult } from '@psolace/core/dlqi';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { deleteDlqiResponse, listDlqiResponses } from '@/db/repositories/dlqi';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useDiaryQuery, useDiarySnapshot } from '@/hooks/use-diary-query';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';
import { showSnackbar } from '@/store/snackbar';

async function loadDlqiHistory(database: Database): Promise<DlqiResult[]> {
  return buildDlqiHistory(await listDlqiResponses(database));
}

export function useDlqiHistory(): UseQueryResult<DlqiResult[]> {
  return useDiaryQuery(['dlqiHistory'], loadDlqiHistory);
}

/** A snapshot, so that a deleted result stays on its screen while that screen closes. */
export function useDlqiResult(id: string): UseQueryResult<DlqiResult | null> {
  return useDiarySnapshot(['dlqiResult', id], async (database) => {
    const history = await loadDlqiHistory(database);
    return history.find((result) => result.id === id) ?? null;
  });
}

export function useDeleteDlqiResult(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation('dlqi');
  return useDiaryMutation(deleteDlqiResponse, {
    hasInlineError: true,
    onSuccess: () => {
      navigateBack();
      showSnackbar({ message: t('deletion.done') });
    },
  });
}
