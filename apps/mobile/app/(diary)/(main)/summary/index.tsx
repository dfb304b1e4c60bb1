import { RANGE_PRESETS } from '@psolace/core/overview';
import { type ReactNode, useState } from 'react';

import { SummaryActions } from '@/components/summary/SummaryActions';
import { SummaryEmptyState } from '@/components/summary/SummaryEmptyState';
import { SummaryOptionsCard } from '@/components/summary/SummaryOptionsCard';
import { SummaryView } from '@/components/summary-view/SummaryView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSummary } from '@/hooks/summary/use-summary';
import { useTranslation } from '@/hooks/use-translation';
import type { SummaryPeriod } from '@/services/summary/summary-records';

export default function SummaryScreen(): ReactNode {
  const { t } = useTranslation(['summary', 'overview']);
  const [period, setPeriod] = useState<SummaryPeriod>('eightWeeks');
  const { query, data, options, summary, isCurrent } = useSummary(period);

  return (
    <Screen
      eyebrow={t('eyebrow')}
      title={t('title')}
      footer={<SummaryActions summary={isCurrent ? summary : null} />}
    >
      <SegmentedControl<SummaryPeriod>
        label={t('period.label')}
        options={RANGE_PRESETS.map((value) => ({ value, label: t(`overview:ranges.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {query.isSuccess && data && options ? (
        <>
          <SummaryOptionsCard
            data={data}
            options={options}
            summary={summary}
            onChangeRange={setPeriod}
          />
          {summary ? (
            <Section title={t('preview')}>
              <SummaryView summary={summary} />
            </Section>
          ) : (
            <SummaryEmptyState onShowAll={data.isDiaryEmpty ? undefined : () => setPeriod('all')} />
          )}
        </>
      ) : (
        <QueryView query={query} skeletonHeights={[280, 110, 260]} />
      )}
    </Screen>
  );
}
