import {
  buildDoctorSummary,
  type DoctorSummary,
  type SummaryOptions,
  type SummaryRecords,
} from '../src/summary';
import { DEFAULT_SUMMARY_OPTIONS } from '../src/summary/summary-options';
import { buildProfile } from './profile';

export const SUMMARY_RANGE = { startDate: '2026-11-15', endDate: '2027-01-09' };

export function buildSummaryRecords(overrides: Partial<SummaryRecords> = {}): SummaryRecords {
  return {
    range: SUMMARY_RANGE,
    entries: [],
    notes: [],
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
  records: Partial<SummaryRecords> = {},
  options: Partial<SummaryOptions> = {},
): DoctorSummary {
  return buildDoctorSummary(
    buildSummaryRecords(records),
    { ...DEFAULT_SUMMARY_OPTIONS, ...options },
    buildProfile(),
    SUMMARY_RANGE.endDate,
  );
}
