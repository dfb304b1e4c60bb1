import type { LocalDate } from '@psolace/core/dates';
import type { Schedule } from '@psolace/core/treatments';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { useTreatmentFormContext } from '@/hooks/treatments/use-treatment-form';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';

interface AnchorDateCardProps {
  scheduleType: Schedule['type'];
  /** Set when the schedule replaces an earlier one. */
  earliestChangeDate?: LocalDate;
}

/** Asks for the schedule's day 0, unless it can only be the start date. */
export function AnchorDateCard({
  scheduleType,
  earliestChangeDate,
}: AnchorDateCardProps): ReactNode {
  const { t } = useTranslation('schedules');
  const today = useToday();
  const { control } = useTreatmentFormContext();
  const { field, fieldState } = useController({ control, name: 'anchorDate' });
  const startDate = useWatch({ control, name: 'startDate' });

  const isChange = earliestChangeDate !== undefined;
  if (!isChange && (startDate >= today || scheduleType === 'asNeeded')) return null;

  const minDate = earliestChangeDate ?? startDate;
  const intervalLabel = t(isChange ? 'anchor.nextDose' : 'anchor.firstCountedDose');
  const defaultLabel = t(isChange ? 'anchor.changeFrom' : 'anchor.countFrom');
  return (
    <Card>
      <DateField
        label={scheduleType === 'interval' ? intervalLabel : defaultLabel}
        hint={isChange ? undefined : t('anchor.countFromHint')}
        error={
          fieldState.error && t('anchor.tooEarly', { date: formatDate(minDate, 'dayMonthYear') })
        }
        value={field.value}
        minDate={minDate}
        onChange={field.onChange}
      />
    </Card>
  );
}
