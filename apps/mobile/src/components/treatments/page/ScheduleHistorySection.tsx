import type { Treatment } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';
import { describeSchedule } from '@/i18n/describe-schedule';
import { formatDate } from '@/i18n/format';

export function ScheduleHistorySection({ treatment }: { treatment: Treatment }): ReactNode {
  const { t } = useTranslation('treatments');
  return (
    <Section title={t('page.scheduleHistory')}>
      <ListCard>
        {treatment.scheduleRevisions.toReversed().map(({ effectiveDate, anchorDate, schedule }) => (
          <ListRow
            key={effectiveDate}
            title={describeSchedule(schedule)}
            subtitle={t('page.scheduleFrom', { date: formatDate(anchorDate, 'dayMonthYear') })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
