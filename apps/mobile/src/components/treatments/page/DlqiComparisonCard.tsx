import { countDaysBetween, type LocalDate } from '@psolace/core/dates';
import { compareDlqiTotals, type DlqiResponse } from '@psolace/core/dlqi';
import type { DlqiComparison } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { DlqiAttribution } from '@/components/dlqi/DlqiAttribution';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/hooks/use-translation';

interface DlqiComparisonCardProps {
  comparison: DlqiComparison | null;
  startDate: LocalDate;
}

export function DlqiComparisonCard({ comparison, startDate }: DlqiComparisonCardProps): ReactNode {
  const { t } = useTranslation('treatments');

  if (!comparison) {
    return (
      <ListCard>
        <ListRow
          icon="clipboard-outline"
          title={t('comparison.dlqi')}
          subtitle={t('comparison.noDlqi')}
        />
      </ListCard>
    );
  }
  const { earlier, later } = comparison;
  return (
    <ListCard>
      <ListRow
        title={t(`comparison.dlqiTrends.${compareDlqiTotals(earlier.total, later.total).trend}`)}
        subtitle={t('comparison.dlqiScale')}
      />
      <ResponseRow
        title={t('comparison.daysBefore', { count: countDaysBetween(earlier.date, startDate) })}
        response={earlier}
      />
      <ResponseRow
        title={t('comparison.daysAfter', { count: countDaysBetween(startDate, later.date) })}
        response={later}
      />
      <DlqiAttribution />
    </ListCard>
  );
}

function ResponseRow({ title, response }: { title: string; response: DlqiResponse }): ReactNode {
  const { t } = useTranslation('dlqi');
  return (
    <ListRow
      title={title}
      subtitle={t(`bands.${response.band}`)}
      trailing={<AppText variant="heading">{response.total}</AppText>}
    />
  );
}
