import type { Photo } from '@psolace/core/photos';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { Timeline } from '@/hooks/photos/use-body-points';
import { usePhotoCover } from '@/hooks/photos/use-photo-cover';
import { useTranslation } from '@/hooks/use-translation';
import { formatPhotoTime } from '@/i18n/describe-photo';
import { formatDate } from '@/i18n/format';

import { DarkScreen } from '../DarkScreen';
import { DeletePhotoSheet } from './DeletePhotoSheet';
import { EditPhotoSheet } from './EditPhotoSheet';
import { ZoomablePhoto } from './ZoomablePhoto';

interface ViewerScreenProps extends Timeline {
  photo: Photo;
  isRevealed: boolean;
}

export function ViewerScreen({
  bodyPoint,
  photos,
  photo,
  isRevealed,
}: ViewerScreenProps): ReactNode {
  const { t } = useTranslation('photos');
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete'>();
  const { isCovered, revealPhotos } = usePhotoCover(bodyPoint, isRevealed);
  const index = photos.findIndex(({ id }) => id === photo.id);
  const positionText = t('viewer.position', {
    position: photos.length - index,
    total: photos.length,
  });
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <DarkScreen
        navigation="close"
        eyebrow={[formatPhotoTime(photo), positionText].filter(Boolean).join(' · ')}
        title={formatDate(photo.date, 'dayMonthYear')}
        headerAction={
          <Row>
            <IconButton
              icon="create-outline"
              label={t('viewer.edit')}
              onPress={() => setOpenSheet('edit')}
            />
            <IconButton
              icon="trash-outline"
              label={t('viewer.delete')}
              onPress={() => setOpenSheet('delete')}
            />
          </Row>
        }
      >
        {isCovered ? (
          <EmptyState
            icon="eye-off-outline"
            title={t('viewer.coveredTitle')}
            action={{ label: t('viewer.reveal'), onPress: revealPhotos }}
          />
        ) : (
          <ZoomablePhoto
            key={photo.id}
            photo={photo}
            earlierPhoto={photos[index + 1]}
            laterPhoto={photos[index - 1]}
            onSelect={({ id }) => router.setParams({ photoId: id })}
          />
        )}
      </DarkScreen>
      <EditPhotoSheet
        key={`${photo.id} ${photo.updatedAt}`}
        visible={openSheet === 'edit'}
        photo={photo}
        onClose={closeSheet}
      />
      {openSheet === 'delete' && (
        <DeletePhotoSheet photo={photo} isLastPhoto={photos.length === 1} onClose={closeSheet} />
      )}
    </>
  );
}
