import type { Photo } from '@psolace/core/photos';
import { router } from 'expo-router';

import { type PhotoRequest, usePhotoRequestStore } from '@/store/photo-request';

export function openAddPhoto(request: PhotoRequest): void {
  usePhotoRequestStore.setState({ request });
  router.navigate('/add-photo');
}

export function openTimeline(bodyPointId: string): void {
  router.navigate(`/body-points/${bodyPointId}`);
}

export function openComparison(bodyPointId: string): void {
  router.navigate(`/body-points/${bodyPointId}/compare`);
}

/** Opens a photo that is visible already, so the viewer does not cover it again. */
export function openViewer({ id, bodyPointId }: Photo): void {
  router.navigate(`/body-points/${bodyPointId}/viewer?photoId=${id}&isRevealed=true`);
}
