import { getTreatmentStatus } from '@psolace/core/treatments';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';
import type { TreatmentReport } from '@/services/treatments/treatment-report';

import { DeleteTreatmentSheet } from './DeleteTreatmentSheet';
import { StopTreatmentSheet } from './StopTreatmentSheet';

export function ManageSection({ report }: { report: TreatmentReport }): ReactNode {
  const { t } = useTranslation('treatments');
  const { treatment, history, isInActiveRun } = report;
  const status = getTreatmentStatus(treatment, useToday());
  const [openSheet, setOpenSheet] = useState<'stop' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section title={t('page.manage')}>
      <ListCard>
        {status === 'current' || status === 'planned' ? (
          <ListRow
            icon="calendar-outline"
            title={t('editor.titles.schedule')}
            onPress={() => router.push(`/treatments/${treatment.id}/schedule`)}
          />
        ) : (
          <RestartRow report={report} />
        )}
        {status === 'current' && (
          <ListRow
            icon="stop-circle-outline"
            title={t('stop.title')}
            onPress={() => setOpenSheet('stop')}
          />
        )}
        <ListRow
          tone="error"
          icon="trash-outline"
          title={t('delete.action')}
          onPress={() => setOpenSheet('delete')}
        />
      </ListCard>
      <StopTreatmentSheet
        visible={openSheet === 'stop'}
        treatment={treatment}
        minDate={history?.lastTakenDate ?? treatment.startDate}
        onClose={closeSheet}
      />
      {openSheet === 'delete' && (
        <DeleteTreatmentSheet
          treatment={treatment}
          isInActiveRun={isInActiveRun}
          canStop={status === 'current'}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

/** Only the latest period can be restarted, so that one medicine never gets two schedules. */
function RestartRow({ report: { treatment, successor } }: { report: TreatmentReport }): ReactNode {
  const { t } = useTranslation('treatments');
  if (successor) {
    return (
      <ListRow
        icon="refresh-outline"
        title={t('page.successor')}
        subtitle={t('page.scheduleFrom', { date: formatDate(successor.startDate, 'dayMonthYear') })}
        onPress={() => router.replace(`/treatments/${successor.id}`)}
      />
    );
  }
  return (
    <ListRow
      icon="refresh-outline"
      title={t('editor.titles.restart')}
      // Replaced, so that saving returns to the list, where the new treatment is.
      onPress={() => router.replace(`/treatments/${treatment.id}/restart`)}
    />
  );
}
