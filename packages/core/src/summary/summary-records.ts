import { type DateRange, isDateInRange, type LocalDate } from '../dates';
import type { DlqiResponse } from '../dlqi';
import type { DailyEntry } from '../entries';
import type { DiaryNote } from '../notes';
import type { BodyPoint, Photo } from '../photos';
import type { ProgramRun } from '../programs';
import type { Dose, Treatment } from '../treatments';
import type { TriggerPattern } from '../triggers';

/** Unless stated otherwise, each list holds the records of `range`, oldest first. */
export interface SummaryRecords {
  range: DateRange;
  entries: DailyEntry[];
  notes: DiaryNote[];
  dlqiResponses: DlqiResponse[];
  photos: { photo: Photo; bodyPoint: BodyPoint }[];
  /** The doses whose `date` or `dueDate` is in `range`. */
  doses: Dose[];
  /** All treatments. */
  treatments: Treatment[];
  /** All runs, newest first, with all their logged dates: adherence covers a whole run. */
  programRuns: (ProgramRun & { entryDates: LocalDate[] })[];
  /** The patterns in `entries`. */
  triggerPatterns: TriggerPattern[];
}

export function hasSummaryRecords(records: SummaryRecords): boolean {
  const { range, entries, notes, dlqiResponses, photos, doses } = records;
  return (
    [entries, notes, dlqiResponses, photos].some((list) => list.length > 0) ||
    doses.some((dose) => isDateInRange(dose.date, range))
  );
}
