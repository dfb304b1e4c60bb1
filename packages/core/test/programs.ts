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
