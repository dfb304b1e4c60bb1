import type { DailyEntry } from '../src/entries';
import {
  buildDoctorSummary,
  type DoctorSummary,
  type SummaryOptions,
  type SummaryRecords,
} from '../src/summary';
import { DEFAULT_SUMMARY_OPTIONS } from '../src/summary/summary-options';
import { buildProfile } from './profile';

export const SUMMARY_RANGE = { startDate: '2026-11-15', endDate: '2027-01-09' };

/** Whole entries, which supply the findings too. */
export type RecordOverrides = Partial<Omit<SummaryRecords, 'entries'>> & { entries?: DailyEntry[] };

export function buildSummaryRecords(overrides: RecordOverrides = {}): SummaryRecords {
  return {
    range: SUMMARY_RANGE,
    entries: [],
    findings: overrides.entries ?? [],
    answerTotals: {},
    notes: [],
    noteCount: overrides.notes?.length ?? 0,
    dlqiResponses: [],
    photos: [],
    doses: [],
    treatments: [],
    programRuns: [],
    triggerPatterns: [],
    ...overrides,
  };
}

/** Builds the summary as of the last day of `SUMMARY_RANGE`. */
export function buildSummary(
  records: RecordOverrides = {},
  options: Partial<SummaryOptions> = {},
): DoctorSummary {
  return buildDoctorSummary(
    buildSummaryRecords(records),
    { ...DEFAULT_SUMMARY_OPTIONS, ...options },
    buildProfile(),
    SUMMARY_RANGE.endDate,
  );
}
