import type { SymptomRatings } from '@psolace/core/entries';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useTranslation } from '@/hooks/use-translation';

import { SwollenJointsField } from './SwollenJointsField';
import { SymptomSlider } from './SymptomSlider';
import { ToggleField } from './ToggleField';

export function JointsSection({
  previousRatings,
}: {
  previousRatings: SymptomRatings | null;
}): ReactNode {
  const { t } = useTranslation('entry');
  const { setValue } = useEntryFormContext();

  const clearSymptoms = (): void => {
    setValue('jointPain', 0, { shouldValidate: true });
    setValue('jointSwelling', false);
    setValue('nailChanges', false);
  };

  return (
    <Section
      title={t('sections.joints')}
      action={
        <Button
          compact
          variant="tonal"
          label={t('allClear')}
          accessibilityLabel={t('allClearJoints')}
          onPress={clearSymptoms}
        />
      }
    >
      <Card>
        <SymptomSlider name="jointPain" previousRatings={previousRatings} />
        <Divider />
        <ToggleField name="jointSwelling">
          <SwollenJointsField />
        </ToggleField>
        <Divider />
        <ToggleField name="nailChanges" />
      </Card>
    </Section>
  );
}
