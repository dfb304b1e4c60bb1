import { getSeriesAxis, YES_NO_AXIS } from '@psolace/core/charts';
import type { LaggedFactor } from '@psolace/core/overview';
import type { Series } from '@psolace/core/statistics';

import { type ChartContent, getLegendLabel } from '@/components/charts/chart-content';
import { i18n } from '@/i18n';
import { describeTriggerTag } from '@/i18n/describe-entry';

/** `series` is already shifted, so each bar stands under the day that it is paired with. */
export function createFactorBars(
  { source, factor, lagDays }: LaggedFactor,
  series: Series,
): ChartContent['bars'] {
  const isTag = source === 'tag';
  const label = isTag ? describeTriggerTag(factor) : getLegendLabel(factor);
  return {
    series,
    axis: isTag ? YES_NO_AXIS : getSeriesAxis(factor, series),
    label: i18n.t('overview:comparison.shiftedLabel', { label, count: lagDays }),
  };
}
