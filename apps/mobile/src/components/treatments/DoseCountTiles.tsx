import type { DoseCounts } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { StatTiles } from '@/components/ui/StatTiles';
import { useTranslation } from '@/hooks/use-translation';
import { formatNumber } from '@/i18n/format';

export function DoseCountTiles({ counts }: { counts: DoseCounts }): ReactNode {
  const { t } = useTranslation('doses');
  const { scheduledCount, takenCount, skippedCount, notRecordedCount, unscheduledCount } = counts;

  if (scheduledCount === 0) {
    return (
      <StatTiles stats={[{ value: formatNumber(unscheduledCount), label: t('statuses.taken') }]} />
    );
  }
  return (
    <Column gap="sm">
      <StatTiles
        stats={[
          { value: formatNumber(takenCount), label: t('statuses.taken') },
          { value: formatNumber(skippedCount), label: t('statuses.skipped') },
          { value: formatNumber(notRecordedCount), label: t('notRecorded') },
        ]}
      />
      {unscheduledCount > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('counts.unscheduled', { count: unscheduledCount })}
        </AppText>
      )}
    </Column>
  );
}
