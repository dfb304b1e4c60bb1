import type { ByteSource } from '@psolace/core/zip';
import { requireOptionalNativeModule } from 'expo';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { runSystemDialog } from './system-dialog';

interface RandomAccessReader extends ByteSource {
  close: () => Promise<void>;
}

interface SequentialWriter {
  appendBytes: (bytes: Uint8Array) => void;
  close: () => Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  /** Can be called once. */
  saveCopy: (destinationUri: string) => Promise<void>;
}

/**
 * App-private files, addressed by URI. Writing or moving creates the parent directories and
 * replaces an existing file. Never store a URI: the iOS container path changes on app update.
 */
export interface FileSystem {
  getDocumentUri: (...pathSegments: string[]) => string;
  getCacheUri: (...pathSegments: string[]) => string;
  /** Returns the names of the files directly in a directory, and none for a missing directory. */
  listFileNames: (directoryUri: string) => Promise<string[]>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  writeBytes: (uri: string, bytes: Uint8Array) => Promise<void>;
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Has no effect on a missing file. */
  deleteFile: (uri: string) => Promise<void>;
  /** Deletes recursively. Has no effect on a missing directory. */
  deleteDirectory: (uri: string) => Promise<void>;
  openReader: (uri: string) => Promise<RandomAccessReader>;
  openWriter: (uri: string) => Promise<SequentialWriter>;
  /** Shows the system file picker. Returns null on cancel. */
  pickFile: () => Promise<PickedFile | null>;
  /** Keeps a directory out of iCloud backups. On Android, the app config turns backups off. */
  excludeFromBackup: (directoryUri: string) => Promise<void>;
}

/** Implemented in modules/backup-exclusion. Android and Expo Go do not have it. */
interface BackupExclusionModule {
  excludeDirectory: (directoryUri: string) => Promise<void>;
}

function createEmptyFile(uri: string): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

async function moveFile(sourceUri: string, destinationUri: string): Promise<void> {
  const destination = new File(destinationUri);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(destination, { overwrite: true });
}

export const expoFileSystem: FileSystem = {
  getDocumentUri: (...pathSegments) => Paths.join(Paths.document, ...pathSegments),
  getCacheUri: (...pathSegments) => Paths.join(Paths.cache, ...pathSegments),
  readBytes: (uri) => new File(uri).bytes(),
  readBase64: (uri) => new File(uri).base64(),
  moveFile,

  async listFileNames(directoryUri) {
    const directory = new Directory(directoryUri);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((child) => child instanceof File)
      .map((file) => file.name);
  },

  async writeBytes(uri, bytes) {
    createEmptyFile(uri).write(bytes);
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async deleteDirectory(uri) {
    const directory = new Directory(uri);
    if (directory.exists) directory.delete();
  },

  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      byteCount: handle.size ?? 0,
      async readRange(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openWriter(uri) {
    const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
    return { appendBytes: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  async pickFile() {
    // No MIME filter: mail and cloud apps label the same ZIP file with different types.
    const { result } = await runSystemDialog(() => File.pickFileAsync({ mimeTypes: ['*/*'] }));
    if (!result) return null;
    return {
      byteCount: result.size,
      // iOS returns a copy. Android returns the original, which its provider may not let us seek in.
      saveCopy: (destinationUri) =>
        Platform.OS === 'ios'
          ? moveFile(result.uri, destinationUri)
          : result.copy(createEmptyFile(destinationUri), { overwrite: true }),
    };
  },

  async excludeFromBackup(directoryUri) {
    const nativeModule = requireOptionalNativeModule<BackupExclusionModule>('BackupExclusion');
    await nativeModule?.excludeDirectory(directoryUri);
  },
};
