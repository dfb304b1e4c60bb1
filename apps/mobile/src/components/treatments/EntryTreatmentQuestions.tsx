import type { LocalDate } from '@psolace/core/dates';
import type { ProgramRun } from '@psolace/core/programs';
import type { ReactNode } from 'react';

export function EntryTreatmentQuestions(_props: {
  date: LocalDate;
  programRun: ProgramRun | null;
}): ReactNode {
  return null;
}
