import type { DateRange, LocalDate } from '../dates';
import type { DlqiResponse } from '../dlqi';
import type { DailyEntry } from '../entries';
import type { DiaryNote } from '../notes';
import type { BodyPoint, Photo } from '../photos';
import type { ProgramRun } from '../programs';
import type { SymptomEntry } from '../statistics';
import type { CountedDose, Treatment } from '../treatments';
import type { TriggerPattern } from '../triggers';
import type { AnswerTotals } from './answer-summary';

/** The fields that most entries leave empty. */
export type EntryFindings = Pick<
  DailyEntry,
  'date' | 'swollenJoints' | 'bodySurfaceAreaPercent' | 'highImpactSites' | 'sideEffects'
>;

/** Unless stated otherwise, each list holds the records of `range`, oldest first. */
export interface SummaryRecords {
  range: DateRange;
  entries: SymptomEntry[];
  /** May omit an entry without findings. */
  findings: EntryFindings[];
  answerTotals: AnswerTotals;
  /** The first of the `noteCount` notes in `range`. */
  notes: DiaryNote[];
  noteCount: number;
  dlqiResponses: DlqiResponse[];
  /** The chosen photos, of any date. */
  photos: { photo: Photo; bodyPoint: BodyPoint }[];
  /** At least the doses whose `date` or `dueDate` is in `range`, in any order. */
  doses: CountedDose[];
  /** All treatments. */
  treatments: Treatment[];
  /** Newest first, with all their logged dates: adherence covers a whole run. */
  programRuns: (ProgramRun & { entryDates: LocalDate[] })[];
  triggerPatterns: TriggerPattern[];
}
