import {
  getRunProgress,
  type ProgramRun,
  type ProgramType,
  type WeekNumber,
} from '@psolace/core/programs';
import type { Treatment } from '@psolace/core/treatments';
import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';
import { endActiveRun, markGuideRead, startProgram } from '@/services/programs/program-runs';
import { showSnackbar } from '@/store/snackbar';

export function useStartProgram(
  type: ProgramType,
): UseMutationResult<void, Error, Treatment | undefined> {
  const { t } = useTranslation('programs');
  const { haptics } = useAdapters();
  const today = useToday();
  return useDiaryMutation(
    (database, treatment: Treatment | undefined) =>
      startProgram(database, { type, treatment }, today),
    {
      hasInlineError: true,
      onSuccess: () => {
        haptics.playSuccess();
        navigateBack();
        showSnackbar({ message: t('start.started') });
      },
    },
  );
}

export function useEndProgram(runId: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('programs');
  const today = useToday();
  return useDiaryMutation((database) => endActiveRun(database, today), {
    hasInlineError: true,
    onSuccess: () =>
      showSnackbar({
        message: t('end.ended'),
        action: {
          label: t('end.seeResults'),
          onPress: () => router.push(`/programs/runs/${runId}`),
        },
      }),
  });
}

/** Records the open guide as read. A guide opened ahead of its week stays a task of that week. */
export function useGuideReadTracking(run: ProgramRun, weekNumber: WeekNumber): void {
  const currentWeekNumber = getRunProgress(run, useToday()).weekNumber;
  const { mutate } = useDiaryMutation((database) => markGuideRead(database, run.id, weekNumber));
  const isUnread =
    run.status === 'active' &&
    weekNumber <= currentWeekNumber &&
    !run.readGuideWeeks.includes(weekNumber);

  useEffect(() => {
    if (isUnread) mutate();
  }, [isUnread, mutate]);
}
