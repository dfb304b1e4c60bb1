import { getLaterDate, type LocalDate } from '@psolace/core/dates';
import { type Note, type NoteValues, noteValuesSchema } from '@psolace/core/notes';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { restoreNote } from '@/db/repositories/notes';
import { useAdapters } from '@/hooks/use-adapters';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useDiarySnapshot } from '@/hooks/use-diary-query';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';
import {
  deleteNoteAndDraft,
  getNoteDraftKey,
  loadNoteFormData,
  type NoteFormData,
  saveNoteAndDeleteDraft,
} from '@/services/notes';
import { showSnackbar } from '@/store/snackbar';

interface NoteFormState {
  form: UseFormReturn<NoteValues, unknown, NoteValues>;
  maxDate: LocalDate;
  storedValues: NoteValues;
}

export function useNoteFormData(noteId: string | null): UseQueryResult<NoteFormData | null> {
  return useDiarySnapshot(['noteForm', noteId], (database) => loadNoteFormData(database, noteId));
}

export function useNoteForm({ note, draft }: NoteFormData): NoteFormState {
  const { t } = useTranslation('notes');
  const today = useToday();
  const storedValues = { date: note?.date ?? today, text: note?.text ?? '' };
  // After westward travel, a stored date can be later than today.
  const maxDate = getLaterDate(today, storedValues.date);
  const schema = v.pipe(
    noteValuesSchema,
    v.forward(
      v.check(({ date }) => date <= maxDate, t('editor.futureDate')),
      ['date'],
    ),
  );

  const form = useSchemaForm(schema, draft ?? storedValues);
  useFormDraft(form, getNoteDraftKey(note));
  return { form, maxDate, storedValues };
}

export function useSaveNote(note: Note | null): UseMutationResult<void, Error, NoteValues> {
  const { t } = useTranslation('notes');
  const { haptics } = useAdapters();
  return useDiaryMutation(
    (database, values: NoteValues) => saveNoteAndDeleteDraft(database, note, values),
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

export function useDeleteNote(): UseMutationResult<void, Error, Note> {
  const { t } = useTranslation(['notes', 'common']);
  const undoMutation = useDiaryMutation(restoreNote);
  return useDiaryMutation(deleteNoteAndDraft, {
    onSuccess: (_result, note) => {
      navigateBack();
      showSnackbar({
        message: t('deleted'),
        action: { label: t('common:undo'), onPress: () => undoMutation.mutate(note) },
      });
    },
  });
}
