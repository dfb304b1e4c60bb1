import type { LocalDate } from '@psolace/core/dates';
import type { UseQueryResult } from '@tanstack/react-query';

import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useToday } from '@/hooks/use-today';
import { listTreatmentDays, type TreatmentDay } from '@/services/treatments/treatment-days';

export function useTreatmentDays(date: LocalDate): UseQueryResult<TreatmentDay[]> {
  const today = useToday();
  return useDiaryQuery(['treatmentDays', date, today], (database) =>
    listTreatmentDays(database, date, today),
  );
}
