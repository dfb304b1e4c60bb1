import { BODY_POINT_LABEL_MAX_LENGTH, type BodyPointDetails } from '@psolace/core/photos';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTranslation } from '@/hooks/use-translation';

interface FieldProps {
  control: Control<BodyPointDetails>;
}

export function BodyPointLabelField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation('photos');
  return (
    <FormTextField
      control={control}
      name="label"
      label={t('spot.label')}
      lengthLimit={BODY_POINT_LABEL_MAX_LENGTH}
      returnKeyType="done"
    />
  );
}

export function BodyPointPrivacyField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation('photos');
  const { field } = useController({ control, name: 'isPrivate' });
  return (
    <SwitchRow
      title={t('spot.isPrivate')}
      subtitle={t('spot.isPrivateHint')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
