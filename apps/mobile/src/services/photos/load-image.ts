import { type CaptureTime, getCaptureTime } from '@psolace/core/photos';

import type { FileSystem } from '@/adapters/file-system';
import type { ImageFile } from '@/adapters/image-manipulator';
import type { SourceImage } from '@/adapters/image-picker';

import type { PhotoStorage } from './photo-storage';

/** A source image that can be decoded, with its size after the EXIF orientation. */
export interface LoadedImage extends ImageFile {
  captureTime: CaptureTime;
}

export class UnreadableImageError extends Error {}

/** Deletes the file and throws `UnreadableImageError` when it cannot be decoded. */
export async function loadImage(
  { fileSystem, imageManipulator }: PhotoStorage,
  { uri, exifDateTime }: SourceImage,
): Promise<LoadedImage> {
  const captureTime = getCaptureTime(exifDateTime, new Date());
  try {
    return { ...(await imageManipulator.readImageSize(uri)), uri, captureTime };
  } catch (cause) {
    await fileSystem.deleteFile(uri);
    throw new UnreadableImageError('The file at uri could not be decoded as an image', { cause });
  }
}

/** Deletes the cache file of `sourcePromise`. A rejected or cancelled request has none. */
export async function deleteSourceImage(
  fileSystem: FileSystem,
  sourcePromise: Promise<SourceImage | null>,
): Promise<void> {
  const sourceImage = await sourcePromise.catch(() => null);
  if (sourceImage) await fileSystem.deleteFile(sourceImage.uri);
}
