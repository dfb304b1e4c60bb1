import { getSeriesAxis } from '@psolace/core/charts';
import { compareCourseEnds } from '@psolace/core/overview';
import { calculateMean, countYesDays, type FactorSeriesName } from '@psolace/core/statistics';
import { type ReactNode, useMemo, useState } from 'react';

import { Chart } from '@/components/charts/Chart';
import {
  type ChartContent,
  createSeriesLine,
  getSeriesLabel,
} from '@/components/charts/chart-content';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { spacing } from '@/constants/layout';
import { useFactorSeries } from '@/hooks/overview/use-chart-queries';
import { useTranslation } from '@/hooks/use-translation';
import { i18n } from '@/i18n';
import { formatNumber } from '@/i18n/format';

import type { Timeline } from './CourseCard';
import { describePeriodMeans } from './describe-course';
import { AnswerOptions } from './FactorOptions';
import { InlineSelect } from './InlineSelect';
import { ReadErrorNotice } from './ReadErrorNotice';

function describeAnswers(
  name: FactorSeriesName,
  { lines: [{ series }], axis, range }: ChartContent,
): string {
  const mean = calculateMean(series);
  if (mean === null) return i18n.t('overview:answers.empty');

  const days = { count: series.length, dayCount: formatNumber(series.length) };
  if (axis.isYesNo) {
    return i18n.t('overview:answers.yesDays', {
      ...days,
      yesCount: formatNumber(countYesDays(series)),
    });
  }
  const meanText = i18n.t('overview:answers.mean', { ...days, mean: formatNumber(mean) });
  const periodMeans = describePeriodMeans([{ name, comparison: compareCourseEnds(series, range) }]);
  return periodMeans === null ? meanText : `${meanText}\n${periodMeans}`;
}

/** The course of one wellbeing, lifestyle or program answer, which the user chooses. */
export function AnswerCard({ timeline: { range, flareDates } }: { timeline: Timeline }): ReactNode {
  const { t } = useTranslation(['overview', 'common']);
  const [name, setName] = useState<FactorSeriesName>('mood');
  const query = useFactorSeries({ source: 'field', factor: name, lagDays: 0 }, range);
  const chartedName = query.data?.selection.factor ?? name;
  const content = useMemo<ChartContent>(() => {
    const series = query.data?.series ?? [];
    return {
      range: query.data?.range ?? range,
      flareDates,
      axis: getSeriesAxis(chartedName, series),
      lines: [{ ...createSeriesLine(chartedName, series), variant: 'lifestyle' }],
    };
  }, [chartedName, query.data, range, flareDates]);

  return (
    <Card style={{ paddingTop: spacing.xs }}>
      <Column align="flex-start">
        <InlineSelect<FactorSeriesName>
          label={t('answers.picker')}
          valueText={getSeriesLabel(name)}
          onChange={setName}
        >
          {(selectName) => (
            <AnswerOptions
              groups={['wellbeing', 'lifestyle', 'program']}
              value={name}
              onChange={selectName}
            />
          )}
        </InlineSelect>
        {!query.isError && (
          <AppText variant="secondary" color="textSecondary">
            {query.isPending ? t('common:loading') : describeAnswers(chartedName, content)}
          </AppText>
        )}
      </Column>
      {query.isError ? (
        <ReadErrorNotice onRetry={query.refetch} />
      ) : (
        <Chart content={content} opensEntries />
      )}
    </Card>
  );
}
