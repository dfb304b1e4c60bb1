import { addDays } from '@psolace/core/dates';
import type { ComparisonSelection } from '@psolace/core/overview';
import {
  correlateSeries,
  extractSeries,
  MIN_CORRELATION_PAIR_COUNT,
  shiftSeries,
  type SymptomEntry,
} from '@psolace/core/statistics';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chart } from '@/components/charts/Chart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';
import { useFactorSeries } from '@/hooks/overview/use-chart-queries';
import { formatNumber } from '@/i18n/format';

import { createComparisonMarks } from './comparison-marks';
import { FactorPicker, LagPicker, SymptomPicker } from './ComparisonPickers';
import { CorrelationBadge } from './CorrelationBadge';
import type { Timeline } from './CourseCard';
import { ReadErrorNotice } from './ReadErrorNotice';

interface ComparisonCardProps {
  entries: SymptomEntry[];
  timeline: Pick<Timeline, 'range' | 'flareDates'>;
  /** Applies until the user changes a picker. */
  defaultSelection: ComparisonSelection;
}

export function ComparisonCard({
  entries,
  timeline: { range, flareDates },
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
        range,
        flareDates,
        ...createComparisonMarks(selection, factorSeries, symptomSeries),
      },
      correlation: query.data && correlateSeries(factorSeries, symptomSeries),
    };
  }, [query.data, selection, entries, range, flareDates]);

  return (
    <Card role="group" aria-label={t('comparison.title')} gap="sm" style={styles.card}>
      <Column>
        <Row wrap style={{ rowGap: 0 }}>
          <FactorPicker selection={selection} onChange={setUserSelection} range={factorRange} />
          <AppText color="textSecondary">{t('comparison.and')}</AppText>
          <SymptomPicker selection={selection} onChange={setUserSelection} />
        </Row>
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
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
                  pairCount: formatNumber(correlation.pairCount),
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
});
