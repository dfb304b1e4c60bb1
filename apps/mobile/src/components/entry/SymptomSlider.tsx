import { type Symptom, SYMPTOM_RANGE, type SymptomRatings } from '@psolace/core/entries';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Slider } from '@/components/ui/Slider';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useTranslation } from '@/hooks/use-translation';

interface SymptomSliderProps {
  name: Symptom;
  previousRatings: SymptomRatings | null;
}

export function SymptomSlider({ name, previousRatings }: SymptomSliderProps): ReactNode {
  const { t } = useTranslation('entry');
  const { control } = useEntryFormContext();
  const { field, fieldState } = useController({ control, name });
  return (
    <Slider
      tone="severity"
      label={t(`fields.${name}`)}
      hint={name === 'redness' ? t('hints.redness') : undefined}
      error={fieldState.error && t('unrated')}
      range={SYMPTOM_RANGE}
      value={field.value}
      markerValue={previousRatings?.[name]}
      onChange={field.onChange}
    />
  );
}
