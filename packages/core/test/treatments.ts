import type { Dose, Schedule, Treatment } from '../src/treatments';
import { buildStoredRecord } from './records';

export function buildDailySchedule(
  dosesPerDay = 1,
  courseDayCount: number | null = null,
): Schedule {
  return { type: 'daily', dosesPerDay, courseDayCount };
}

/** In `weekdays`, 0 is Sunday. */
export function buildWeeklySchedule(weekdays: number[]): Schedule {
  return { type: 'weekly', weekdays, laterPhase: null };
}

export function buildIntervalSchedule(
  intervalDayCount: number,
  loadingWeeks: number[] = [],
): Schedule {
  return { type: 'interval', intervalDayCount, loadingWeeks };
}

/** Builds a treatment that follows `schedule` from `startDate`, by default a Monday. */
export function buildTreatment({
  schedule = buildDailySchedule(),
  startDate = '2027-01-04',
  ...overrides
}: Partial<Treatment> & { schedule?: Schedule } = {}): Treatment {
  return {
    ...buildStoredRecord(),
    name: 'Evening cream',
    kind: 'topical',
    dosage: null,
    startDate,
    doseTimes: ['08:00', '20:00'],
    reminderEnabled: false,
    scheduleRevisions: [{ effectiveDate: startDate, anchorDate: startDate, schedule }],
    stopDate: null,
    stopReason: null,
    stopNote: null,
    ...overrides,
  };
}

/** Builds a dose of `treatment` taken on its due date, by default the start date. */
export function buildDose(
  treatment: Treatment,
  { date = treatment.startDate, ...overrides }: Partial<Dose> = {},
): Dose {
  return {
    ...buildStoredRecord(),
    treatmentId: treatment.id,
    dueDate: date,
    slotIndex: 0,
    status: 'taken',
    date,
    time: null,
    injectionSite: null,
    ...overrides,
  };
}
