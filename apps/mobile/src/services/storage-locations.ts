import type { FileSystem } from '@/adapters/file-system';

const TEMPORARY_DIRECTORY_NAME = 'Temporary';

/** Where the Expo packages leave copies of photos and PDF files, relative to the cache directory. */
const PACKAGE_CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator', 'Print'];

/** Returns the URI for a file that lasts until `deleteTemporaryFiles` runs at the next launch. */
export function getTemporaryFileUri(fileSystem: FileSystem, fileName: string): string {
  return fileSystem.getCacheUri(TEMPORARY_DIRECTORY_NAME, fileName);
}

export async function deleteTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  await Promise.all(
    [TEMPORARY_DIRECTORY_NAME, ...PACKAGE_CACHE_DIRECTORY_NAMES].map((directoryName) =>
      fileSystem.deleteDirectory(fileSystem.getCacheUri(directoryName)),
    ),
  );
}

/** Runs at launch and never rejects: a step that fails is repeated at the next launch. */
export async function prepareStorage(fileSystem: FileSystem): Promise<void> {
  await Promise.allSettled([
    deleteTemporaryFiles(fileSystem),
    // The document directory holds every account's database and photos.
    fileSystem.excludeFromBackup(fileSystem.getDocumentUri()),
  ]);
}
