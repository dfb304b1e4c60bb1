import type { FileSystem } from '@/adapters/file-system';

// URIs are resolved on every call and never stored: the iOS container path changes on app update.

/** Each photo has one file, named by its `fileUri`, in each of these directories. */
export const PHOTO_VARIANTS = ['full', 'thumbnails'] as const;
type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** Returns the directory that holds every photo file of the account. */
export function getPhotoDirectoryUri(fileSystem: FileSystem, userId: string): string {
  return fileSystem.getDocumentUri('Photos', userId);
}

export function getVariantDirectoryUri(
  fileSystem: FileSystem,
  userId: string,
  variant: PhotoVariant,
): string {
  return `${getPhotoDirectoryUri(fileSystem, userId)}/${variant}`;
}

export function getPhotoUri(fileSystem: FileSystem, userId: string, fileUri: string): string {
  return `${getVariantDirectoryUri(fileSystem, userId, 'full')}/${fileUri}`;
}

export function getThumbnailUri(fileSystem: FileSystem, userId: string, fileUri: string): string {
  return `${getVariantDirectoryUri(fileSystem, userId, 'thumbnails')}/${fileUri}`;
}
