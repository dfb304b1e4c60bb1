import type { Photo } from '@psolace/core/photos';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { usePhotoForm } from '@/hooks/photos/use-photo-form';
import { useUpdatePhoto } from '@/hooks/photos/use-photos';
import { useTranslation } from '@/hooks/use-translation';

import { PhotoFields } from '../PhotoFields';

interface EditPhotoSheetProps {
  /** While false the form stays mounted, so a stray tap outside the sheet loses no input. */
  visible: boolean;
  photo: Photo;
  onClose: () => void;
}

export function EditPhotoSheet({ visible, photo, onClose }: EditPhotoSheetProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { control, submitForm } = usePhotoForm(photo);
  const update = useUpdatePhoto(photo.id, onClose);
  return (
    <Sheet
      visible={visible}
      title={t('details.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          loading={update.isPending}
          onPress={() => submitForm(update.mutate)}
        />
      }
    >
      <PhotoFields control={control} />
      {update.isError && <Notice tone="error" message={t('common:saveError')} />}
    </Sheet>
  );
}
