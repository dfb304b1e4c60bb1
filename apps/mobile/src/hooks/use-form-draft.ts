import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type FieldValues, useFormContext, type UseFormReturn } from 'react-hook-form';

import { deleteDraft, saveDraft } from '@/db/repositories/key-value';
import { showSnackbar } from '@/store/snackbar';

import { useDiary } from './use-diary';
import { useDiaryMutation } from './use-diary-mutation';
import { useTranslation } from './use-translation';

/**
 * Stores the form's values under `draftKey` on every change, so that they survive Back and a
 * process restart. The form loads them with `findDraft`; its save calls `deleteDraft`.
 */
export function useFormDraft<Input extends FieldValues, Output>(
  { subscribe }: UseFormReturn<Input, unknown, Output>,
  draftKey: string,
): void {
  const { t } = useTranslation();
  const { database } = useDiary();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          saveDraft(database, draftKey, { ...values }).catch(() =>
            showSnackbar({ message: t('draftError') }),
          );
        },
      }),
    [subscribe, database, draftKey, t],
  );
}

/** Resets the enclosing `FormProvider` to `storedValues` and deletes the draft under `draftKey`. */
export function useDiscardDraft(
  draftKey: string,
  storedValues: FieldValues,
): UseMutationResult<void, Error, void> {
  const { reset } = useFormContext();
  return useDiaryMutation(async (database) => {
    // In this order, because a reset is a change that stores a draft.
    reset(storedValues);
    await deleteDraft(database, draftKey);
  });
}
