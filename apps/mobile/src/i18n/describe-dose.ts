import type { LocalDate } from '@psolace/core/dates';
import {
  type Dose,
  type DoseItem,
  getScheduleRevision,
  listSlotIndexes,
  type ShortGap,
  type Treatment,
} from '@psolace/core/treatments';

import { formatDay, formatTime } from './format';
import { i18n } from './index';

/** Adds "(first dose)" or "(second dose)" to `name` when the item's day has two doses. */
export function addSlotName(name: string, treatment: Treatment, item: DoseItem): string {
  if (item.dueDate === null) return name;
  const slotCount = listSlotIndexes(getScheduleRevision(treatment, item.dueDate).schedule).length;
  return slotCount > 1 ? i18n.t(`doses:slotNames.${item.slotIndex}`, { name }) : name;
}

function describeTakenDose(dose: Dose, shownDate: LocalDate, today: LocalDate): string {
  const { date, dueDate, time, injectionSite } = dose;
  if (date !== shownDate) return i18n.t('doses:takenOn', { date: formatDay(date, today) });

  const parts: string[] = [
    time ? i18n.t('doses:takenAt', { time: formatTime(time) }) : i18n.t('doses:statuses.taken'),
  ];
  if (injectionSite) parts.push(i18n.t(`treatments:injectionSites.${injectionSite}`));
  if (dueDate && dueDate !== date) {
    parts.push(i18n.t('doses:dueOn', { date: formatDay(dueDate, today) }));
  }
  return parts.join(' · ');
}

/** Describes the state of `item` in a row that stands for `shownDate`. */
export function describeDoseItem(
  treatment: Treatment,
  { date, slotIndex, dose }: DoseItem,
  shownDate: LocalDate,
  today: LocalDate,
): string {
  if (dose?.status === 'taken') return describeTakenDose(dose, shownDate, today);
  if (dose) return i18n.t('doses:statuses.skipped');
  if (date < today) return i18n.t('doses:notRecorded');
  return i18n.t('doses:dueAt', { time: formatTime(treatment.doseTimes[slotIndex]) });
}

export function describePreviousSite(previousDose: Dose | null): string | undefined {
  if (!previousDose?.injectionSite) return undefined;
  const site = i18n.t(`treatments:injectionSites.${previousDose.injectionSite}`).toLowerCase();
  return i18n.t('doses:site.previous', { site });
}

export function describeShortGap(
  { previousDate, dueDate, dayCount }: ShortGap,
  today: LocalDate,
): string {
  return i18n.t('schedules:shortGap.message', {
    count: dayCount,
    previousDate: formatDay(previousDate, today, 'longDay'),
    dueDate: formatDay(dueDate, today, 'longDay'),
  });
}
