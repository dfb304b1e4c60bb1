import type { ProfileValues } from '@psolace/core/profile';
import type { ProgramType } from '@psolace/core/programs';
import type { UseMutationResult } from '@tanstack/react-query';

import { insertProfile } from '@/db/repositories/profile';
import { useDiary } from '@/hooks/use-diary';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useToday } from '@/hooks/use-today';
import { startProgram } from '@/services/programs/program-runs';
import { usePendingRouteStore } from '@/store/pending-route';

interface OnboardingValues {
  profile: ProfileValues;
  programType: ProgramType | null;
}

export function useCompleteOnboarding(): UseMutationResult<void, Error, OnboardingValues> {
  const { userId } = useDiary();
  const today = useToday();
  return useDiaryMutation(
    (database, { profile, programType }: OnboardingValues) =>
      database.transaction(async (transaction) => {
        await insertProfile(transaction, userId, profile);
        if (programType && programType !== 'my_treatment') {
          await startProgram(transaction, { type: programType }, today);
        }
      }),
    {
      hasInlineError: true,
      onSuccess: (_result, { programType }) => {
        // This program needs a treatment, which its own start step asks for.
        if (programType === 'my_treatment')
          usePendingRouteStore.setState({ href: '/programs/start/my_treatment' });
      },
    },
  );
}
