import { strFromU8 } from 'fflate';

import { type ByteSource, listZipEntries, readZipEntry, type ZipEntry } from '../zip';
import { assertWithinLimit, DOCUMENT_PATH, PHOTO_DIRECTORY_PATH } from './archive-layout';
import { type BackupDocument, parseBackupDocument } from './backup-document';
import { BackupError } from './backup-error';

interface BackupReader {
  document: BackupDocument;
  readPhotoFile: (photoPath: string) => Promise<Uint8Array>;
}

/** Zipping an extracted export again puts its files under a directory. */
function findDocumentEntry(entries: ZipEntry[]): ZipEntry {
  const [entry, ...otherEntries] = entries.filter(({ path }) =>
    `/${path}`.endsWith(`/${DOCUMENT_PATH}`),
  );
  if (!entry) throw new BackupError('notBackup', `archive has no ${DOCUMENT_PATH}`);
  if (otherEntries.length > 0) {
    throw new BackupError('multipleBackups', `archive has more than one ${DOCUMENT_PATH}`);
  }
  return entry;
}

/** Rejects with a `ZipError` or a `BackupError`, as does `readPhotoFile`. */
export async function openBackupReader(source: ByteSource): Promise<BackupReader> {
  const entries = await listZipEntries(source);
  const documentEntry = findDocumentEntry(entries);
  assertWithinLimit('documentByteCount', documentEntry.byteCount);
  const document = parseBackupDocument(strFromU8(await readZipEntry(source, documentEntry)));
  assertWithinLimit('photoCount', document.tables.photos.length);

  const rootPath = documentEntry.path.slice(0, -DOCUMENT_PATH.length);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  assertWithinLimit(
    'archiveByteCount',
    entries.reduce((total, entry) => total + entry.byteCount, 0),
  );

  return {
    document,
    async readPhotoFile(photoPath) {
      const path = `${rootPath}${PHOTO_DIRECTORY_PATH}/${photoPath}`;
      const entry = entriesByPath.get(path);
      if (!entry) throw new BackupError('missingPhoto', `archive has no ${path}`);
      assertWithinLimit('photoByteCount', entry.byteCount);
      return readZipEntry(source, entry);
    },
  };
}
