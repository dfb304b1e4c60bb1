import type { LocalDate } from '@psolace/core/dates';
import type { Treatment } from '@psolace/core/treatments';
import type { UseQueryResult } from '@tanstack/react-query';

import { listTreatments } from '@/db/repositories/treatments';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useToday } from '@/hooks/use-today';
import { listTreatmentDays, type TreatmentDay } from '@/services/treatments/treatment-days';

export function useTreatments(): UseQueryResult<Treatment[]> {
  return useDiaryQuery(['treatments'], listTreatments);
}

export function useTreatmentDays(date: LocalDate): UseQueryResult<TreatmentDay[]> {
  const today = useToday();
  return useDiaryQuery(['treatmentDays', date, today], (database) =>
    listTreatmentDays(database, date, today),
  );
}
