import type { SummaryDetails, SummaryOptions } from '@psolace/core/summary';
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDiary } from '@/hooks/use-diary';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { DIARY_QUERY_KEY, useDiaryQuery, useDiarySnapshot } from '@/hooks/use-diary-query';
import { navigateBack } from '@/services/navigation';
import {
  type DetailsFormData,
  loadDetailsFormData,
  loadSummaryOptions,
  type OptionsUpdate,
  saveSummaryDetails,
  updateSummaryOptions,
} from '@/services/summary/summary-options';
import { showSnackbar } from '@/store/snackbar';

const OPTIONS_QUERY_KEY = ['summaryOptions'];

export function useSummaryOptions(): UseQueryResult<SummaryOptions> {
  return useDiaryQuery(OPTIONS_QUERY_KEY, loadSummaryOptions);
}

/** Not a `useDiaryMutation`, which would read up to ten years of records again on every switch. */
export function useUpdateSummaryOptions(): UseMutationResult<SummaryOptions, Error, OptionsUpdate> {
  const { t } = useTranslation();
  const { database } = useDiary();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (getChanges) => updateSummaryOptions(database, getChanges),
    onSuccess: (options) =>
      queryClient.setQueryData([...DIARY_QUERY_KEY, ...OPTIONS_QUERY_KEY], options),
    onError: () => showSnackbar({ message: t('changeError') }),
  });
}

export function useDetailsFormData(): UseQueryResult<DetailsFormData> {
  return useDiarySnapshot(['summaryDetails'], loadDetailsFormData);
}

export function useSaveSummaryDetails(): UseMutationResult<void, Error, SummaryDetails> {
  return useDiaryMutation(saveSummaryDetails, { hasInlineError: true, onSuccess: navigateBack });
}
