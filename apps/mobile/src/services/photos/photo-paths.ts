// Every path is relative to the document directory, whose absolute path changes on an iOS update.

/** Holds one directory per account. */
export const PHOTOS_DIRECTORY = 'photos';

/** Returns the directory that holds every photo file of the account. */
export function getPhotoRootDirectory(userId: string): string {
  return `${PHOTOS_DIRECTORY}/${userId}`;
}

export function getFullSizeDirectory(userId: string): string {
  return `${getPhotoRootDirectory(userId)}/full`;
}

export function getThumbnailDirectory(userId: string): string {
  return `${getPhotoRootDirectory(userId)}/thumbnails`;
}

export function getPhotoPath(userId: string, fileUri: string): string {
  return `${getFullSizeDirectory(userId)}/${fileUri}`;
}

export function getThumbnailPath(userId: string, fileUri: string): string {
  return `${getThumbnailDirectory(userId)}/${fileUri}`;
}
