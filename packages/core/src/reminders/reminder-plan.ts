import {
  addDays,
  listDatesInRange,
  type LocalDate,
  type LocalTime,
  toLocalDate,
  toLocalTime,
} from '../dates';
import { type Dose, listUpcomingDoses, type Treatment } from '../treatments';

/** iOS holds 64 pending notifications and discards the others without an error. */
export const MAX_PENDING_REMINDERS = 60;

/** Two, so that a long-interval dose that is due today does not use up its treatment's share. */
const RESERVED_REMINDERS_PER_SERIES = 2;

export interface Reminder {
  /** Stable across plans. Doses that are due at the same time share one reminder. */
  id: string;
  kind: 'diary' | 'dose';
  date: LocalDate;
  time: LocalTime;
}

/** The parts of the diary that decide the reminders. `loggedDates` and `doses` start today. */
export interface ReminderSources {
  reminderTime: LocalTime | null;
  loggedDates: LocalDate[];
  treatments: Treatment[];
  doses: Dose[];
}

function compareByTime(
  first: Pick<Reminder, 'date' | 'time'>,
  second: Pick<Reminder, 'date' | 'time'>,
): number {
  const firstKey = first.date + first.time;
  const secondKey = second.date + second.time;
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

function listDiaryReminders(
  { reminderTime, loggedDates }: ReminderSources,
  today: LocalDate,
): Reminder[] {
  if (reminderTime === null) return [];
  return listDatesInRange({ startDate: today, endDate: addDays(today, MAX_PENDING_REMINDERS) })
    .filter((date) => !loggedDates.includes(date))
    .map((date) => ({ id: `reminder-${date}`, kind: 'diary', date, time: reminderTime }));
}

function listDoseReminders(treatment: Treatment, doses: Dose[], today: LocalDate): Reminder[] {
  if (!treatment.reminderEnabled) return [];
  return listUpcomingDoses(treatment, doses, today, MAX_PENDING_REMINDERS).map(
    ({ dueDate, dueTime }) => ({
      id: `dose-${dueDate}T${dueTime}`,
      kind: 'dose',
      date: dueDate,
      time: dueTime,
    }),
  );
}

/**
 * Returns the reminders to have pending at `now`, soonest first. The diary and each treatment are
 * one series. The first reminders of every series are included however far away they are, and the
 * soonest of the others fill the rest of `MAX_PENDING_REMINDERS`.
 */
export function planReminders(sources: ReminderSources, now: Date): Reminder[] {
  const today = toLocalDate(now);
  const clockReading = { date: today, time: toLocalTime(now) };
  const allSeries = [
    listDiaryReminders(sources, today),
    ...sources.treatments.map((treatment) => listDoseReminders(treatment, sources.doses, today)),
  ].map((series) => series.filter((reminder) => compareByTime(reminder, clockReading) > 0));

  const reserved = allSeries.flatMap((series) => series.slice(0, RESERVED_REMINDERS_PER_SERIES));
  const unreserved = allSeries.flatMap((series) => series.slice(RESERVED_REMINDERS_PER_SERIES));
  const prioritized = [...reserved.sort(compareByTime), ...unreserved.sort(compareByTime)];
  const remindersById = new Map(prioritized.map((reminder) => [reminder.id, reminder]));
  return [...remindersById.values()].slice(0, MAX_PENDING_REMINDERS).sort(compareByTime);
}
