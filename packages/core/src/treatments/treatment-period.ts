import {
  addDays,
  type DateRange,
  getEarlierDate,
  getLaterDate,
  isDateInRange,
  type LocalDate,
} from '../dates';
import type { ScheduleRevision } from './schedule';
import type { Treatment, TreatmentTimeline } from './treatment';

type TreatmentStatus = 'planned' | 'current' | 'finished' | 'stopped';

interface TreatmentEvent {
  type: 'start' | 'stop';
  date: LocalDate;
  treatmentId: string;
  treatmentName: string;
}

/** Returns the revision that applies on `date`, or the first one for an earlier date. */
export function getScheduleRevision(
  { scheduleRevisions }: TreatmentTimeline,
  date: LocalDate,
): ScheduleRevision {
  return (
    scheduleRevisions.findLast((revision) => revision.effectiveDate <= date) ?? scheduleRevisions[0]
  );
}

export function getLatestScheduleRevision({
  scheduleRevisions,
}: TreatmentTimeline): ScheduleRevision {
  return scheduleRevisions.at(-1) ?? scheduleRevisions[0];
}

/** Returns the stop date, else the last day of a fixed course (possibly a future one), else null. */
export function getTreatmentEndDate(timeline: TreatmentTimeline): LocalDate | null {
  if (timeline.stopDate !== null) return timeline.stopDate;
  const { anchorDate, schedule } = getLatestScheduleRevision(timeline);
  return schedule.type === 'daily' && schedule.courseDayCount !== null
    ? addDays(anchorDate, schedule.courseDayCount - 1)
    : null;
}

export function getTreatmentStatus(treatment: Treatment, today: LocalDate): TreatmentStatus {
  if (treatment.stopDate !== null) return 'stopped';
  if (today < treatment.startDate) return 'planned';
  return today > (getTreatmentEndDate(treatment) ?? today) ? 'finished' : 'current';
}

/** Returns the part of `range` between the treatment's start and end, or null if there is none. */
export function getTreatmentPeriod(treatment: Treatment, range: DateRange): DateRange | null {
  const startDate = getLaterDate(treatment.startDate, range.startDate);
  const endDate = getEarlierDate(getTreatmentEndDate(treatment) ?? range.endDate, range.endDate);
  return startDate <= endDate ? { startDate, endDate } : null;
}

/** Returns the starts and stops in `range`, oldest first. The end of a fixed course is a stop. */
export function listTreatmentEvents(
  treatments: readonly Treatment[],
  range: DateRange,
): TreatmentEvent[] {
  return treatments
    .flatMap((treatment): TreatmentEvent[] => {
      const start: TreatmentEvent = {
        type: 'start',
        date: treatment.startDate,
        treatmentId: treatment.id,
        treatmentName: treatment.name,
      };
      const endDate = getTreatmentEndDate(treatment);
      return endDate === null ? [start] : [start, { ...start, type: 'stop', date: endDate }];
    })
    .filter((event) => isDateInRange(event.date, range))
    .sort((first, second) => first.date.localeCompare(second.date));
}
