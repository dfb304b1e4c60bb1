import { countChangedRows } from '@psolace/core/backup';
import { toLocalDate } from '@psolace/core/dates';
import type { DailyEntry } from '@psolace/core/entries';
import type { ReactNode } from 'react';

import { IntroCard } from '@/components/settings/IntroCard';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';
import type { StagedRestore } from '@/services/backup/restore-diary';

import { RecordCountList } from './RecordCountList';

const MAX_LISTED_DATES = 7;

export function RestorePreview({ document, plan }: StagedRestore): ReactNode {
  const { t } = useTranslation('backup');
  const addedCounts = countChangedRows(plan, 'addedRows');
  const replacedCounts = countChangedRows(plan, 'replacementRows');
  const date = formatDate(toLocalDate(new Date(document.exportedAt)), 'dayMonthYear');
  useAnnouncement(t('restore.previewHeading'));
  return (
    <>
      <IntroCard
        icon="shield-checkmark-outline"
        title={t('restore.previewHeading')}
        message={t('restore.exportedOn', { date })}
      />
      {replacedCounts && (
        <Section title={t('restore.replaced')}>
          <AppText variant="secondary" color="textSecondary">
            {t('restore.replacedHint')}
          </AppText>
          <RecordCountList rowCounts={replacedCounts} />
          <ReplacedDates entries={plan.changes.dailyEntries.replacementRows} />
        </Section>
      )}
      {addedCounts && (
        <Section title={t('restore.added')}>
          <RecordCountList rowCounts={addedCounts} />
        </Section>
      )}
      {plan.endsBackupRun && <Notice icon="leaf-outline" message={t('restore.endsRun')} />}
      <Notice message={t(replacedCounts ? 'restore.nothingDeleted' : 'restore.nothingReplaced')} />
    </>
  );
}

function ReplacedDates({ entries }: { entries: DailyEntry[] }): ReactNode {
  const { t } = useTranslation('backup');
  if (entries.length === 0) return null;
  const dates = entries.map((entry) => entry.date).sort();
  const unlistedCount = dates.length - MAX_LISTED_DATES;
  return (
    <>
      <AppText variant="secondary" color="textSecondary">
        {t('restore.replacedDates')}
      </AppText>
      <Row wrap gap="xs">
        {dates.slice(0, MAX_LISTED_DATES).map((date) => (
          <Badge key={date} tone="neutral" label={formatDate(date, 'dayMonthYear')} />
        ))}
        {unlistedCount > 0 && (
          <Badge tone="neutral" label={t('restore.moreDates', { count: unlistedCount })} />
        )}
      </Row>
    </>
  );
}
