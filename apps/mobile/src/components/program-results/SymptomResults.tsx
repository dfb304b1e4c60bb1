import { SYMPTOM_AXIS } from '@psolace/core/charts';
import { getTrend } from '@psolace/core/statistics';
import type { ReactNode } from 'react';

import { createSeriesLine, getSeriesLabel } from '@/components/charts/chart-content';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/use-translation';
import { describeTreatmentEvents } from '@/i18n/describe-treatment-events';
import type { RunReport } from '@/services/programs/run-report';

import { PeriodComparisonRow } from './PeriodComparisonRow';
import { ResultChart } from './ResultChart';

const COMPARED_SERIES_NAMES = ['symptomScore', 'skinScore', 'jointPain'] as const;

export function SymptomResults({
  report: { results, treatments },
}: {
  report: RunReport;
}): ReactNode {
  const { t } = useTranslation('programResults');
  const { range, flareDates, symptomScore, skinScore, jointPain } = results;
  if (symptomScore.series.length === 0) return <Notice message={t('noEntries')} />;

  const chartTitle =
    skinScore.comparison && jointPain.comparison
      ? t('course.title', {
          skin: t(`course.skin.${getTrend(skinScore.comparison)}`),
          joints: t(`course.joints.${getTrend(jointPain.comparison)}`),
        })
      : t('course.name');

  return (
    <>
      {symptomScore.comparison ? (
        <ListCard>
          {COMPARED_SERIES_NAMES.map((name) => {
            const { comparison } = results[name];
            return (
              comparison && (
                <PeriodComparisonRow
                  key={name}
                  label={getSeriesLabel(name)}
                  comparison={comparison}
                />
              )
            );
          })}
          <AppText variant="caption" color="textSecondary">
            {t('periods.basis', {
              earlierDayCount: symptomScore.comparison.earlier.dayCount,
              laterDayCount: symptomScore.comparison.later.dayCount,
            })}
          </AppText>
        </ListCard>
      ) : (
        <Notice message={t('periods.missing')} />
      )}
      <ResultChart
        title={chartTitle}
        subtitle={t('course.flareDays', { count: flareDates.length })}
        content={{
          range,
          flareDates,
          events: describeTreatmentEvents(treatments, range),
          axis: SYMPTOM_AXIS,
          lines: [
            createSeriesLine('skinScore', skinScore.series),
            createSeriesLine('jointPain', jointPain.series),
          ],
        }}
      />
    </>
  );
}
