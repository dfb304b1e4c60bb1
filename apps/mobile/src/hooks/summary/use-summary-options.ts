import type { SummaryDetails, SummaryOptions } from '@psolace/core/summary';
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDiary } from '@/hooks/use-diary';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { DIARY_QUERY_KEY, useDiaryQuery, useDiarySnapshot } from '@/hooks/use-diary-query';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';
import {
  type DetailsFormData,
  loadDetailsFormData,
  loadSummaryOptions,
  saveSummaryDetails,
  saveSummaryOptions,
} from '@/services/summary/summary-options';
import { showSnackbar } from '@/store/snackbar';

const OPTIONS_QUERY_KEY = ['summaryOptions'];

type OptionsUpdate = (options: SummaryOptions) => Partial<SummaryOptions>;

export function useSummaryOptions(): UseQueryResult<SummaryOptions> {
  return useDiaryQuery(OPTIONS_QUERY_KEY, loadSummaryOptions);
}

/**
 * Returns a function that changes the cached options at once and then stores them, so that a PDF
 * shared during the write already omits what was switched off. It does not use `useDiaryMutation`,
 * which would read up to ten years of records again.
 */
export function useUpdateSummaryOptions(onError?: () => void): (getChanges: OptionsUpdate) => void {
  const { t } = useTranslation();
  const { database } = useDiary();
  const queryClient = useQueryClient();
  const queryKey = [...DIARY_QUERY_KEY, ...OPTIONS_QUERY_KEY];
  const saveMutation = useMutation({
    mutationFn: (options: SummaryOptions) => saveSummaryOptions(database, options),
    onError: async () => {
      onError?.();
      showSnackbar({ message: t('changeError') });
      await queryClient.invalidateQueries({ queryKey });
    },
  });

  return (getChanges) => {
    const updatedOptions = queryClient.setQueryData<SummaryOptions>(
      queryKey,
      (options) => options && { ...options, ...getChanges(options) },
    );
    if (updatedOptions) saveMutation.mutate(updatedOptions);
  };
}

export function useDetailsFormData(): UseQueryResult<DetailsFormData> {
  return useDiarySnapshot(['summaryDetails'], loadDetailsFormData);
}

export function useSaveSummaryDetails(): UseMutationResult<void, Error, SummaryDetails> {
  return useDiaryMutation(saveSummaryDetails, { hasInlineError: true, onSuccess: navigateBack });
}
