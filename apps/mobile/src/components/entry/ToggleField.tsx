import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useTranslation } from '@/hooks/use-translation';

interface ToggleFieldProps {
  name: 'nailChanges' | 'jointSwelling';
  /** Shown while the toggle is on. */
  children?: ReactNode;
}

export function ToggleField({ name, children }: ToggleFieldProps): ReactNode {
  const { t } = useTranslation('entry');
  const { control } = useEntryFormContext();
  const { field } = useController({ control, name });
  return (
    <>
      <SwitchRow
        title={t(`fields.${name}`)}
        subtitle={t(`hints.${name}`)}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && children}
    </>
  );
}
