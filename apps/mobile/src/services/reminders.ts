import { addDays, type LocalDate } from '@psolace/core/dates';
import { planReminders, type Reminder, type ReminderSources } from '@psolace/core/reminders';

import type { ReminderNotification, Reminders } from '@/adapters/reminders';
import type { Database } from '@/db/database';
import { listDosesDueFrom } from '@/db/repositories/doses';
import { listEntries } from '@/db/repositories/entries';
import { findProfile } from '@/db/repositories/profile';
import { listTreatments } from '@/db/repositories/treatments';
import { i18n } from '@/i18n';

export async function loadReminderSources(
  database: Database,
  today: LocalDate,
): Promise<ReminderSources> {
  const profile = await findProfile(database);
  // After westward travel, tomorrow can already be logged.
  const entries = await listEntries(database, { startDate: today, endDate: addDays(today, 1) });
  return {
    reminderTime: profile?.reminderTime ?? null,
    loggedDates: entries.map((entry) => entry.date),
    treatments: await listTreatments(database),
    doses: await listDosesDueFrom(database, today),
  };
}

function buildNotification({ kind, ...reminder }: Reminder): ReminderNotification {
  return {
    ...reminder,
    title: i18n.t(`reminders:notifications.${kind}.title`),
    body: i18n.t(`reminders:notifications.${kind}.body`),
    url: kind === 'diary' ? `/entry/${reminder.date}` : '/',
  };
}

export async function applyReminderPlan(
  reminders: Reminders,
  sources: ReminderSources,
): Promise<void> {
  await reminders.scheduleReminders(planReminders(sources, new Date()).map(buildNotification));
}
