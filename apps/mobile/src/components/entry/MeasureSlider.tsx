import { MEASURE_RANGES } from '@psolace/core/entries';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Slider } from '@/components/ui/Slider';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useTranslation } from '@/hooks/use-translation';

interface MeasureSliderProps {
  name: 'mood' | 'stress' | 'sleepQuality' | 'fatigue';
  hint: string;
}

export function MeasureSlider({ name, hint }: MeasureSliderProps): ReactNode {
  const { t } = useTranslation('entry');
  const { control } = useEntryFormContext();
  const { field } = useController({ control, name });
  return (
    <Slider
      label={t(`fields.${name}`)}
      hint={hint}
      range={MEASURE_RANGES[name]}
      value={field.value}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}
