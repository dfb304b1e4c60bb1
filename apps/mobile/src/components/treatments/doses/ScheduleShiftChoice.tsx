import type { LocalDate } from '@psolace/core/dates';
import type { ScheduleRevision, ScheduleShift } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { formatDay } from '@/i18n/format';

interface ScheduleShiftChoiceProps {
  shift: ScheduleShift;
  /** Receives the revision when later dates move, and nothing when they stay. */
  onChoose: (revision?: ScheduleRevision) => void;
}

/** The two answers look alike, because the app recommends neither. */
export function ScheduleShiftChoice({ shift, onChoose }: ScheduleShiftChoiceProps): ReactNode {
  const { t } = useTranslation('doses');
  const today = useToday();
  const describeNextDose = (date: LocalDate): string =>
    t('shift.nextDose', { date: formatDay(date, today, 'longDay') });

  return (
    <>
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
    </>
  );
}
