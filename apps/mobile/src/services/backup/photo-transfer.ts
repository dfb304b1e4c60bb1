import type { Photo } from '@psolace/core/photos';

import { PHOTO_VARIANTS } from '@/services/photos/photo-paths';
import type { PhotoStorage } from '@/services/photos/photo-storage';

export type DiaryStorage = Omit<PhotoStorage, 'imageManipulator'>;

export interface TransferProgress {
  completedCount: number;
  totalCount: number;
}

export interface TransferControls {
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
}

/** Returns paths relative to the photo directory, which has one layout on disk and in a backup. */
export function listPhotoPaths(photo: Photo): string[] {
  return PHOTO_VARIANTS.map((variant) => `${variant}/${photo.fileUri}`);
}

/** Runs `transferPhoto` for one photo at a time. Rejects once `signal` is aborted. */
export async function transferPhotos(
  photos: Photo[],
  { signal, onProgress }: TransferControls,
  transferPhoto: (photo: Photo) => Promise<void>,
): Promise<void> {
  for (const [index, photo] of photos.entries()) {
    await transferPhoto(photo);
    onProgress({ completedCount: index + 1, totalCount: photos.length });
    await checkCancellation(signal);
  }
  await checkCancellation(signal);
}

async function checkCancellation(signal: AbortSignal): Promise<void> {
  // File handles are synchronous. Without a macrotask, no frame renders and no tap arrives.
  await new Promise((resolve) => setTimeout(resolve));
  if (signal.aborted) throw new Error('signal was aborted');
}
