import type { Photo } from '@psolace/core/photos';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteBodyPoint } from '@/hooks/photos/use-body-points';
import { useDeletePhoto } from '@/hooks/photos/use-photos';
import { useTranslation } from '@/hooks/use-translation';

interface DeletePhotoSheetProps {
  photo: Photo;
  /** The last photo of its point, which the sheet then offers to delete too. */
  isLastPhoto: boolean;
  onClose: () => void;
}

export function DeletePhotoSheet({
  photo,
  isLastPhoto,
  onClose,
}: DeletePhotoSheetProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const photoDeletion = useDeletePhoto(photo);
  const pointDeletion = useDeleteBodyPoint(photo.bodyPointId);

  return (
    <Sheet
      visible
      title={t('viewer.deleteTitle')}
      onClose={onClose}
      footer={
        <>
          {isLastPhoto && (
            <Button
              variant="dangerFilled"
              label={t('viewer.deleteWithSpot')}
              loading={pointDeletion.isPending}
              disabled={photoDeletion.isPending}
              onPress={pointDeletion.mutate}
            />
          )}
          <Button
            variant={isLastPhoto ? 'danger' : 'dangerFilled'}
            label={isLastPhoto ? t('viewer.deleteKeepingSpot') : t('common:delete')}
            loading={photoDeletion.isPending}
            disabled={pointDeletion.isPending}
            onPress={photoDeletion.mutate}
          />
          <Button variant="secondary" label={t('common:cancel')} onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">
        {t(isLastPhoto ? 'viewer.deleteLastMessage' : 'viewer.deleteMessage')}
      </AppText>
      {(photoDeletion.isError || pointDeletion.isError) && (
        <Notice tone="error" message={t('common:changeError')} />
      )}
    </Sheet>
  );
}
