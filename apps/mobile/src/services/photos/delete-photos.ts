import type { Photo } from '@psolace/core/photos';

import { deleteBodyPointRow } from '@/db/repositories/body-points';
import { deletePhotoRow, listBodyPointPhotos, listPhotoFileUris } from '@/db/repositories/photos';

import { photoFileMutex } from './photo-file-mutex';
import {
  getPhotoUri,
  getThumbnailUri,
  getVariantDirectoryUri,
  PHOTO_VARIANTS,
} from './photo-paths';
import type { PhotoStorage } from './photo-storage';

/** Never rejects: a file that remains has no row, so `deleteOrphanFiles` removes it later. */
export async function deletePhotoFiles(
  { fileSystem, userId }: PhotoStorage,
  fileUris: string[],
): Promise<void> {
  await Promise.allSettled(
    fileUris.flatMap((fileUri) => [
      fileSystem.deleteFile(getPhotoUri(fileSystem, userId, fileUri)),
      fileSystem.deleteFile(getThumbnailUri(fileSystem, userId, fileUri)),
    ]),
  );
}

/** Deletes the row before the files, so that an interruption leaves no row without its file. */
export async function deletePhoto(storage: PhotoStorage, photo: Photo): Promise<void> {
  await deletePhotoRow(storage.database, photo.id);
  await deletePhotoFiles(storage, [photo.fileUri]);
}

/** Deletes the point with all of its photos. */
export async function deleteBodyPoint(storage: PhotoStorage, bodyPointId: string): Promise<void> {
  const photos = await listBodyPointPhotos(storage.database, bodyPointId);
  const fileUris = photos.map((photo) => photo.fileUri);
  await deleteBodyPointRow(storage.database, bodyPointId);
  await deletePhotoFiles(storage, fileUris);
}

/** Deletes the files that an interrupted save, restore or deletion left without a row. */
export async function deleteOrphanFiles({
  database,
  fileSystem,
  userId,
}: Omit<PhotoStorage, 'imageManipulator'>): Promise<void> {
  await photoFileMutex.runExclusive(async () => {
    const referencedNames = new Set(await listPhotoFileUris(database));
    for (const variant of PHOTO_VARIANTS) {
      const directoryUri = getVariantDirectoryUri(fileSystem, userId, variant);
      for (const name of await fileSystem.listFileNames(directoryUri)) {
        if (!referencedNames.has(name)) await fileSystem.deleteFile(`${directoryUri}/${name}`);
      }
    }
  });
}
