import { addDays, type LocalDate } from '../src/dates';
import { getProgramEndDate, type ProgramRun } from '../src/programs';
import { buildStoredRecord } from './records';

/** `endDate` follows from `startDate`. */
export function buildProgramRun({
  startDate = '2027-01-01',
  ...overrides
}: Partial<ProgramRun> = {}): ProgramRun {
  return {
    ...buildStoredRecord(),
    type: 'my_psoriasis',
    startDate,
    endDate: getProgramEndDate(startDate),
    status: 'active',
    endedAt: null,
    treatmentId: null,
    treatmentName: null,
    readGuideWeeks: [],
    ...overrides,
  };
}

/** Returns the date of day `dayNumber`, where the start date is day 1. */
export function getRunDate(run: ProgramRun, dayNumber: number): LocalDate {
  return addDays(run.startDate, dayNumber - 1);
}
