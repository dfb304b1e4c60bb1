import { type DateRange, isDateInRange, type LocalDate } from '../dates';
import {
  countDoses,
  type DoseCounts,
  getScheduleRevision,
  getTreatmentEndDate,
  getTreatmentPeriod,
  type Schedule,
  type Treatment,
} from '../treatments';
import type { EntryFindings, SummaryRecords } from './summary-records';

/** The range runs from the first day with this text to the last. */
export interface SideEffect extends DateRange {
  text: string;
  dayCount: number;
}

export interface TreatmentSummary {
  treatment: Treatment;
  /** Null when the treatment continues after the range. */
  endDate: LocalDate | null;
  /** The schedule on the treatment's last day in the range. */
  schedule: Schedule;
  doseCounts: DoseCounts;
  /** Noted while the treatment was in use. An entry does not name the treatment that caused one. */
  sideEffects: SideEffect[];
}

/** Groups the side effects of `findings` (oldest first) by text, ignoring letter case. */
export function listSideEffects(findings: EntryFindings[]): SideEffect[] {
  const sideEffects = new Map<string, SideEffect>();
  for (const { date, sideEffects: text } of findings) {
    if (text === null) continue;
    const key = text.toLowerCase();
    const group = sideEffects.get(key) ?? { text, startDate: date, dayCount: 0 };
    sideEffects.set(key, { ...group, endDate: date, dayCount: group.dayCount + 1 });
  }
  return [...sideEffects.values()];
}

/** Returns the treatments in use during the range: continuing ones first, then the latest start. */
export function summarizeTreatments(
  { range, findings, treatments, doses }: SummaryRecords,
  today: LocalDate,
): TreatmentSummary[] {
  return treatments
    .flatMap((treatment) => {
      const period = getTreatmentPeriod(treatment, range);
      if (period === null) return [];
      const hasEnded = getTreatmentEndDate(treatment) === period.endDate;
      return {
        treatment,
        endDate: hasEnded ? period.endDate : null,
        schedule: getScheduleRevision(treatment, period.endDate).schedule,
        doseCounts: countDoses(treatment, doses, range, today),
        sideEffects: listSideEffects(findings.filter(({ date }) => isDateInRange(date, period))),
      };
    })
    .sort(
      (first, second) =>
        Number(first.endDate !== null) - Number(second.endDate !== null) ||
        second.treatment.startDate.localeCompare(first.treatment.startDate),
    );
}
