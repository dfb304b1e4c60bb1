import { SYMPTOM_AXIS } from '@psolace/core/charts';
import type { DateRange } from '@psolace/core/dates';
import type { FlareEpisode } from '@psolace/core/statistics';
import type { DoctorSummary, SymptomStatistics, SymptomSummary } from '@psolace/core/summary';

import { i18n } from '@/i18n';
import { describeTreatmentEvents } from '@/i18n/describe-treatment-events';
import { formatDateRange, formatNumber, formatScore } from '@/i18n/format';

import { formatDateInRange, mapLazily } from './format-summary';
import type { SummaryBlock, TableRow } from './summary-document';

export function describeCourse(
  symptoms: SymptomSummary,
  { range, treatments }: DoctorSummary,
): SummaryBlock {
  return {
    type: 'chart',
    title: i18n.t('summaryDocument:course'),
    chart: {
      range,
      axis: SYMPTOM_AXIS,
      lines: [
        {
          series: symptoms.skinSeries,
          label: i18n.t('charts:series.skinScore'),
          variant: 'primary',
          isScore: true,
        },
        {
          series: symptoms.jointPainSeries,
          label: i18n.t('charts:series.jointPain'),
          variant: 'joint',
        },
      ],
      flareDates: symptoms.flareDates,
      events: describeTreatmentEvents(
        treatments.map(({ treatment }) => treatment),
        range,
      ),
    },
  };
}

function describeSymptomRow(
  { name, mean, peak, comparison }: SymptomStatistics,
  range: DateRange,
): TableRow {
  const formatPeak = name === 'symptomScore' ? formatScore : formatNumber;
  const periods = comparison ? [comparison.earlier, comparison.later] : [];
  return {
    header: { text: i18n.t(`charts:series.${name}`) },
    cells: [
      { text: formatScore(mean) },
      {
        text: formatPeak(peak.value),
        detail: peak.value > 0 ? formatDateInRange(peak.date, range) : null,
      },
      ...periods.map((period) => ({ text: formatScore(period.mean) })),
    ],
  };
}

export function describeSymptomTable(
  { ratings, score }: SymptomSummary,
  range: DateRange,
): SummaryBlock {
  const periodColumns = score.comparison ? (['firstPeriod', 'lastPeriod'] as const) : [];
  return {
    type: 'table',
    title: i18n.t('summaryDocument:symptoms.title'),
    columns: (['average', 'peak', ...periodColumns] as const).map((column) =>
      i18n.t(`summaryDocument:symptoms.${column}`),
    ),
    rows: [...ratings, score].map((statistics) => describeSymptomRow(statistics, range)),
  };
}

function describeFlareReasons({ reasons: [reason, secondReason] }: FlareEpisode): string {
  return reason && !secondReason
    ? i18n.t(`summaryDocument:flares.reasons.${reason}`)
    : i18n.t('summaryDocument:flares.bothReasons');
}

export function describeFlareEpisodes(episodes: FlareEpisode[]): SummaryBlock {
  return {
    type: 'table',
    title: i18n.t('summaryDocument:flares.title'),
    columns: (['days', 'peak', 'reason'] as const).map((column) =>
      i18n.t(`summaryDocument:flares.${column}`),
    ),
    hasTextCells: true,
    rows: mapLazily(episodes, (episode) => ({
      header: { text: formatDateRange(episode) },
      cells: [
        { text: formatNumber(episode.flareDayCount) },
        { text: formatScore(episode.peakScore) },
        { text: describeFlareReasons(episode) },
      ],
    })),
    footnote: i18n.t('summaryDocument:flares.note'),
  };
}
