import { DISPLAY_NAME_MAX_LENGTH, type ProfileValues } from '@psolace/core/profile';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Column } from '@/components/ui/Column';
import { FormTextField } from '@/components/ui/FormTextField';
import { useTranslation } from '@/hooks/use-translation';

import { DiagnosisField } from './DiagnosisField';

/** The display name and the diagnosis. */
export function ProfileFields({ control }: { control: Control<ProfileValues> }): ReactNode {
  const { t } = useTranslation('onboarding');
  const { field, fieldState } = useController({ control, name: 'diagnosis' });
  return (
    <Column gap="xl">
      <FormTextField
        control={control}
        name="displayName"
        label={t('displayName')}
        hint={t('displayNameHint')}
        lengthLimit={DISPLAY_NAME_MAX_LENGTH}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <DiagnosisField
        label={t('diagnosis')}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </Column>
  );
}
