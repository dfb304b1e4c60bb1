import { strToU8 } from 'fflate';

import { createZipWriter } from '../zip';
import { assertWithinLimit, DOCUMENT_PATH, PHOTO_DIRECTORY_PATH } from './archive-layout';
import { type BackupDocument, serializeBackupDocument } from './backup-document';
import { buildCsvTables } from './csv-tables';
import { type DecimalSeparator, formatCsv } from './format-csv';

interface BackupWriter {
  addDocument: (document: BackupDocument, decimalSeparator: DecimalSeparator) => void;
  addPhotoFile: (photoPath: string, bytes: Uint8Array) => void;
  /** Returns the size of the archive in bytes. */
  finishArchive: () => number;
}

/** Enforces the reader's limits, so that every finished archive can be restored. */
export function createBackupWriter(appendBytes: (bytes: Uint8Array) => void): BackupWriter {
  let archiveByteCount = 0;
  const { addFile, finishArchive } = createZipWriter((bytes) => {
    archiveByteCount += bytes.length;
    assertWithinLimit('archiveByteCount', archiveByteCount);
    appendBytes(bytes);
  });

  return {
    addDocument(document, decimalSeparator) {
      const bytes = strToU8(serializeBackupDocument(document));
      assertWithinLimit('documentByteCount', bytes.length);
      assertWithinLimit('photoCount', document.tables.photos.length);
      addFile(DOCUMENT_PATH, bytes);
      for (const [path, rows] of Object.entries(buildCsvTables(document.tables))) {
        addFile(path, strToU8(formatCsv(rows, decimalSeparator)));
      }
    },
    addPhotoFile(photoPath, bytes) {
      assertWithinLimit('photoByteCount', bytes.length);
      addFile(`${PHOTO_DIRECTORY_PATH}/${photoPath}`, bytes);
    },
    finishArchive() {
      finishArchive();
      return archiveByteCount;
    },
  };
}
