import type { BodyPoint } from '@psolace/core/photos';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useBodyPointForm } from '@/hooks/photos/use-body-point-form';
import { useUpdateBodyPoint } from '@/hooks/photos/use-body-points';
import { useTranslation } from '@/hooks/use-translation';

import { BodyPointLabelField, BodyPointPrivacyField } from '../BodyPointFields';

interface EditPointSheetProps {
  /** While false the form stays mounted, so a stray tap outside the sheet loses no input. */
  visible: boolean;
  bodyPoint: BodyPoint;
  onClose: () => void;
}

export function EditPointSheet({ visible, bodyPoint, onClose }: EditPointSheetProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { control, handleSubmit } = useBodyPointForm(bodyPoint);
  const update = useUpdateBodyPoint(bodyPoint.id, onClose);
  return (
    <Sheet
      visible={visible}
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
    </Sheet>
  );
}
