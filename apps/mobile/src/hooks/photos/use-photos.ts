import type { Photo, PhotoDetails } from '@psolace/core/photos';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { listBodyPointPhotos, updatePhoto } from '@/db/repositories/photos';
import { useAdapters } from '@/hooks/use-adapters';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';
import { deletePhoto } from '@/services/photos/delete-photos';
import { type NewPhoto, savePhoto } from '@/services/photos/save-photo';
import { showSnackbar } from '@/store/snackbar';

import { usePhotoStorage } from './use-photo-storage';

export const RECENT_PHOTO_COUNT = 3;

/** The newest photos of a point, newest first. */
export function useRecentPhotos(bodyPointId: string): UseQueryResult<Photo[]> {
  return useDiaryQuery(['recentPhotos', bodyPointId], (database) =>
    listBodyPointPhotos(database, bodyPointId, RECENT_PHOTO_COUNT),
  );
}

export function useSavePhoto(): UseMutationResult<Photo, Error, NewPhoto> {
  const { t } = useTranslation('photos');
  const { haptics } = useAdapters();
  const storage = usePhotoStorage();
  return useDiaryMutation((_database, newPhoto: NewPhoto) => savePhoto(storage, newPhoto), {
    hasInlineError: true,
    onSuccess: () => {
      haptics.playSuccess();
      navigateBack();
      showSnackbar({ message: t('details.saved') });
    },
  });
}

export function useUpdatePhoto(
  photoId: string,
  onSuccess: () => void,
): UseMutationResult<void, Error, PhotoDetails> {
  return useDiaryMutation(
    (database, details: PhotoDetails) => updatePhoto(database, photoId, details),
    { onSuccess, hasInlineError: true },
  );
}

export function useDeletePhoto(photo: Photo): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('photos');
  const storage = usePhotoStorage();
  return useDiaryMutation(() => deletePhoto(storage, photo), {
    hasInlineError: true,
    onSuccess: () => {
      navigateBack();
      showSnackbar({ message: t('viewer.deleted') });
    },
  });
}
