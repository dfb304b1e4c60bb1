import {
  createTreatmentFormSchema,
  type TreatmentDraft,
  type TreatmentFormValues,
} from '@psolace/core/treatments';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useFormContext, type UseFormReturn } from 'react-hook-form';

import { useAdapters } from '@/hooks/use-adapters';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useDiarySnapshot } from '@/hooks/use-diary-query';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';
import {
  type EditorData,
  type EditorTarget,
  getTreatmentDraftKey,
  loadEditorData,
  saveEditorValues,
} from '@/services/treatments/treatment-editor';
import { showSnackbar } from '@/store/snackbar';

type TreatmentForm = UseFormReturn<TreatmentDraft, unknown, TreatmentFormValues>;

export function useEditorData(target: EditorTarget): UseQueryResult<EditorData | null> {
  const today = useToday();
  // With `today` in the key, a form left open overnight reloads its draft under the new limits.
  return useDiarySnapshot(['treatmentEditor', target, today], (database) =>
    loadEditorData(database, target, today),
  );
}

export function useTreatmentForm({
  target,
  limits,
  initialValues,
  draft,
}: EditorData): TreatmentForm {
  const form = useSchemaForm(createTreatmentFormSchema(limits), draft ?? initialValues);
  useFormDraft(form, getTreatmentDraftKey(target));
  return form;
}

export function useTreatmentFormContext(): TreatmentForm {
  return useFormContext();
}

export function useSaveTreatment(
  editorData: EditorData,
): UseMutationResult<void, Error, TreatmentFormValues> {
  const { t } = useTranslation('treatments');
  const { haptics } = useAdapters();
  return useDiaryMutation(
    (database, values: TreatmentFormValues) => saveEditorValues(database, editorData, values),
    {
      hasInlineError: true,
      onSuccess: () => {
        haptics.playSuccess();
        navigateBack();
        showSnackbar({ message: t(`editor.saved.${editorData.target.mode}`) });
      },
    },
  );
}
