import type { DoctorSummary } from '@psolace/core/summary';
import type { TriggerPattern } from '@psolace/core/triggers';

import { i18n } from '@/i18n';
import { describeTriggerPattern, getMedicineWarning } from '@/i18n/describe-trigger-pattern';
import { formatNumber, formatScore } from '@/i18n/format';

import type { SummaryBlock, TableRow } from './summary-document';

type Answer = DoctorSummary['jointAnswers' | 'wellbeing' | 'lifestyle'][number];

function describeAnswer({ name, answeredDayCount, sum, mean }: Answer): TableRow {
  const isYesNo =
    name === 'smoked' || name === 'dactylitis' || name === 'heelPain' || name === 'lowBackPain';
  const result = isYesNo
    ? {
        text: i18n.t('summaryDocument:answers.yesShare', { percent: Math.round(100 * mean) }),
        detail: i18n.t('summaryDocument:answers.yesDays', { count: sum }),
      }
    : { text: formatScore(mean) };
  return {
    header: {
      text: i18n.t(`charts:series.${name}`),
      detail: isYesNo ? null : i18n.t(`summaryDocument:answers.units.${name}`),
    },
    cells: [result, { text: formatNumber(answeredDayCount) }],
  };
}

export function describeAnswers(title: string, answers: Answer[]): SummaryBlock {
  return {
    type: 'table',
    title,
    columns: [i18n.t('summaryDocument:answers.result'), i18n.t('summaryDocument:answers.dayCount')],
    rows: answers.map(describeAnswer),
  };
}

function describePattern(pattern: TriggerPattern): string {
  const sentences = [
    describeTriggerPattern(pattern, 'doctor'),
    `${i18n.t('triggers:sampleSize', { sampleSize: pattern.sampleSize })}.`,
    getMedicineWarning(pattern),
  ];
  return sentences.filter((sentence) => sentence !== null).join(' ');
}

export function describeTriggers(patterns: TriggerPattern[]): SummaryBlock {
  return {
    type: 'text',
    title: i18n.t('triggers:title'),
    paragraphs: patterns.map(describePattern),
    footnote: i18n.t('summaryDocument:triggerNote'),
  };
}
