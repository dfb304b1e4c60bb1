import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import {
  BIO_MAX_LENGTH,
  DISPLAY_NAME_MAX_LENGTH,
  type ProfileFormValues,
  type PublicProfileFields,
} from '@/api/input-schemas';
import { DiagnosisField } from '@/components/profile/DiagnosisField';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTranslation } from '@/hooks/use-translation';

interface OwnProfileFieldsProps {
  control: Control<ProfileFormValues, unknown, PublicProfileFields>;
}

export function OwnProfileFields({ control }: OwnProfileFieldsProps): ReactNode {
  const { t } = useTranslation('community');
  const { field: diagnosis } = useController({ control, name: 'diagnosis' });
  const { field: isEmailShown } = useController({ control, name: 'isEmailShown' });
  return (
    <>
      <Card gap="lg">
        <FormTextField
          control={control}
          name="displayName"
          label={t('ownProfile.displayName')}
          hint={t('ownProfile.displayNameHint')}
          lengthLimit={DISPLAY_NAME_MAX_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <DiagnosisField
          label={t('ownProfile.diagnosis')}
          value={diagnosis.value}
          onChange={diagnosis.onChange}
        />
        <FormTextField
          control={control}
          name="bio"
          label={t('ownProfile.bio')}
          hint={t('ownProfile.bioHint')}
          lengthLimit={BIO_MAX_LENGTH}
          multiline
        />
      </Card>
      <Card>
        <SwitchRow
          title={t('ownProfile.showEmail')}
          subtitle={t('ownProfile.showEmailHint')}
          value={isEmailShown.value}
          onChange={isEmailShown.onChange}
        />
        {isEmailShown.value && (
          <FormTextField
            control={control}
            name="email"
            label={t('ownProfile.email')}
            hint={t('ownProfile.emailHint')}
            inputMode="email"
            autoComplete="off"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </Card>
    </>
  );
}
