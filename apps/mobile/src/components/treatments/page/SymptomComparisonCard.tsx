import { getTrend, MIN_PERIOD_DAY_COUNT } from '@psolace/core/statistics';
import type { SymptomComparison } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { PeriodComparisonRow } from '@/components/program-results/PeriodComparisonRow';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/hooks/use-translation';

export function SymptomComparisonCard({
  comparisons,
}: {
  comparisons: SymptomComparison[];
}): ReactNode {
  const { t } = useTranslation(['treatments', 'charts']);
  const scoreComparison = comparisons.find(({ seriesName }) => seriesName === 'symptomScore');

  if (!scoreComparison) {
    return (
      <ListCard>
        <ListRow
          icon="stats-chart-outline"
          title={t('comparison.symptoms')}
          subtitle={t('comparison.notEnoughDays', { count: MIN_PERIOD_DAY_COUNT })}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <ListRow
        title={t(`comparison.symptomTrends.${getTrend(scoreComparison)}`)}
        subtitle={t('comparison.loggedDays', {
          earlierDayCount: scoreComparison.earlier.dayCount,
          laterDayCount: scoreComparison.later.dayCount,
        })}
      />
      {comparisons.map((comparison) => (
        <PeriodComparisonRow
          key={comparison.seriesName}
          label={t(`charts:series.${comparison.seriesName}`)}
          comparison={comparison}
        />
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('comparison.method')}
      </AppText>
    </ListCard>
  );
}
