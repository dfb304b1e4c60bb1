import { addDays, type DateRange } from '@psolace/core/dates';
import type { ComparisonSelection } from '@psolace/core/overview';
import {
  correlateSeries,
  type Correlation,
  extractSeries,
  listFlareDates,
  MIN_CORRELATION_PAIR_COUNT,
  shiftSeries,
  type SymptomEntry,
} from '@psolace/core/statistics';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chart } from '@/components/charts/Chart';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';
import { useFactorSeries } from '@/hooks/overview/use-chart-queries';

import { createComparisonContent } from './comparison-content';
import { FactorPicker, LagPicker, SymptomPicker } from './ComparisonPickers';
import { ReadErrorNotice } from './ReadErrorNotice';

const coefficientFormatter = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

function CorrelationBadge({ correlation }: { correlation: Correlation }): ReactNode {
  const { t } = useTranslation('overview');
  if (correlation.status !== 'calculated') {
    return <Badge tone="neutral" label={t(`comparison.results.${correlation.status}`)} />;
  }
  // A coefficient that rounds to zero would otherwise keep its minus sign.
  const coefficient = coefficientFormatter.format(
    Math.abs(correlation.coefficient) < 0.005 ? 0 : correlation.coefficient,
  );
  return <Badge label={t('comparison.results.calculated', { coefficient })} />;
}

interface ComparisonCardProps {
  entries: SymptomEntry[];
  range: DateRange;
  /** Applies until the user changes a picker. */
  defaultSelection: ComparisonSelection;
}

export function ComparisonCard({
  entries,
  range,
  defaultSelection,
}: ComparisonCardProps): ReactNode {
  const { t } = useTranslation(['overview', 'common']);
  const [userSelection, setUserSelection] = useState<ComparisonSelection | null>(null);
  const selection = userSelection ?? defaultSelection;
  const factorRange = {
    startDate: addDays(range.startDate, -selection.lagDays),
    endDate: addDays(range.endDate, -selection.lagDays),
  };
  const query = useFactorSeries(selection, factorRange);

  const { content, correlation } = useMemo(() => {
    const factorSeries = shiftSeries(query.data ?? [], selection.lagDays);
    const symptomSeries = extractSeries(entries, selection.symptom);
    return {
      content: {
        ...createComparisonContent(selection, factorSeries, symptomSeries, range),
        flareDates: listFlareDates(entries),
      },
      correlation: query.data && correlateSeries(factorSeries, symptomSeries),
    };
  }, [query.data, selection, entries, range]);

  return (
    <Card role="group" aria-label={t('comparison.title')} gap="sm" style={styles.card}>
      <Column>
        <Row wrap style={styles.pickers}>
          <FactorPicker selection={selection} onChange={setUserSelection} range={factorRange} />
          <AppText color="textSecondary">{t('comparison.and')}</AppText>
          <SymptomPicker selection={selection} onChange={setUserSelection} />
        </Row>
        <Row wrap justify="space-between" style={styles.pickers}>
          <LagPicker selection={selection} onChange={setUserSelection} />
          {correlation && <CorrelationBadge correlation={correlation} />}
        </Row>
      </Column>
      {query.isError ? (
        <ReadErrorNotice onRetry={query.refetch} />
      ) : (
        <>
          <Chart content={content} opensEntries />
          <AppText variant="secondary">
            {correlation
              ? t(`comparison.notes.${correlation.status}`, {
                  pairCount: correlation.pairCount,
                  minPairCount: MIN_CORRELATION_PAIR_COUNT,
                })
              : t('common:loading')}
          </AppText>
        </>
      )}
      {correlation?.status === 'calculated' && (
        <AppText variant="caption" color="textSecondary">
          {t('comparison.explanation')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  pickers: { rowGap: 0 },
});
