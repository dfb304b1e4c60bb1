import { type DateRange, isDateInRange } from '@psolace/core/dates';
import { calculateMean, countYesDays, findPeak, sliceSeries } from '@psolace/core/statistics';

import { i18n } from '@/i18n';
import { formatDate, formatDateRange, formatNumber } from '@/i18n/format';

import { type ChartContent, listPlottedSeries, type PlottedSeries } from './chart-content';

function describeSeries({ series, label, axis }: PlottedSeries, range: DateRange): string {
  const points = sliceSeries(series, range);
  const mean = calculateMean(points);
  const peak = findPeak(points);
  if (mean === null || peak === null) return i18n.t('charts:description.noValues', { label });
  if (axis.isYesNo) {
    const yesCount = countYesDays(points);
    return i18n.t('charts:description.yesDays', { label, yesCount, count: points.length });
  }
  return i18n.t('charts:description.values', {
    label,
    mean: formatNumber(mean),
    peak: formatNumber(peak.value),
    date: formatDate(peak.date, 'dayMonthYear'),
  });
}

/** What a screen reader announces in place of the chart. */
export function describeChart(content: ChartContent): string {
  const { range, flareDates, events = [] } = content;
  const sentences: string[] = [
    i18n.t('charts:description.range', { range: formatDateRange(range) }),
    ...listPlottedSeries(content).map((series) => describeSeries(series, range)),
  ];
  if (flareDates) {
    const count = flareDates.filter((date) => isDateInRange(date, range)).length;
    sentences.push(i18n.t('charts:description.flareDays', { count }));
  }
  for (const { date, label } of events.filter((event) => isDateInRange(event.date, range))) {
    sentences.push(
      i18n.t('charts:description.event', { label, date: formatDate(date, 'dayMonthYear') }),
    );
  }
  return sentences.join(' ');
}
