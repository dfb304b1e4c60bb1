import type { DateRange, LocalDate } from '../dates';
import {
  calculateDiaryAdherence,
  type DiaryAdherence,
  getElapsedRange,
  getRunStatus,
  type ProgramRun,
} from '../programs';
import type { SummaryRecords } from './summary-records';

export interface ProgramSummary extends Pick<ProgramRun, 'type' | 'status'> {
  elapsedRange: DateRange;
  adherence: DiaryAdherence;
}

/** Returns the runs that overlap the range, newest first. */
export function summarizePrograms(
  { range, programRuns }: SummaryRecords,
  today: LocalDate,
): ProgramSummary[] {
  return programRuns.flatMap((run) => {
    const elapsedRange = getElapsedRange(run, today);
    if (elapsedRange.startDate > range.endDate || elapsedRange.endDate < range.startDate) return [];
    return {
      type: run.type,
      status: getRunStatus(run, today),
      elapsedRange,
      adherence: calculateDiaryAdherence(run, run.entryDates, today),
    };
  });
}
