import { SYMPTOM_AXIS } from '@psolace/core/charts';
import type { ComparisonSelection } from '@psolace/core/overview';
import {
  correlateSeries,
  extractSeries,
  MIN_CORRELATION_PAIR_COUNT,
  type SymptomEntry,
} from '@psolace/core/statistics';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chart } from '@/components/charts/Chart';
import { createSeriesLine } from '@/components/charts/chart-content';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';
import { useFactorSeries } from '@/hooks/overview/use-chart-queries';
import { useTranslation } from '@/hooks/use-translation';
import { formatNumber } from '@/i18n/format';

import { FactorPicker, LagPicker, SymptomPicker } from './ComparisonPickers';
import { CorrelationBadge } from './CorrelationBadge';
import type { Timeline } from './CourseCard';
import { createFactorBars } from './factor-bars';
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
  const query = useFactorSeries(selection, range);
  const { symptom } = selection;
  const symptomSeries = useMemo(() => extractSeries(entries, symptom), [entries, symptom]);

  const { content, correlation } = useMemo(() => {
    const factor = query.data ?? { selection, range, series: [] };
    return {
      content: {
        range: factor.range,
        flareDates,
        axis: SYMPTOM_AXIS,
        lines: [createSeriesLine(selection.symptom, symptomSeries)] as const,
        bars: createFactorBars(factor.selection, factor.series),
      },
      correlation: query.data && correlateSeries(factor.series, symptomSeries),
    };
  }, [query.data, selection, symptomSeries, range, flareDates]);

  return (
    <Card role="group" aria-label={t('comparison.title')} gap="sm" style={styles.card}>
      <Column>
        <Row wrap style={{ rowGap: 0 }}>
          <FactorPicker selection={selection} onChange={setUserSelection} range={range} />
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
