import { DOSE_STATUSES, type DoseItem, type DoseStatus } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { ChipField } from '@/components/ui/ChipField';
import { Column } from '@/components/ui/Column';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { useDeleteDose, useSaveDose } from '@/hooks/treatments/use-doses';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { addSlotName, describeDoseItem } from '@/i18n/describe-dose';
import type { TreatmentDay } from '@/services/treatments/treatment-days';

import { InjectionSitePrompt } from './InjectionSitePrompt';
import { RecentDoseNotice } from './RecentDoseNotice';

/** Reads and writes the record of one dose. Pressing the chosen answer again removes it. */
export function DoseQuestion({ day, item }: { day: TreatmentDay; item: DoseItem }): ReactNode {
  const { t } = useTranslation('doses');
  const { treatment, date } = day;
  const today = useToday();
  const saveMutation = useSaveDose();
  const deleteMutation = useDeleteDose();
  const name = addSlotName(treatment.name, treatment, item);
  const description = describeDoseItem(treatment, item, date, today);

  const toggleStatus = (status: DoseStatus): void => {
    if (item.dose?.status === status) deleteMutation.mutate(item.dose);
    else saveMutation.mutate({ treatment, item, answer: { status, date } });
  };

  // A dose that was taken on a day without a due dose is shown, but never asked about.
  if (item.dueDate !== date) return <FieldLabel label={name} hint={description} />;
  return (
    <Column gap="sm">
      <ChipField
        role="radio"
        label={t('question', { name })}
        hint={description}
        options={DOSE_STATUSES.map((status) => {
          const label = t(`statuses.${status}`);
          return { value: status, label, accessibilityLabel: `${name}: ${label}` };
        })}
        checkedValues={[item.dose?.status ?? null]}
        onPress={toggleStatus}
      />
      <RecentDoseNotice day={day} item={item} />
      <InjectionSitePrompt day={day} item={item} />
    </Column>
  );
}
