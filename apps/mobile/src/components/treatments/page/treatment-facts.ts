import type { LocalDate } from '@psolace/core/dates';
import {
  getScheduleRevision,
  getTreatmentEndDate,
  listSlotIndexes,
  type Treatment,
} from '@psolace/core/treatments';

import { i18n } from '@/i18n';
import { describeSchedule } from '@/i18n/describe-schedule';
import { formatDate, formatDay, formatTime } from '@/i18n/format';
import type { TreatmentReport } from '@/services/treatments/treatment-report';

function describeNextDose(nextDueDate: LocalDate, today: LocalDate): string {
  return nextDueDate === today
    ? i18n.t('treatments:page.today')
    : formatDay(nextDueDate, today, 'longDay');
}

function describeReminder(
  treatment: Treatment,
  nextDueDate: LocalDate,
  isBlocked: boolean,
): string {
  if (!treatment.reminderEnabled || isBlocked) return i18n.t('treatments:page.reminderOff');
  return listSlotIndexes(getScheduleRevision(treatment, nextDueDate).schedule)
    .map((slotIndex) => formatTime(treatment.doseTimes[slotIndex]))
    .join(', ');
}

/** Returns the labelled values that apply to the treatment, in display order. */
export function listTreatmentFacts(
  { treatment, nextDueDate }: TreatmentReport,
  today: LocalDate,
  isReminderBlocked: boolean,
): { label: string; value: string }[] {
  const t = i18n.getFixedT(null, 'treatments');
  const { dosage, startDate, scheduleRevisions, stopReason, stopNote } = treatment;
  const endDate = getTreatmentEndDate(treatment);
  const upcomingChanges = scheduleRevisions
    .slice(1)
    .filter(({ effectiveDate }) => stopReason === null && effectiveDate > today);

  return [
    ...upcomingChanges.map(({ anchorDate, schedule }) => ({
      label: t('page.scheduleFrom', { date: formatDay(anchorDate, today) }),
      value: describeSchedule(schedule),
    })),
    { label: t('editor.dosage'), value: dosage },
    { label: t('page.nextDose'), value: nextDueDate && describeNextDose(nextDueDate, today) },
    {
      label: t('page.reminder'),
      value: nextDueDate && describeReminder(treatment, nextDueDate, isReminderBlocked),
    },
    {
      label: t(startDate > today ? 'page.starts' : 'page.started'),
      value: formatDate(startDate, 'dayMonthYear'),
    },
    {
      label: t(stopReason ? 'page.stopped' : 'page.lastDay'),
      value: endDate && formatDate(endDate, 'dayMonthYear'),
    },
    { label: t('page.stopReason'), value: stopReason && t(`stopReasons.${stopReason}`) },
    { label: t('page.stopNote'), value: stopNote },
  ].flatMap(({ label, value }) => (value === null ? [] : { label, value }));
}
