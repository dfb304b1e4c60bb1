import {
  type BodyPoint,
  getDownscaleTarget,
  getPhotoFileName,
  type ImageEdit,
  type Photo,
  PHOTO_MAX_SIDE_LENGTH,
  type PhotoDetails,
  rotateSize,
  type Size,
  toPixelRectangle,
} from '@psolace/core/photos';

import type { ImageFile, ImageTransform } from '@/adapters/image-manipulator';
import { createRecordFields } from '@/db/record-fields';
import { insertPhoto } from '@/db/repositories/photos';

import { deletePhotoFiles } from './delete-photos';
import { photoFileMutex } from './photo-file-mutex';
import { getPhotoUri, getThumbnailUri } from './photo-paths';
import type { PhotoStorage } from './photo-storage';

const THUMBNAIL_MAX_SIDE_LENGTH = 480;

export interface NewPhoto {
  image: ImageFile;
  edit: ImageEdit;
  details: PhotoDetails;
  /** Stored with the photo unless it exists already. */
  bodyPoint: BodyPoint;
}

async function storeJpeg(
  { fileSystem, imageManipulator }: PhotoStorage,
  sourceUri: string,
  destinationUri: string,
  transform: ImageTransform,
): Promise<Size> {
  const { uri, width, height } = await imageManipulator.writeJpeg(sourceUri, transform);
  try {
    await fileSystem.moveFile(uri, destinationUri);
  } finally {
    await fileSystem.deleteFile(uri);
  }
  return { width, height };
}

/**
 * Writes the files before the row, so that an interrupted save can leave only orphan files. It
 * keeps the source `image`, with which a failed save can be retried.
 */
export async function savePhoto(
  storage: PhotoStorage,
  { image, edit, details, bodyPoint }: NewPhoto,
): Promise<Photo> {
  const { database, fileSystem, userId } = storage;
  const record = createRecordFields();
  const fileUri = getPhotoFileName(record.id);
  const photoUri = getPhotoUri(fileSystem, userId, fileUri);
  const crop = toPixelRectangle(edit.cropRegion, rotateSize(image, edit.rotationDegrees));

  return photoFileMutex.runExclusive(async () => {
    try {
      const { width, height } = await storeJpeg(storage, image.uri, photoUri, {
        rotationDegrees: edit.rotationDegrees,
        crop,
        resize: getDownscaleTarget(crop, PHOTO_MAX_SIDE_LENGTH),
      });
      await storeJpeg(storage, photoUri, getThumbnailUri(fileSystem, userId, fileUri), {
        resize: getDownscaleTarget({ width, height }, THUMBNAIL_MAX_SIDE_LENGTH),
      });
      const photo = { ...record, ...details, bodyPointId: bodyPoint.id, fileUri, width, height };
      await insertPhoto(database, { photo, bodyPoint });
      return photo;
    } catch (error) {
      await deletePhotoFiles(storage, [fileUri]);
      throw error;
    }
  });
}
