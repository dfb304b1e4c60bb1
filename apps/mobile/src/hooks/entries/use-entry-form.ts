import type { LocalDate } from '@psolace/core/dates';
import {
  type DailyEntry,
  EMPTY_ENTRY_DRAFT,
  type EntryDraft,
  type EntryValues,
  entryValuesSchema,
} from '@psolace/core/entries';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useFormContext, type UseFormReturn } from 'react-hook-form';

import { upsertEntry } from '@/db/repositories/entries';
import { useAdapters } from '@/hooks/use-adapters';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useDiarySnapshot } from '@/hooks/use-diary-query';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import {
  deleteEntryAndDraft,
  type EntryFormData,
  getEntryDraftKey,
  loadEntryFormData,
  saveEntryAndDeleteDraft,
} from '@/services/entries';
import { navigateBack } from '@/services/navigation';
import { showSnackbar } from '@/store/snackbar';

type EntryForm = UseFormReturn<EntryDraft, unknown, EntryValues>;

export function useEntryFormData(date: LocalDate): UseQueryResult<EntryFormData> {
  const today = useToday();
  return useDiarySnapshot(['entryForm', date], (database) =>
    loadEntryFormData(database, date, today),
  );
}

export function useEntryForm({ date, entry, draft }: EntryFormData): EntryForm {
  const form = useSchemaForm<EntryDraft, EntryValues>(entryValuesSchema, {
    ...EMPTY_ENTRY_DRAFT,
    ...entry,
    ...draft,
  });
  useFormDraft(form, getEntryDraftKey(date));
  return form;
}

export function useEntryFormContext(): EntryForm {
  return useFormContext();
}

export function useSaveEntry({
  date,
  editWindow,
}: EntryFormData): UseMutationResult<void, Error, EntryValues> {
  const { t } = useTranslation('entry');
  const { haptics } = useAdapters();
  return useDiaryMutation(
    // The window of the day on which the form opened applies, also after midnight.
    (database, values: EntryValues) =>
      saveEntryAndDeleteDraft(database, { date, values, today: editWindow.endDate }),
    {
      hasInlineError: true,
      onSuccess: () => {
        haptics.playSuccess();
        navigateBack();
        showSnackbar({ message: t('saved') });
      },
    },
  );
}

export function useDeleteEntry(): UseMutationResult<void, Error, DailyEntry> {
  const { t } = useTranslation(['entry', 'common']);
  const undoMutation = useDiaryMutation(upsertEntry);
  return useDiaryMutation(
    (database, entry: DailyEntry) => deleteEntryAndDraft(database, entry.date),
    {
      onSuccess: (_result, entry) => {
        navigateBack();
        showSnackbar({
          message: t('deleted'),
          action: { label: t('common:undo'), onPress: () => undoMutation.mutate(entry) },
        });
      },
    },
  );
}
