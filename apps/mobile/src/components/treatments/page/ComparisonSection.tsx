import { countDaysBetween, type LocalDate } from '@psolace/core/dates';
import { compareDlqiTotals, DLQI_MAX_TOTAL } from '@psolace/core/dlqi';
import { SYMPTOM_RANGE } from '@psolace/core/entries';
import { getTrend, MIN_PERIOD_DAY_COUNT } from '@psolace/core/statistics';
import type { DlqiComparison, SymptomComparison } from '@psolace/core/treatments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatNumber, formatScore } from '@/i18n/format';
import type { TreatmentHistory } from '@/services/treatments/treatment-report';

import { ComparisonTable } from './ComparisonTable';

export function ComparisonSection({ history }: { history: TreatmentHistory }): ReactNode {
  const { t } = useTranslation('treatments');
  return (
    <Section title={t('comparison.title')}>
      <SymptomComparisonCard comparisons={history.symptomComparisons} />
      <DlqiComparisonCard
        comparison={history.dlqiComparison}
        startDate={history.period.startDate}
      />
    </Section>
  );
}

function SymptomComparisonCard({ comparisons }: { comparisons: SymptomComparison[] }): ReactNode {
  const { t } = useTranslation(['treatments', 'charts']);
  const scoreComparison = comparisons.find(({ seriesName }) => seriesName === 'symptomScore');
  if (!scoreComparison) {
    return (
      <Card>
        <ListRow
          icon="stats-chart-outline"
          title={t('comparison.symptoms')}
          subtitle={t('comparison.notEnoughDays', { count: MIN_PERIOD_DAY_COUNT })}
        />
      </Card>
    );
  }
  return (
    <Card>
      <AppText role="heading" weight="semiBold">
        {t(`comparison.symptomTrends.${getTrend(scoreComparison)}`)}
      </AppText>
      <ComparisonTable
        captions={{
          earlier: t('comparison.loggedDays', { count: scoreComparison.earlier.dayCount }),
          later: t('comparison.loggedDays', { count: scoreComparison.later.dayCount }),
        }}
        rows={comparisons.map(({ seriesName, earlier, later }) => ({
          label: t(`charts:series.${seriesName}`),
          earlier: earlier.mean,
          later: later.mean,
        }))}
        maxValue={SYMPTOM_RANGE.max}
        formatValue={formatScore}
      />
      <AppText variant="caption" color="textSecondary">
        {t('comparison.method')}
      </AppText>
    </Card>
  );
}

interface DlqiComparisonCardProps {
  comparison: DlqiComparison | null;
  startDate: LocalDate;
}

function DlqiComparisonCard({ comparison, startDate }: DlqiComparisonCardProps): ReactNode {
  const { t } = useTranslation(['treatments', 'dlqiQuestions']);
  if (!comparison) {
    return (
      <Card>
        <ListRow
          icon="clipboard-outline"
          title={t('comparison.dlqi')}
          subtitle={t('comparison.noDlqi')}
        />
      </Card>
    );
  }
  const { earlier, later } = comparison;
  return (
    <Card>
      <AppText role="heading" weight="semiBold">
        {t(`comparison.dlqiTrends.${compareDlqiTotals(earlier.total, later.total).trend}`)}
      </AppText>
      <ComparisonTable
        captions={{
          earlier: t('comparison.daysBefore', { count: countDaysBetween(earlier.date, startDate) }),
          later: t('comparison.daysAfter', { count: countDaysBetween(startDate, later.date) }),
        }}
        rows={[{ label: t('comparison.dlqiScore'), earlier: earlier.total, later: later.total }]}
        maxValue={DLQI_MAX_TOTAL}
        formatValue={formatNumber}
      />
      <AppText variant="caption" color="textSecondary">
        {t('dlqiQuestions:attribution')}
      </AppText>
    </Card>
  );
}
