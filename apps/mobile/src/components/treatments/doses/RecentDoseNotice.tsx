import { countDaysBetween } from '@psolace/core/dates';
import { type DoseItem, isRecentDose } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import type { TreatmentDay } from '@/services/treatments/treatment-days';

/** Accompanies a dose that is due today, soon after a late or unscheduled one. */
export function RecentDoseNotice({ day, item }: { day: TreatmentDay; item: DoseItem }): ReactNode {
  const { t } = useTranslation('doses');
  const today = useToday();
  const { treatment, date, previousDose } = day;

  if (date !== today || item.dose !== null || previousDose === null) return null;
  if (!isRecentDose(treatment, previousDose.date, date)) return null;
  return (
    <Notice
      tone="error"
      icon="time-outline"
      title={t('recentDose', { count: countDaysBetween(previousDose.date, date) })}
      message={t('askIfUnsure')}
    />
  );
}
