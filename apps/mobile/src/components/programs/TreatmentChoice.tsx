import { getScheduleRevision, type Treatment } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { describeSchedule } from '@/i18n/describe-schedule';

interface TreatmentChoiceProps {
  treatments: readonly Treatment[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  onAdd: () => void;
}

export function TreatmentChoice({
  treatments,
  selectedId,
  onSelect,
  onAdd,
}: TreatmentChoiceProps): ReactNode {
  const { t } = useTranslation('programs');
  const today = useToday();

  return (
    <Section title={t('start.treatment.title')}>
      {treatments.length === 0 ? (
        <Card>
          <ListRow title={t('start.treatment.emptyTitle')} subtitle={t('start.treatment.empty')} />
        </Card>
      ) : (
        <>
          <ChoiceList
            label={t('start.treatment.title')}
            options={treatments.map((treatment) => ({
              value: treatment.id,
              label: treatment.name,
              description: describeSchedule(getScheduleRevision(treatment, today).schedule),
            }))}
            value={selectedId}
            onChange={onSelect}
          />
          <Button
            variant="secondary"
            icon="add"
            label={t('start.treatment.addAnother')}
            onPress={onAdd}
          />
        </>
      )}
    </Section>
  );
}
