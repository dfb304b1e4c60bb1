import {
  DOSE_STATUSES,
  type DoseItem,
  getDoseItemKey,
  type Treatment,
} from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { ChoiceList } from '@/components/ui/ChoiceList';
import { Column } from '@/components/ui/Column';
import { DateField } from '@/components/ui/DateField';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { DoseForm } from '@/hooks/treatments/use-dose-form';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { addSlotName } from '@/i18n/describe-dose';
import { formatDate, formatDay, formatTime } from '@/i18n/format';
import type { DoseFormData } from '@/services/treatments/doses';

import { InjectionSiteField } from './InjectionSiteField';

interface DoseFieldsProps {
  treatment: Treatment;
  item: DoseItem | undefined;
  form: DoseForm;
  data: DoseFormData;
}

export function DoseFields({ treatment, item, form, data }: DoseFieldsProps): ReactNode {
  const { t } = useTranslation('doses');
  const today = useToday();
  const { answer, dateRange, updateAnswer } = form;
  const { candidateSlots, previousDose } = data;
  const isTaken = answer.status === 'taken';

  return (
    <Column gap="lg">
      {!!item?.dueDate && (
        <Column gap="sm">
          <FieldLabel
            hint={treatment.dosage ?? undefined}
            label={addSlotName(
              t('dueOn', { date: formatDay(item.dueDate, today, 'longDay') }),
              treatment,
              item,
            )}
          />
          <SegmentedControl
            label={t('form.status')}
            options={DOSE_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
            value={answer.status}
            onChange={(status) => updateAnswer({ status })}
          />
        </Column>
      )}
      {isTaken && (!item?.dueDate || dateRange.startDate < dateRange.endDate) && (
        <DateField
          label={t('form.date')}
          hint={
            previousDose
              ? t('form.previousDose', { date: formatDay(previousDose.date, today, 'longDay') })
              : undefined
          }
          value={answer.date}
          minDate={dateRange.startDate}
          maxDate={dateRange.endDate}
          onChange={form.changeDate}
        />
      )}
      {!item && candidateSlots.length > 0 && (
        <Column gap="sm">
          <FieldLabel label={t('form.slot')} />
          <ChoiceList
            label={t('form.slot')}
            options={[
              ...candidateSlots.map((slot) => ({
                value: getDoseItemKey(slot),
                label: t('form.slotOption', {
                  date: formatDate(slot.dueDate, 'weekdayDayMonth'),
                  time: formatTime(slot.dueTime),
                }),
              })),
              { value: null, label: t('form.unscheduled') },
            ]}
            value={form.slotKey}
            onChange={form.selectSlot}
          />
        </Column>
      )}
      {isTaken && treatment.kind === 'injection' && (
        <InjectionSiteField
          value={answer.injectionSite}
          previousDose={previousDose}
          onChange={(injectionSite) => updateAnswer({ injectionSite })}
        />
      )}
    </Column>
  );
}
