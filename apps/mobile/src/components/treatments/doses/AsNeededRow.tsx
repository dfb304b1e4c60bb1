import { createUnscheduledItem } from '@psolace/core/treatments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { useSaveDose } from '@/hooks/treatments/use-doses';
import { useTranslation } from '@/hooks/use-translation';
import type { TreatmentDay } from '@/services/treatments/treatment-days';

import { DoseActionRow } from './DoseActionRow';
import { InjectionSitePrompt } from './InjectionSitePrompt';

export function AsNeededRow({ day }: { day: TreatmentDay }): ReactNode {
  const { t } = useTranslation('doses');
  const { treatment, date, items } = day;
  const newItem = createUnscheduledItem(date);
  const saveMutation = useSaveDose();

  const logDose = (): void =>
    saveMutation.mutate({
      treatment,
      item: newItem,
      answer: { status: 'taken' },
    });

  return (
    <Column gap="sm">
      <DoseActionRow
        kind={treatment.kind}
        title={treatment.name}
        subtitle={t('asNeeded', { count: items.length })}
        onPress={() => router.push(`/treatments/${treatment.id}`)}
        button={
          <Button
            compact
            variant="secondary"
            label={t('log')}
            accessibilityLabel={t('logFor', { name: treatment.name })}
            disabled={saveMutation.isPending}
            onPress={logDose}
          />
        }
      />
      <InjectionSitePrompt day={day} item={items.at(-1) ?? newItem} />
    </Column>
  );
}
