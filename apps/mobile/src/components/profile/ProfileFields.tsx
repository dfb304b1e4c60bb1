import { DIAGNOSES, DISPLAY_NAME_MAX_LENGTH, type ProfileValues } from '@psolace/core/profile';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceList } from '@/components/ui/ChoiceList';
import { Column } from '@/components/ui/Column';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { FormTextField } from '@/components/ui/FormTextField';

/** The display name and the diagnosis. */
export function ProfileFields({ control }: { control: Control<ProfileValues> }): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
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
      <Column gap="sm">
        <FieldLabel label={t('diagnosis')} />
        <ChoiceList
          label={t('diagnosis')}
          options={DIAGNOSES.map((value) => ({ value, label: t(`common:diagnoses.${value}`) }))}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      </Column>
    </Column>
  );
}
