import { DAYS_PER_WEEK, fromDayNumber, getWeekday, type LocalDate, toDayNumber } from '../dates';
import type { Schedule } from './schedule';
import type { TreatmentTimeline } from './treatment';
import { SLOT_INDEXES, type SlotIndex } from './treatment-fields';

interface DueDay {
  dayNumber: number;
  slotIndexes: readonly SlotIndex[];
}

/** Returns the first day at or after `dayOffset` with a dose. Offsets count from the anchor date. */
function findDueOffset(
  schedule: Schedule,
  anchorWeekday: number,
  dayOffset: number,
): number | null {
  switch (schedule.type) {
    case 'daily':
      return dayOffset < (schedule.courseDayCount ?? Infinity) ? dayOffset : null;
    case 'weekly': {
      const { laterPhase } = schedule;
      const { weekdays } =
        laterPhase && dayOffset >= laterPhase.afterWeekCount * DAYS_PER_WEEK
          ? laterPhase
          : schedule;
      return weekdays.includes((anchorWeekday + dayOffset) % DAYS_PER_WEEK)
        ? dayOffset
        : findDueOffset(schedule, anchorWeekday, dayOffset + 1);
    }
    case 'interval': {
      const loadingOffsets = [0, ...schedule.loadingWeeks].map((week) => week * DAYS_PER_WEEK);
      const lastLoadingOffset = Math.max(...loadingOffsets);
      const intervalCount = Math.ceil((dayOffset - lastLoadingOffset) / schedule.intervalDayCount);
      return (
        loadingOffsets.find((offset) => offset >= dayOffset) ??
        lastLoadingOffset + intervalCount * schedule.intervalDayCount
      );
    }
    case 'asNeeded':
      return null;
  }
}

export function listSlotIndexes(schedule: Schedule): SlotIndex[] {
  if (schedule.type === 'asNeeded') return [];
  return SLOT_INDEXES.slice(0, schedule.type === 'daily' ? schedule.dosesPerDay : 1);
}

/** Yields the days with a due dose from `fromDate` on. Endless for an open-ended schedule. */
export function* iterateDueDays(
  { scheduleRevisions, stopDate }: TreatmentTimeline,
  fromDate: LocalDate,
): Generator<DueDay> {
  const fromDay = toDayNumber(fromDate);
  const stopDay = stopDate === null ? Infinity : toDayNumber(stopDate);

  for (const [index, { effectiveDate, anchorDate, schedule }] of scheduleRevisions.entries()) {
    const nextRevision = scheduleRevisions[index + 1];
    const anchorDay = toDayNumber(anchorDate);
    const anchorWeekday = getWeekday(anchorDate);
    const firstDay = Math.max(fromDay, anchorDay, toDayNumber(effectiveDate));
    const replacedDay = nextRevision ? toDayNumber(nextRevision.effectiveDate) : Infinity;
    const offsetLimit = Math.min(stopDay, replacedDay) - anchorDay;
    const slotIndexes = listSlotIndexes(schedule);

    let offset = findDueOffset(schedule, anchorWeekday, firstDay - anchorDay);
    while (offset !== null && offset < offsetLimit) {
      yield { dayNumber: anchorDay + offset, slotIndexes };
      offset = findDueOffset(schedule, anchorWeekday, offset + 1);
    }
  }
}

/** Returns at most `maxCount` due dates from `fromDate` on. */
export function listNextDueDates(
  timeline: TreatmentTimeline,
  fromDate: LocalDate,
  maxCount: number,
): LocalDate[] {
  const dueDates: LocalDate[] = [];
  for (const { dayNumber } of iterateDueDays(timeline, fromDate)) {
    if (dueDates.length >= maxCount) break;
    dueDates.push(fromDayNumber(dayNumber));
  }
  return dueDates;
}

export function findNextDueDate(
  timeline: TreatmentTimeline,
  fromDate: LocalDate,
): LocalDate | null {
  return listNextDueDates(timeline, fromDate, 1)[0] ?? null;
}

/** Returns the last due date before `date`. */
export function findPreviousDueDate(
  timeline: TreatmentTimeline,
  date: LocalDate,
): LocalDate | null {
  const dayLimit = toDayNumber(date);
  const { effectiveDate } = timeline.scheduleRevisions[0];
  let previousDay: number | null = null;
  for (const { dayNumber } of iterateDueDays(timeline, effectiveDate)) {
    if (dayNumber >= dayLimit) break;
    previousDay = dayNumber;
  }
  return previousDay === null ? null : fromDayNumber(previousDay);
}
