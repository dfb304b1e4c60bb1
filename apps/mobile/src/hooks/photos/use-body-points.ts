import type { BodyPoint, BodyPointDetails } from '@psolace/core/photos';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import {
  type BodyPointSummary,
  findBodyPoint,
  listBodyPoints,
  updateBodyPoint,
} from '@/db/repositories/body-points';
import { listBodyPointPhotos, type ScoredPhoto } from '@/db/repositories/photos';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useTranslation } from '@/hooks/use-translation';
import { deleteBodyPoint } from '@/services/photos/delete-photos';
import { showSnackbar } from '@/store/snackbar';

import { usePhotoStorage } from './use-photo-storage';

export interface Timeline {
  bodyPoint: BodyPoint;
  /** Newest first. */
  photos: ScoredPhoto[];
}

export function useBodyPoints(): UseQueryResult<BodyPointSummary[]> {
  return useDiaryQuery(['bodyPoints'], listBodyPoints);
}

/** The data is null for an unknown `bodyPointId`. */
export function useTimeline(bodyPointId: string): UseQueryResult<Timeline | null> {
  return useDiaryQuery(['photoTimeline', bodyPointId], async (database) => {
    const bodyPoint = await findBodyPoint(database, bodyPointId);
    return bodyPoint && { bodyPoint, photos: await listBodyPointPhotos(database, bodyPointId) };
  });
}

export function useUpdateBodyPoint(
  bodyPointId: string,
  onSuccess: () => void,
): UseMutationResult<void, Error, BodyPointDetails> {
  return useDiaryMutation(
    (database, details: BodyPointDetails) => updateBodyPoint(database, bodyPointId, details),
    { onSuccess, hasInlineError: true },
  );
}

/** On success, closes every screen of the point. */
export function useDeleteBodyPoint(bodyPointId: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('photos');
  const storage = usePhotoStorage();
  return useDiaryMutation(() => deleteBodyPoint(storage, bodyPointId), {
    hasInlineError: true,
    onSuccess: () => {
      router.dismissTo('/photos');
      showSnackbar({ message: t('spot.deleted') });
    },
  });
}
