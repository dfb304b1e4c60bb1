import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ComparisonCard } from '@/components/overview/ComparisonCard';
import { describeRange } from '@/components/overview/describe-course';
import { TriggerFinding } from '@/components/overview/TriggerFinding';
import { AppText } from '@/components/ui/AppText';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useTriggerSearch } from '@/hooks/overview/use-trigger-search';

/** The comparison chart behind one trigger pattern, over the days that were searched. */
export default function TriggerScreen(): ReactNode {
  const { t } = useTranslation('triggers');
  const { source, factor } = useLocalSearchParams();
  const query = useTriggerSearch();

  return (
    <Screen eyebrow={query.data && describeRange(query.data.range)} title={t('chartTitle')}>
      <QueryView query={query} skeletonHeights={[110, 420]}>
        {({ patterns, entries, range }) => {
          const pattern = patterns.find(
            (candidate) => candidate.source === source && candidate.factor === factor,
          );
          if (!pattern) return <Redirect href="/overview" />;
          return (
            <>
              <TriggerFinding pattern={pattern} />
              <ComparisonCard
                entries={entries}
                range={range}
                defaultSelection={{ ...pattern, symptom: 'symptomScore' }}
              />
              <AppText variant="secondary" color="textSecondary">
                {t('method')}
              </AppText>
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
