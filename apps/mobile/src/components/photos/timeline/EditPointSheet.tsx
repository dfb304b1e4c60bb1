import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useBodyPointForm } from '@/hooks/photos/use-body-point-form';
import {
  type Timeline,
  useDeleteBodyPoint,
  useUpdateBodyPoint,
} from '@/hooks/photos/use-body-points';

import { BodyPointLabelField, BodyPointPrivacyField } from '../BodyPointFields';

export function EditPointSheet({
  bodyPoint,
  photos,
  onClose,
}: Timeline & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, handleSubmit } = useBodyPointForm(bodyPoint);
  const update = useUpdateBodyPoint(bodyPoint.id, onClose);
  const deletion = useDeleteBodyPoint(bodyPoint.id);

  return (
    <Sheet
      visible
      title={t('spot.edit')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          loading={update.isPending}
          onPress={handleSubmit((details) => update.mutate(details))}
        />
      }
    >
      <BodyPointLabelField control={control} />
      <BodyPointPrivacyField control={control} />
      {update.isError && <Notice tone="error" message={t('common:saveError')} />}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('spot.delete')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirmingDeletion}
        title={t('spot.deleteTitle')}
        message={t('spot.deleteMessage', { count: photos.length })}
        confirmLabel={t('common:delete')}
        loading={deletion.isPending}
        error={deletion.isError ? t('common:changeError') : undefined}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Sheet>
  );
}
