import { type DateRange, getLaterDate } from '@psolace/core/dates';
import type { DoctorSummary, SideEffect, TreatmentSummary } from '@psolace/core/summary';

import { i18n } from '@/i18n';
import { describeSchedule } from '@/i18n/describe-schedule';
import { formatDateRange, formatNumber } from '@/i18n/format';

import { formatDateInRange, formatDayCount, mapLazily } from './format-summary';
import type { SummaryBlock, TableCell } from './summary-document';

/** A longer text appears only in the table of side effects. */
const MAX_INLINE_SIDE_EFFECT_LENGTH = 30;
const MAX_FIRST_PAGE_ROW_COUNT = 4;

function describePeriod({ treatment, endDate }: TreatmentSummary, range: DateRange): TableCell {
  const text = formatDateInRange(treatment.startDate, range);
  if (endDate === null) return { text };
  const endText = i18n.t('summaryDocument:treatments.until', {
    date: formatDateInRange(endDate, range),
  });
  return {
    text: `${text}, ${endText}`,
    detail: treatment.stopReason && i18n.t(`treatments:stopReasons.${treatment.stopReason}`),
  };
}

/** A treatment that began before it was added to the diary has no due doses before its anchor. */
function describeCountStart({ treatment }: TreatmentSummary, range: DateRange): string[] {
  const { anchorDate } = treatment.scheduleRevisions[0];
  if (anchorDate <= getLaterDate(treatment.startDate, range.startDate)) return [];
  const date = formatDateInRange(anchorDate, range);
  return [i18n.t('summaryDocument:treatments.countedFrom', { date })];
}

function describeDoses(summary: TreatmentSummary, range: DateRange): TableCell {
  const { schedule, doseCounts } = summary;
  const { scheduledCount, takenCount, skippedCount, notRecordedCount, unscheduledCount } =
    doseCounts;
  if (schedule.type === 'asNeeded' && scheduledCount === 0) {
    return { text: formatNumber(unscheduledCount) };
  }

  const otherCounts = [
    ['skipped', skippedCount],
    ['notRecorded', notRecordedCount],
    ['extra', unscheduledCount],
  ] as const;
  return {
    text:
      scheduledCount === 0
        ? i18n.t('summaryDocument:treatments.noDoses')
        : i18n.t('summaryDocument:treatments.taken', { takenCount, scheduledCount }),
    detail: otherCounts
      .filter(([, count]) => count > 0)
      .map(([name, count]): string => i18n.t(`summaryDocument:treatments.${name}`, { count }))
      .concat(describeCountStart(summary, range))
      .join(', '),
  };
}

function describeSideEffectDays(sideEffects: SideEffect[]): string {
  const [first] = sideEffects;
  if (!first) return i18n.t('summaryDocument:treatments.noSideEffects');
  const days = formatDayCount(sideEffects.reduce((sum, { dayCount }) => sum + dayCount, 0));
  const isInline = sideEffects.length === 1 && first.text.length <= MAX_INLINE_SIDE_EFFECT_LENGTH;
  return isInline ? `${first.text}, ${days}` : days;
}

function describeTreatmentTable(
  title: string,
  summaries: TreatmentSummary[],
  { range, treatments }: DoctorSummary,
): SummaryBlock {
  const hasSideEffects = ({ sideEffects }: TreatmentSummary): boolean => sideEffects.length > 0;
  const isCauseAmbiguous =
    summaries.some(hasSideEffects) && treatments.filter(hasSideEffects).length > 1;
  return {
    type: 'table',
    title,
    columns: (['schedule', 'since', 'dosesTaken', 'sideEffects'] as const).map((column) =>
      i18n.t(`summaryDocument:treatments.${column}`),
    ),
    hasTextCells: true,
    rows: summaries.map((summary) => ({
      header: { text: summary.treatment.name, detail: summary.treatment.dosage },
      cells: [
        { text: describeSchedule(summary.schedule) },
        describePeriod(summary, range),
        describeDoses(summary, range),
        { text: describeSideEffectDays(summary.sideEffects) },
      ],
    })),
    footnote: isCauseAmbiguous ? i18n.t('summaryDocument:treatments.sideEffectNote') : undefined,
  };
}

/** One row gives way to the list of further continuing treatments, when there is such a list. */
function countFirstPageRows({ treatments }: DoctorSummary): number {
  const continuingCount = treatments.filter(({ endDate }) => endDate === null).length;
  return MAX_FIRST_PAGE_ROW_COUNT - (continuingCount > MAX_FIRST_PAGE_ROW_COUNT ? 1 : 0);
}

function describeTreatmentInline({ treatment, schedule }: TreatmentSummary): string {
  const details = [treatment.dosage, describeSchedule(schedule)].filter(Boolean);
  return `${treatment.name} (${details.join(' · ')})`;
}

/** Names every continuing treatment with its dosage, in the table or in a list below it. */
export function describeFirstPageTreatments(summary: DoctorSummary): SummaryBlock[] {
  const rowCount = countFirstPageRows(summary);
  const listItems = summary.treatments
    .slice(rowCount)
    .filter(({ endDate }) => endDate === null)
    .map(describeTreatmentInline);
  return [
    describeTreatmentTable(
      i18n.t('summaryDocument:treatments.title'),
      summary.treatments.slice(0, rowCount),
      summary,
    ),
    {
      type: 'text',
      title: i18n.t('summaryDocument:treatments.listTitle'),
      // The screen starts each item on a new line. The PDF collapses the line breaks to save space.
      paragraphs: listItems.length > 0 ? [listItems.join(';\n')] : [],
    },
  ];
}

/** Returns the rows that exceed the table of `describeFirstPageTreatments`. */
export function describeFurtherTreatments(summary: DoctorSummary): SummaryBlock {
  return describeTreatmentTable(
    i18n.t('summaryDocument:treatments.furtherTitle'),
    summary.treatments.slice(countFirstPageRows(summary)),
    summary,
  );
}

export function describeSideEffects(sideEffects: SideEffect[]): SummaryBlock {
  return {
    type: 'text',
    title: i18n.t('summaryDocument:sideEffects.title'),
    paragraphs: mapLazily(sideEffects, (sideEffect) =>
      i18n.t('summaryDocument:sideEffects.item', {
        period: formatDateRange(sideEffect),
        days: formatDayCount(sideEffect.dayCount),
        text: sideEffect.text,
      }),
    ),
  };
}
