import { MEASURE_RANGES } from '@psolace/core/entries';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { NumberField } from '@/components/ui/NumberField';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useTranslation } from '@/hooks/use-translation';

interface MeasureFieldProps {
  name: 'sleepHours' | 'alcoholUnits' | 'exerciseMinutes' | 'morningStiffnessMinutes';
  hint: string;
  buttonStep?: number;
  initialValue?: number;
}

export function MeasureField({ name, ...fieldProps }: MeasureFieldProps): ReactNode {
  const { t } = useTranslation('entry');
  const { control } = useEntryFormContext();
  const { field, fieldState } = useController({ control, name });
  return (
    <NumberField
      {...fieldProps}
      label={t(`fields.${name}`)}
      error={fieldState.error?.message}
      range={MEASURE_RANGES[name]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
