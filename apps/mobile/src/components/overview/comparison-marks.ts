import { getSeriesAxis, SYMPTOM_AXIS, YES_NO_AXIS } from '@psolace/core/charts';
import type { ComparisonSelection } from '@psolace/core/overview';
import type { Series } from '@psolace/core/statistics';

import { type ChartContent, createSeriesLine } from '@/components/charts/chart-content';
import { i18n } from '@/i18n';
import { describeTriggerTag } from '@/i18n/describe-entry';

/** `factorSeries` is already shifted, so each bar stands under the day that it is paired with. */
export function createComparisonMarks(
  { source, factor, symptom, lagDays }: ComparisonSelection,
  factorSeries: Series,
  symptomSeries: Series,
): Pick<ChartContent, 'axis' | 'lines' | 'bars'> {
  const isTag = source === 'tag';
  const label = isTag ? describeTriggerTag(factor) : createSeriesLine(factor, factorSeries).label;
  return {
    axis: SYMPTOM_AXIS,
    lines: [createSeriesLine(symptom, symptomSeries)],
    bars: {
      series: factorSeries,
      axis: isTag ? YES_NO_AXIS : getSeriesAxis(factor, factorSeries),
      label: i18n.t('overview:comparison.shiftedLabel', { label, count: lagDays }),
    },
  };
}
