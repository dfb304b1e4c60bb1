import { getDownscaleTarget, type Photo } from '@psolace/core/photos';

import { getPhotoUri } from './photo-paths';
import type { PhotoStorage } from './photo-storage';

/** Returns `photo` as a JPEG data URI of at most `maxSideLength` pixels on its longer side. */
export async function createPhotoDataUri(
  { fileSystem, imageManipulator, userId }: Omit<PhotoStorage, 'database'>,
  photo: Photo,
  maxSideLength: number,
): Promise<string> {
  const { uri } = await imageManipulator.writeJpeg(getPhotoUri(fileSystem, userId, photo.fileUri), {
    resize: getDownscaleTarget(photo, maxSideLength),
  });
  try {
    return `data:image/jpeg;base64,${await fileSystem.readBase64(uri)}`;
  } finally {
    await fileSystem.deleteFile(uri);
  }
}
