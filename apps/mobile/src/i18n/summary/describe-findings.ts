import type { DateRange } from '@psolace/core/dates';
import type { HighImpactSite } from '@psolace/core/entries';
import { PROGRAM_DAY_COUNT } from '@psolace/core/programs';
import {
  type DoctorSummary,
  type ProgramSummary,
  selectFirstAndLast,
  type SymptomSummary,
} from '@psolace/core/summary';

import { i18n } from '@/i18n';
import { describeJoint } from '@/i18n/describe-entry';
import { describeLoggedDays, getProgramName } from '@/i18n/describe-program';
import { formatNumber } from '@/i18n/format';

import { formatDateInRange, formatDayCount } from './format-summary';
import type { SummaryBlock } from './summary-document';

const FIRST_PAGE_JOINT_COUNT = 5;
const FIRST_PAGE_PROGRAM_COUNT = 2;

function formatSites(sites: HighImpactSite[]): string {
  if (sites.length === 0) return i18n.t('summaryDocument:none');
  return sites.map((site) => i18n.t(`entry:highImpactSites.${site}`).toLowerCase()).join(', ');
}

function describeArea({ bodySurfaceArea }: SymptomSummary, range: DateRange): string[] {
  if (bodySurfaceArea.length === 0) return [];
  const values = selectFirstAndLast(bodySurfaceArea).map(({ date, value }) =>
    i18n.t('summaryDocument:findings.areaValue', {
      percent: formatNumber(value),
      date: formatDateInRange(date, range),
    }),
  );
  return [i18n.t('summaryDocument:findings.area', { values: values.join(', ') })];
}

function describeSites({ highImpactSites }: SymptomSummary, range: DateRange): string[] {
  if (highImpactSites === null) return [];
  const { date, currentSites, earlierSites } = highImpactSites;
  const currentText = i18n.t('summaryDocument:findings.sites', {
    date: formatDateInRange(date, range),
    sites: formatSites(currentSites),
  });
  if (earlierSites.length === 0) return [currentText];
  return [
    currentText,
    i18n.t('summaryDocument:findings.earlierSites', { sites: formatSites(earlierSites) }),
  ];
}

function listJointCounts({ swollenJoints }: SymptomSummary): string[] {
  return swollenJoints.map(
    ({ value, count }) => `${describeJoint(value).toLowerCase()} (${count})`,
  );
}

function describeSwelling(symptoms: SymptomSummary): string {
  if (symptoms.swellingDayCount === 0) return i18n.t('summaryDocument:findings.noSwelling');
  const days = formatDayCount(symptoms.swellingDayCount);
  const joints = listJointCounts(symptoms).slice(0, FIRST_PAGE_JOINT_COUNT);
  if (joints.length === 0) return i18n.t('summaryDocument:findings.swelling', { days });

  const count = symptoms.swollenJoints.length - joints.length;
  if (count > 0) joints.push(i18n.t('summaryDocument:findings.moreJoints', { count }));
  return i18n.t('summaryDocument:findings.swollenJoints', { days, joints: joints.join(', ') });
}

function describeNails({ nailChangeDayCount }: SymptomSummary): string {
  return nailChangeDayCount === 0
    ? i18n.t('summaryDocument:findings.noNailChanges')
    : i18n.t('summaryDocument:findings.nailChanges', { days: formatDayCount(nailChangeDayCount) });
}

function describeStiffness({ jointAnswers }: DoctorSummary): string[] {
  const stiffness = jointAnswers.find(({ name }) => name === 'morningStiffnessMinutes');
  if (!stiffness) return [];
  const days = formatDayCount(stiffness.answeredDayCount);
  return [
    i18n.t('summaryDocument:findings.stiffness', { minutes: Math.round(stiffness.mean), days }),
  ];
}

function describeProgram(
  { type, status, elapsedRange, adherence }: ProgramSummary,
  range: DateRange,
): string {
  const progress =
    status === 'active'
      ? i18n.t('summaryDocument:programs.progress', {
          dayNumber: adherence.elapsedDayCount,
          dayCount: PROGRAM_DAY_COUNT,
        })
      : i18n.t(`summaryDocument:programs.${status}`, {
          date: formatDateInRange(elapsedRange.endDate, range),
        });
  return i18n.t('summaryDocument:programs.adherence', {
    name: getProgramName(type),
    progress,
    percent: adherence.percent,
    days: describeLoggedDays(adherence),
  });
}

export function describeFindings(summary: DoctorSummary): SummaryBlock {
  const { symptoms, programs, range } = summary;
  const sentenceGroups = symptoms
    ? [
        [...describeArea(symptoms, range), ...describeSites(symptoms, range)],
        [describeSwelling(symptoms), describeNails(symptoms), ...describeStiffness(summary)],
      ]
    : [];
  return {
    type: 'text',
    title: i18n.t('summaryDocument:findings.title'),
    paragraphs: [
      ...sentenceGroups.filter((group) => group.length > 0).map((group) => group.join(' ')),
      ...programs
        .slice(0, FIRST_PAGE_PROGRAM_COUNT)
        .map((program) => describeProgram(program, range)),
    ],
  };
}

/** Returns the joints and programs that `describeFindings` has no room for. */
export function describeFurtherFindings({
  symptoms,
  programs,
  range,
}: DoctorSummary): SummaryBlock[] {
  const joints = symptoms ? listJointCounts(symptoms) : [];
  return [
    {
      type: 'text',
      title: i18n.t('summaryDocument:swollenJoints'),
      paragraphs: joints.length > FIRST_PAGE_JOINT_COUNT ? [joints.join(', ')] : [],
    },
    {
      type: 'text',
      title: i18n.t('summaryDocument:programs.earlierTitle'),
      paragraphs: programs
        .slice(FIRST_PAGE_PROGRAM_COUNT)
        .map((program) => describeProgram(program, range)),
    },
  ];
}
