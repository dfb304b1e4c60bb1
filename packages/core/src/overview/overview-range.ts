import {
  addDays,
  addMonths,
  type DateRange,
  DAYS_PER_WEEK,
  getEarlierDate,
  getTrailingRange,
  type LocalDate,
} from '../dates';

export const RANGE_PRESETS = ['twoWeeks', 'eightWeeks', 'sixMonths', 'all'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Every preset ends on `today`. `firstDate` is the diary's first date, or null when it is empty. */
export function getPresetRange(
  preset: RangePreset,
  today: LocalDate,
  firstDate: LocalDate | null,
): DateRange {
  switch (preset) {
    case 'twoWeeks':
      return getTrailingRange(today, 2 * DAYS_PER_WEEK);
    case 'eightWeeks':
      return getTrailingRange(today, 8 * DAYS_PER_WEEK);
    case 'sixMonths':
      return { startDate: addDays(addMonths(today, -6), 1), endDate: today };
    case 'all':
      // After westward travel the first entry can be dated later than today.
      return { startDate: getEarlierDate(firstDate ?? today, today), endDate: today };
  }
}

/** A diary that fits in two weeks would fill only the edge of an eight-week chart. */
export function getDefaultPreset(today: LocalDate, firstDate: LocalDate | null): RangePreset {
  const { startDate } = getPresetRange('twoWeeks', today, firstDate);
  return firstDate !== null && firstDate >= startDate ? 'twoWeeks' : 'eightWeeks';
}
