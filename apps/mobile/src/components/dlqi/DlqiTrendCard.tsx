import type { ValueAxis } from '@psolace/core/charts';
import { addDays } from '@psolace/core/dates';
import {
  compareDlqiTotals,
  DLQI_BAND_RANGES,
  DLQI_BANDS,
  DLQI_MAX_TOTAL,
  type DlqiResult,
  toDlqiSeries,
} from '@psolace/core/dlqi';
import type { ReactNode } from 'react';

import { Chart } from '@/components/charts/Chart';
import type { ChartContent } from '@/components/charts/chart-content';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { formatDay } from '@/i18n/format';

import { BAND_SEVERITY_LEVELS } from './band-severity-levels';
import { DlqiBandLegend } from './DlqiBandLegend';

const AXIS: ValueAxis = { min: 0, max: DLQI_MAX_TOTAL, ticks: [0, 10, 20, DLQI_MAX_TOTAL] };
const CHART_HEIGHT = 200;

/** The days on each side of a single point, which has no range of its own. */
const SINGLE_POINT_MARGIN_DAYS = 14;

export function DlqiTrendCard({ history }: { history: DlqiResult[] }): ReactNode {
  const { t } = useTranslation('dlqi');
  const { colors } = useTheme();
  const today = useToday();
  const series = toDlqiSeries(history);
  const [firstPoint, lastPoint] = [series[0], series.at(-1)];
  if (!firstPoint || !lastPoint) return null;

  const hasTrend = series.length > 1;
  const { trend } = compareDlqiTotals(firstPoint.value, lastPoint.value);
  const marginDays = hasTrend ? 0 : SINGLE_POINT_MARGIN_DAYS;
  const content: ChartContent = {
    range: {
      startDate: addDays(firstPoint.date, -marginDays),
      endDate: addDays(lastPoint.date, marginDays),
    },
    axis: AXIS,
    lines: [{ series, label: t('trend.series'), variant: 'primary', isSparse: true }],
    bands: DLQI_BANDS.map((band) => ({
      // Stripes meet between whole scores, so that no point lies on a boundary.
      min: Math.max(AXIS.min, DLQI_BAND_RANGES[band].min - 0.5),
      max: Math.min(AXIS.max, DLQI_BAND_RANGES[band].max + 0.5),
      color: colors.severity[BAND_SEVERITY_LEVELS[band]],
    })),
  };

  return (
    <Card>
      <AppText role="heading" weight="semiBold">
        {hasTrend
          ? t(`trend.${trend}`, { date: formatDay(firstPoint.date, today) })
          : t('trend.singleDate')}
      </AppText>
      <Chart content={content} height={CHART_HEIGHT} />
      <DlqiBandLegend />
    </Card>
  );
}
