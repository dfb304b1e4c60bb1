import { addDays, DAYS_PER_WEEK, type LocalDate } from '../dates';

export const PROGRAM_TYPES = ['my_psoriasis', 'my_psa', 'my_treatment'] as const;
export type ProgramType = (typeof PROGRAM_TYPES)[number];

export const WEEK_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export type WeekNumber = (typeof WEEK_NUMBERS)[number];

export const PROGRAM_WEEK_COUNT = WEEK_NUMBERS.length;
export const PROGRAM_DAY_COUNT = PROGRAM_WEEK_COUNT * DAYS_PER_WEEK;

/** The entry fields that "My psoriasis" and "My psoriatic arthritis" ask for. */
export const SKIN_QUESTIONS = ['handprints', 'highImpactSites'] as const;
export const JOINT_QUESTIONS = [
  'morningStiffnessMinutes',
  'fatigue',
  'dactylitis',
  'heelPain',
  'lowBackPain',
] as const;

export function getProgramEndDate(startDate: LocalDate): LocalDate {
  return addDays(startDate, PROGRAM_DAY_COUNT - 1);
}
