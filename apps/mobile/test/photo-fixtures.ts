import type { BodyPoint, Photo } from '@psolace/core/photos';

import { expoFileSystem } from '@/adapters/file-system';
import { expoImageManipulator } from '@/adapters/image-manipulator';
import type { Database } from '@/db/database';
import { insertPhoto } from '@/db/repositories/photos';
import { getPhotoUri, getThumbnailUri } from '@/services/photos/photo-paths';
import type { PhotoStorage } from '@/services/photos/photo-storage';

import { listContainerFiles } from './device-storage';
import { encodeFakeImage } from './fake-images';
import { openTestDatabase, TEST_USER } from './test-diary';

export async function openPhotoStorage(): Promise<PhotoStorage> {
  return {
    database: await openTestDatabase(),
    fileSystem: expoFileSystem,
    imageManipulator: expoImageManipulator,
    userId: TEST_USER.id,
  };
}

/** Stores `bodyPoint`, and the row and both files of each photo. */
export async function storePhotos(
  database: Database,
  bodyPoint: BodyPoint,
  photos: Photo[],
): Promise<void> {
  for (const photo of photos) {
    const bytes = encodeFakeImage({ width: photo.width, height: photo.height });
    for (const getUri of [getPhotoUri, getThumbnailUri]) {
      await expoFileSystem.writeBytes(getUri(expoFileSystem, TEST_USER.id, photo.fileUri), bytes);
    }
    await insertPhoto(database, { photo, bodyPoint });
  }
}

/** Returns the path of every JPEG file in the container, cache files included. */
export function listImageFiles(): string[] {
  return listContainerFiles().filter((path) => path.endsWith('.jpg'));
}

/** Returns the paths that `listImageFiles` reports for `photo`. */
export function listExpectedFiles({ fileUri }: Photo): string[] {
  const directory = `Documents/Photos/${TEST_USER.id}`;
  return [`${directory}/full/${fileUri}`, `${directory}/thumbnails/${fileUri}`];
}
