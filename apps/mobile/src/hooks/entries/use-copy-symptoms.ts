import type { DailyEntry, EntryDraft } from '@psolace/core/entries';
import type { UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/use-adapters';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { copySymptoms, undoCopySymptoms } from '@/services/entries';
import { showSnackbar } from '@/store/snackbar';

/** Logs today with the symptoms of another entry, and offers Undo. */
export function useCopySymptoms(): UseMutationResult<EntryDraft | null, Error, DailyEntry> {
  const { t } = useTranslation(['today', 'common']);
  const { haptics } = useAdapters();
  const today = useToday();
  const undoMutation = useDiaryMutation(undoCopySymptoms);

  return useDiaryMutation((database, source: DailyEntry) => copySymptoms(database, source, today), {
    onSuccess: (draft) => {
      haptics.playSuccess();
      showSnackbar({
        message: t('copied'),
        action: {
          label: t('common:undo'),
          onPress: () => undoMutation.mutate({ date: today, draft }),
        },
      });
    },
  });
}
