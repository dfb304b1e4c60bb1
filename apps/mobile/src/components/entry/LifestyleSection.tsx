import { FREE_TEXT_MAX_LENGTH } from '@psolace/core/text';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useTranslation } from '@/hooks/use-translation';

import { AnswerField } from './AnswerField';
import { MeasureField } from './MeasureField';

export function LifestyleSection(): ReactNode {
  const { t } = useTranslation('entry');
  const { control } = useEntryFormContext();
  return (
    <Section title={t('sections.lifestyle')}>
      <Card gap="lg">
        <MeasureField name="alcoholUnits" hint={t('hints.alcoholUnits')} />
        <MeasureField name="exerciseMinutes" hint={t('hints.exerciseMinutes')} buttonStep={10} />
        <AnswerField name="smoked" />
        <FormTextField
          control={control}
          name="dietNote"
          label={t('fields.dietNote')}
          placeholder={t('placeholders.dietNote')}
          lengthLimit={FREE_TEXT_MAX_LENGTH}
          multiline
        />
      </Card>
    </Section>
  );
}
