import type { DoseItem } from '@psolace/core/treatments';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { useSaveDose } from '@/hooks/treatments/use-doses';
import { useTranslation } from '@/hooks/use-translation';
import { addSlotName, describeDoseItem } from '@/i18n/describe-dose';
import type { TreatmentDay } from '@/services/treatments/treatment-days';

import { DoseActionRow } from './DoseActionRow';
import { DoseSheet } from './DoseSheet';
import { DoseStatusIcon } from './DoseStatusIcon';
import { InjectionSitePrompt } from './InjectionSitePrompt';
import { RecentDoseNotice } from './RecentDoseNotice';

export function TodayDoseRow({ day, item }: { day: TreatmentDay; item: DoseItem }): ReactNode {
  const { t } = useTranslation('doses');
  const { treatment, date: today } = day;
  const [isEditing, setIsEditing] = useState(false);
  const saveMutation = useSaveDose();

  return (
    <Column gap="sm">
      <DoseActionRow
        kind={treatment.kind}
        title={treatment.name}
        subtitle={describeDoseItem(treatment, item, today, today)}
        statusIcon={item.dose && <DoseStatusIcon dose={item.dose} />}
        onPress={() => setIsEditing(true)}
        button={
          !item.dose && (
            <Button
              compact
              variant="tonal"
              label={t('markTaken')}
              accessibilityLabel={t('markTakenFor', {
                name: addSlotName(treatment.name, treatment, item),
              })}
              disabled={saveMutation.isPending}
              onPress={() => saveMutation.mutate({ treatment, item, answer: { status: 'taken' } })}
            />
          )
        }
      />
      <RecentDoseNotice day={day} item={item} />
      <InjectionSitePrompt day={day} item={item} />
      {isEditing && (
        <DoseSheet treatment={treatment} item={item} onClose={() => setIsEditing(false)} />
      )}
    </Column>
  );
}
