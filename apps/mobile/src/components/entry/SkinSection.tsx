import type { LocalDate } from '@psolace/core/dates';
import { SKIN_SYMPTOMS, type SymptomRatings } from '@psolace/core/entries';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';

import { SymptomSlider } from './SymptomSlider';

interface SkinSectionProps {
  date: LocalDate;
  previousRatings: SymptomRatings | null;
}

export function SkinSection({ date, previousRatings }: SkinSectionProps): ReactNode {
  const { t } = useTranslation('entry');
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { setValue } = useEntryFormContext();

  const clearSymptoms = (): void => {
    for (const name of SKIN_SYMPTOMS) setValue(name, 0, { shouldValidate: true });
  };

  const markerLegend = previousRatings && (
    <Row gap="xs" justify="center">
      <Icon name="caret-up" size={12} color="inputBorder" />
      <AppText variant="caption" color="textSecondary">
        {t(date === today ? 'scale.marker' : 'scale.earlierMarker')}
      </AppText>
    </Row>
  );

  return (
    <Section
      title={t('sections.skin')}
      action={
        <Button
          compact
          variant="tonal"
          label={t('allClear')}
          accessibilityLabel={t('allClearSkin')}
          onPress={clearSymptoms}
        />
      }
    >
      <Card gap="xs">
        {SKIN_SYMPTOMS.map((name) => (
          <SymptomSlider key={name} name={name} previousRatings={previousRatings} />
        ))}
        <Row justify="space-between" wrap>
          <AppText variant="caption" color="textSecondary">
            {t('scale.min')}
          </AppText>
          {!isLargeText && markerLegend}
          <AppText variant="caption" color="textSecondary">
            {t('scale.max')}
          </AppText>
        </Row>
        {isLargeText && markerLegend}
      </Card>
    </Section>
  );
}
