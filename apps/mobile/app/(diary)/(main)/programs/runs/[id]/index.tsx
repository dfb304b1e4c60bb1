import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RunResultsView } from '@/components/program-results/RunResultsView';
import { RunWeekList } from '@/components/programs/RunWeekList';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useRunReport } from '@/hooks/programs/use-program-queries';
import { useTranslation } from '@/hooks/use-translation';
import { getProgramName } from '@/i18n/describe-program';
import { formatDateRange } from '@/i18n/format';

/** The weeks of an active run, or the results of a past one. */
export default function RunScreen(): ReactNode {
  const { t } = useTranslation('programs');
  const query = useRunReport(useLocalSearchParams<{ id: string }>().id);
  if (query.data === null) return <NotFoundScreen />;

  const run = query.data?.run;
  return (
    <Screen
      eyebrow={run && formatDateRange({ ...run, endDate: run.endedAt ?? run.endDate })}
      title={run ? getProgramName(run.type) : t('title')}
    >
      <QueryView query={query} skeletonHeights={[156, 260, 260]}>
        {(report) =>
          report?.run.status === 'active' ? (
            <Section title={t('sections.weeks')}>
              <RunWeekList run={report.run} />
            </Section>
          ) : (
            report && <RunResultsView report={report} />
          )
        }
      </QueryView>
    </Screen>
  );
}
