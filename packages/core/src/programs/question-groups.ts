import { isDateInRange, type LocalDate } from '../dates';
import type { DailyEntry, EntryValues } from '../entries';
import type { ProgramRun } from './program-run';
import { getRunProgress, getWeekRange } from './run-calendar';

export const QUESTION_GROUP_FIELDS = {
  skin: ['handprints', 'highImpactSites'],
  joints: ['morningStiffnessMinutes', 'fatigue', 'dactylitis', 'heelPain', 'lowBackPain'],
} as const satisfies Record<string, (keyof EntryValues)[]>;

export type QuestionGroup = keyof typeof QUESTION_GROUP_FIELDS;

/**
 * Returns the questions that `run` adds to the entry of `date`. The skin questions are weekly: they
 * are asked until one of `entries` in the same program week has the affected area.
 */
export function getAskedQuestionGroup(
  run: ProgramRun,
  date: LocalDate,
  entries: readonly DailyEntry[],
): QuestionGroup | null {
  if (run.type === 'my_treatment' || !isDateInRange(date, run)) return null;
  if (run.type === 'my_psa') return 'joints';

  const weekRange = getWeekRange(run, getRunProgress(run, date).weekNumber);
  const isAnsweredOnAnotherDate = entries.some(
    (entry) =>
      entry.date !== date && isDateInRange(entry.date, weekRange) && entry.handprints !== null,
  );
  return isAnsweredOnAnotherDate ? null : 'skin';
}
