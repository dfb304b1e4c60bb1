import { RANGE_PRESETS } from '@psolace/core/overview';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryActions } from '@/components/summary/SummaryActions';
import { SummaryEmptyState } from '@/components/summary/SummaryEmptyState';
import { SummaryOptionsCard } from '@/components/summary/SummaryOptionsCard';
import { SummaryView } from '@/components/summary-view/SummaryView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDoctorSummary, useSummaryRecords } from '@/hooks/summary/use-summary';
import { useSummaryOptions } from '@/hooks/summary/use-summary-options';
import type { SummaryPeriod } from '@/services/summary/summary-records';

export default function SummaryScreen(): ReactNode {
  const { t } = useTranslation(['summary', 'overview']);
  const [period, setPeriod] = useState<SummaryPeriod>('eightWeeks');
  const recordsQuery = useSummaryRecords(period);
  const optionsQuery = useSummaryOptions();
  const summary = useDoctorSummary(recordsQuery.data, optionsQuery.data);

  return (
    <Screen eyebrow={t('eyebrow')} title={t('title')} footer={<SummaryActions summary={summary} />}>
      <SegmentedControl<SummaryPeriod>
        label={t('period.label')}
        options={RANGE_PRESETS.map((value) => ({ value, label: t(`overview:ranges.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {recordsQuery.isSuccess && optionsQuery.isSuccess ? (
        <>
          <SummaryOptionsCard
            records={recordsQuery.data}
            options={optionsQuery.data}
            onChangeRange={setPeriod}
          />
          {summary ? (
            <Section title={t('preview')}>
              <SummaryView summary={summary} />
            </Section>
          ) : (
            <SummaryEmptyState onShowAll={period === 'all' ? undefined : () => setPeriod('all')} />
          )}
        </>
      ) : (
        <QueryView<unknown>
          query={recordsQuery.isSuccess ? optionsQuery : recordsQuery}
          skeletonHeights={[280, 110, 260]}
        />
      )}
    </Screen>
  );
}
