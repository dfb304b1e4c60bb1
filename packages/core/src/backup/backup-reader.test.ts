import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { buildDiaryTables } from '../../test/backup';
import { buildBodyPoint, buildPhoto } from '../../test/photos';
import { concatenateBytes, createByteSource } from '../../test/zip';
import { BACKUP_LIMITS, type BackupDocument, createBackupWriter, openBackupReader } from '.';

type Files = Record<string, Uint8Array>;

const point = buildBodyPoint();
const photo = buildPhoto({ bodyPointId: point.id });
const photoPath = `full/${photo.fileUri}`;
const photoBytes = Uint8Array.of(0xff, 0xd8, 1, 2, 3);
const document = {
  exportedAt: '2027-01-09T12:00:00.000Z',
  tables: buildDiaryTables({ bodyPoints: [point], photos: [photo] }),
};

function extractExport(mapPath = (path: string) => path): Files {
  const chunks: Uint8Array[] = [];
  const writer = createBackupWriter((chunk) => chunks.push(chunk));
  writer.addDocument(document, '.');
  writer.addPhotoFile(photoPath, photoBytes);
  writer.finishArchive();
  const files = Object.entries(unzipSync(concatenateBytes(chunks)));
  return Object.fromEntries(files.map(([path, bytes]) => [mapPath(path), bytes]));
}

async function readBackup(files: Files): Promise<[BackupDocument, Uint8Array]> {
  const reader = await openBackupReader(createByteSource(zipSync(files, { level: 1 })));
  return [reader.document, await reader.readPhotoFile(photoPath)];
}

describe('openBackupReader', () => {
  it("reads Finder's layout: a parent directory and AppleDouble files", async () => {
    const files = {
      'Dagbog æ/': new Uint8Array(),
      'Dagbog æ/.DS_Store': strToU8('Bud1'),
      '__MACOSX/Dagbog æ/._diary.json': strToU8('Mac OS X'),
      ...extractExport((path) => `Dagbog æ/${path}`),
    };

    expect(await readBackup(files)).toEqual([document, photoBytes]);
  });

  it("reads Windows's layout: backslashes and Thumbs.db", async () => {
    const files = {
      'export\\photos\\Thumbs.db': strToU8('cache'),
      ...extractExport((path) => `export/${path}`.replaceAll('/', '\\')),
    };

    expect(await readBackup(files)).toEqual([document, photoBytes]);
  });

  it('rejects an archive without diary.json as notBackup', async () => {
    await expect(readBackup({ 'a.jpg': photoBytes })).rejects.toMatchObject({ code: 'notBackup' });
  });

  it('rejects two exports in one archive as multipleBackups', async () => {
    const files = { ...extractExport(), ...extractExport((path) => `older/${path}`) };

    await expect(readBackup(files)).rejects.toMatchObject({ code: 'multipleBackups' });
  });

  it('rejects a renamed photo as missingPhoto', async () => {
    const files = extractExport((path) => path.replace(photoPath, 'elbow.jpg'));

    await expect(readBackup(files)).rejects.toMatchObject({ code: 'missingPhoto' });
  });

  it('rejects an oversized photo as tooLarge', async () => {
    const files = {
      ...extractExport(),
      [`photos/${photoPath}`]: new Uint8Array(BACKUP_LIMITS.photoByteCount + 1),
    };

    await expect(readBackup(files)).rejects.toMatchObject({ code: 'tooLarge' });
  });
});
