import { MEASURE_RANGES } from '@psolace/core/entries';
import type { DoctorSummary } from '@psolace/core/summary';
import type { TriggerPattern } from '@psolace/core/triggers';

import { i18n } from '@/i18n';
import { describeTriggerPattern, getMedicineWarning } from '@/i18n/describe-trigger-pattern';
import { formatNumber } from '@/i18n/format';

import type { SummaryBlock } from './summary-document';

type Answer = DoctorSummary['jointAnswers' | 'wellbeing' | 'lifestyle'][number];

function describeResult({ name, sum, mean }: Answer): string {
  if (name in MEASURE_RANGES) return formatNumber(mean);
  return i18n.t('summaryDocument:answers.yesDays', { count: sum });
}

export function describeAnswers(title: string, answers: Answer[]): SummaryBlock {
  return {
    type: 'table',
    title,
    columns: [i18n.t('summaryDocument:answers.result'), i18n.t('summaryDocument:answers.dayCount')],
    rows: answers.map((answer) => ({
      header: { text: i18n.t(`summaryDocument:answers.labels.${answer.name}`) },
      cells: [{ text: describeResult(answer) }, { text: formatNumber(answer.answeredDayCount) }],
    })),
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
