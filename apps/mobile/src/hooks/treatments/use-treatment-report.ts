import type { DoseItem, Treatment, TreatmentStop } from '@psolace/core/treatments';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { findTreatment, updateTreatment } from '@/db/repositories/treatments';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';
import { deleteTreatmentAndDrafts } from '@/services/treatments/treatment-editor';
import {
  listLatestDoseItems,
  loadSideEffectHistory,
  loadTreatmentReport,
  type SideEffectHistory,
  type TreatmentReport,
} from '@/services/treatments/treatment-report';
import { showSnackbar } from '@/store/snackbar';

export function useTreatment(treatmentId: string): UseQueryResult<Treatment | null> {
  return useDiaryQuery(['treatment', treatmentId], (database) =>
    findTreatment(database, treatmentId),
  );
}

export function useSideEffectHistory(
  treatmentId: string,
): UseQueryResult<SideEffectHistory | null> {
  const today = useToday();
  return useDiaryQuery(['sideEffectHistory', treatmentId, today], (database) =>
    loadSideEffectHistory(database, treatmentId, today),
  );
}

export function useTreatmentReport(treatmentId: string): UseQueryResult<TreatmentReport | null> {
  const today = useToday();
  return useDiaryQuery(['treatmentReport', treatmentId, today], (database) =>
    loadTreatmentReport(database, treatmentId, today),
  );
}

export function useLatestDoseItems(
  treatment: Treatment,
  maxCount: number,
): UseQueryResult<DoseItem[]> {
  const today = useToday();
  return useDiaryQuery(
    ['latestDoseItems', treatment, today, maxCount],
    (database) => listLatestDoseItems(database, treatment, today, maxCount),
    { keepsPreviousData: true },
  );
}

export function useStopTreatment(
  { id, name }: Treatment,
  onStopped: () => void,
): UseMutationResult<void, Error, TreatmentStop> {
  const { t } = useTranslation(['treatments', 'common']);
  const undoMutation = useDiaryMutation((database) =>
    updateTreatment(database, id, { stopDate: null, stopReason: null, stopNote: null }),
  );
  return useDiaryMutation((database, stop: TreatmentStop) => updateTreatment(database, id, stop), {
    hasInlineError: true,
    onSuccess: () => {
      onStopped();
      showSnackbar({
        message: t('events.stop', { name }),
        action: { label: t('common:undo'), onPress: () => undoMutation.mutate() },
      });
    },
  });
}

export function useDeleteTreatment({ id, name }: Treatment): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('treatments');
  return useDiaryMutation((database) => deleteTreatmentAndDrafts(database, id), {
    hasInlineError: true,
    onSuccess: () => {
      navigateBack();
      showSnackbar({ message: t('delete.done', { name }) });
    },
  });
}
