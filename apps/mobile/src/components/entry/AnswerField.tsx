import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { YesNoField } from '@/components/ui/YesNoField';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useTranslation } from '@/hooks/use-translation';

interface AnswerFieldProps {
  name: 'smoked' | 'dactylitis' | 'heelPain' | 'lowBackPain';
  hint?: string;
}

export function AnswerField({ name, hint }: AnswerFieldProps): ReactNode {
  const { t } = useTranslation('entry');
  const { control } = useEntryFormContext();
  const { field } = useController({ control, name });
  return (
    <YesNoField
      label={t(`fields.${name}`)}
      hint={hint}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
