import type { LocalDate } from '@psolace/core/dates';
import type { ScheduleRevision, ScheduleShift } from '@psolace/core/treatments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/use-today';
import { formatDay } from '@/i18n/format';

interface ScheduleShiftSheetProps {
  shift: ScheduleShift;
  /** Receives the revision when later dates move, and nothing when they stay. */
  onChoose: (revision?: ScheduleRevision) => void;
  onClose: () => void;
}

/** The two answers look alike, because the app recommends neither. */
export function ScheduleShiftSheet({
  shift,
  onChoose,
  onClose,
}: ScheduleShiftSheetProps): ReactNode {
  const { t } = useTranslation('doses');
  const today = useToday();
  const describeNextDose = (date: LocalDate): string =>
    t('shift.nextDose', { date: formatDay(date, today, 'longDay') });

  return (
    <Sheet visible title={t('shift.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('shift.message', { count: shift.delayDayCount })}</AppText>
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={t('shift.keep')}
          subtitle={describeNextDose(shift.unshiftedDueDate)}
          onPress={() => onChoose()}
        />
        <ListRow
          icon="arrow-redo-outline"
          title={t('shift.move')}
          subtitle={describeNextDose(shift.revision.anchorDate)}
          onPress={() => onChoose(shift.revision)}
        />
      </ListCard>
    </Sheet>
  );
}
