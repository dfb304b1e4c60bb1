import {
  calculateDlqiSubscales,
  DLQI_ITEMS,
  type DlqiResponse,
  getDlqiOption,
} from '@psolace/core/dlqi';
import type { DoctorSummary } from '@psolace/core/summary';

import { i18n } from '@/i18n';
import { formatDate, formatNumber } from '@/i18n/format';

import { mapLazily } from './format-summary';
import type { SummaryBlock, TableRow } from './summary-document';

export function describeDlqiHistory({ dlqiScores }: DoctorSummary): SummaryBlock {
  return {
    type: 'table',
    title: i18n.t('summaryDocument:dlqi.historyTitle'),
    columns: [i18n.t('summaryDocument:dlqi.total'), i18n.t('summaryDocument:dlqi.notRelevant')],
    rows: mapLazily(dlqiScores, ({ date, total, band, notRelevantCount }) => ({
      header: { text: formatDate(date, 'dayMonthYear'), detail: i18n.t(`dlqi:bands.${band}`) },
      cells: [{ text: formatNumber(total) }, { text: formatNumber(notRelevantCount) }],
    })),
    footnote: i18n.t('dlqiQuestions:attribution'),
  };
}

function listAnswerRows(responses: DlqiResponse[]): TableRow[] {
  return DLQI_ITEMS.map((item, index) => ({
    header: { text: `${index + 1}. ${i18n.t(`dlqi:itemSubjects.${item.id}`)}` },
    cells: responses.map(({ answers }) => ({
      text: i18n.t(`dlqi:options.${getDlqiOption(item, answers[index])}`),
    })),
  }));
}

function listSubscaleRows(responses: DlqiResponse[]): TableRow[] {
  const scores = responses.flatMap(({ answers }) => calculateDlqiSubscales(answers));
  return [...new Set(scores.map(({ subscale }) => subscale))].map((subscale) => ({
    header: { text: i18n.t(`dlqi:subscales.${subscale}`) },
    cells: scores
      .filter((score) => score.subscale === subscale)
      .map(({ score, maxScore }) => ({
        text: i18n.t('valueOfMax', { value: score, max: maxScore }),
      })),
  }));
}

export function describeDlqiAnswers({ dlqiAnswers }: DoctorSummary): SummaryBlock[] {
  if (dlqiAnswers.length === 0) return [];
  const columns = dlqiAnswers.map(({ date }) => formatDate(date, 'dayMonthYear'));
  return [
    {
      type: 'table',
      title: i18n.t('summaryDocument:dlqi.answersTitle'),
      columns,
      hasTextCells: true,
      rows: listAnswerRows(dlqiAnswers),
    },
    {
      type: 'table',
      title: i18n.t('summaryDocument:dlqi.subscalesTitle'),
      columns,
      rows: listSubscaleRows(dlqiAnswers),
    },
  ];
}
