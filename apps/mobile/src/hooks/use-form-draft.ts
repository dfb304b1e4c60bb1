import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveDraft } from '@/db/repositories/key-value';
import { showSnackbar } from '@/store/snackbar';

import { useDiary } from './use-diary';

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
