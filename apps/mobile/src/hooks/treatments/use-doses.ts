import type { LocalDate } from '@psolace/core/dates';
import type { Dose, Treatment } from '@psolace/core/treatments';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { deleteDose, upsertDose } from '@/db/repositories/doses';
import { useAdapters } from '@/hooks/use-adapters';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import {
  applyDoseChange,
  type DoseChange,
  type DoseFormData,
  loadDoseFormData,
  revertDoseChange,
} from '@/services/treatments/doses';
import { showSnackbar } from '@/store/snackbar';

interface DoseMutationOptions {
  hasInlineError?: boolean;
  onSuccess?: () => void;
}

export function useDoseFormData(
  treatment: Treatment,
  date: LocalDate,
  doseId: string | undefined,
): UseQueryResult<DoseFormData> {
  const today = useToday();
  return useDiaryQuery(
    ['doseForm', treatment, date, today, doseId],
    (database) => loadDoseFormData(database, treatment, { date, today, doseId }),
    { keepsPreviousData: true },
  );
}

export function useSaveDose({
  hasInlineError,
  onSuccess,
}: DoseMutationOptions = {}): UseMutationResult<string, Error, DoseChange> {
  const { t } = useTranslation(['doses', 'common']);
  const { haptics } = useAdapters();
  const undoMutation = useDiaryMutation(revertDoseChange);
  return useDiaryMutation(applyDoseChange, {
    hasInlineError,
    onSuccess: (doseId, change) => {
      haptics.playSuccess();
      onSuccess?.();
      showSnackbar({
        message: t(`saved.${change.answer.status}`, { name: change.treatment.name }),
        action: {
          label: t('common:undo'),
          onPress: () => undoMutation.mutate({ ...change, doseId }),
        },
      });
    },
  });
}

/** Stores a whole record without a confirmation message. */
export function useUpsertDose(): UseMutationResult<string, Error, Dose> {
  return useDiaryMutation((database, dose: Dose) => upsertDose(database, dose, dose.id));
}

export function useDeleteDose({
  hasInlineError,
  onSuccess,
}: DoseMutationOptions = {}): UseMutationResult<void, Error, Dose> {
  const { t } = useTranslation(['doses', 'common']);
  const undoMutation = useUpsertDose();
  return useDiaryMutation((database, dose: Dose) => deleteDose(database, dose.id), {
    hasInlineError,
    onSuccess: (_result, dose) => {
      onSuccess?.();
      showSnackbar({
        message: t('removed'),
        action: { label: t('common:undo'), onPress: () => undoMutation.mutate(dose) },
      });
    },
  });
}
