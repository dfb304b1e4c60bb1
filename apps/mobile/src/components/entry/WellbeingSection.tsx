import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';

import { MeasureField } from './MeasureField';
import { MeasureSlider } from './MeasureSlider';

const TYPICAL_SLEEP_HOURS = 7;

export function WellbeingSection(): ReactNode {
  const { t } = useTranslation('entry');
  return (
    <Section title={t('sections.wellbeing')}>
      <Card>
        <MeasureSlider name="mood" hint={t('hints.mood')} />
        <MeasureSlider name="stress" hint={t('hints.stress')} />
        <Divider />
        <MeasureField
          name="sleepHours"
          hint={t('hints.sleepHours')}
          initialValue={TYPICAL_SLEEP_HOURS}
        />
        <MeasureSlider name="sleepQuality" hint={t('hints.sleepQuality')} />
      </Card>
    </Section>
  );
}
