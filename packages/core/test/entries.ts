import { addDays, type LocalDate } from '../src/dates';
import { type DailyEntry, EMPTY_ENTRY_DRAFT, type SymptomRatings } from '../src/entries';
import { buildStoredRecord } from './records';

/** Rates all five symptoms `rating`, which is then also the symptom score. */
export function buildSymptomRatings(rating: number): SymptomRatings {
  return { redness: rating, scaling: rating, itching: rating, skinPain: rating, jointPain: rating };
}

export function buildDailyEntry(overrides: Partial<DailyEntry> = {}): DailyEntry {
  return {
    ...buildStoredRecord(),
    ...EMPTY_ENTRY_DRAFT,
    ...buildSymptomRatings(0),
    date: '2027-01-09',
    programRunId: null,
    bodySurfaceAreaPercent: null,
    ...overrides,
  };
}

/** Builds entries for `dayCount` consecutive days from `startDate`. */
export function buildDailyEntries(
  startDate: LocalDate,
  dayCount: number,
  getOverrides: (dayIndex: number) => Partial<DailyEntry> = () => ({}),
): DailyEntry[] {
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    buildDailyEntry({ date: addDays(startDate, dayIndex), ...getOverrides(dayIndex) }),
  );
}
