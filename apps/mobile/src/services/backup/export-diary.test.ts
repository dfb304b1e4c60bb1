import { buildPopulatedDiaryTables } from '@psolace/core/testing/backup';
import { deviceStorage } from '@test/device-storage';
import {
  createDiary,
  createTransferControls,
  EXPORT_OPTIONS,
  exportArchive,
  listCacheFiles,
} from '@test/diary-storage';
import { strFromU8, unzipSync } from 'fflate';

import { getPhotoUri } from '@/services/photos/photo-paths';

import { exportDiary } from './export-diary';

const tables = buildPopulatedDiaryTables();
const publicPhoto = tables.photos[0]!;
const privatePhoto = tables.photos[1]!;

describe('exportDiary', () => {
  it('writes the document, the CSV files and both files of every photo', async () => {
    const archive = await exportArchive(await createDiary(tables));

    expect(Object.keys(unzipSync(archive))).toEqual([
      'diary.json',
      'entries.csv',
      'doses.csv',
      'dlqi.csv',
      `photos/full/${publicPhoto.fileUri}`,
      `photos/thumbnails/${publicPhoto.fileUri}`,
      `photos/full/${privatePhoto.fileUri}`,
      `photos/thumbnails/${privatePhoto.fileUri}`,
    ]);
  });

  it('leaves no trace of a private point when private photos are omitted', async () => {
    const archive = await exportArchive(await createDiary(tables), { includePrivatePhotos: false });

    const content = Object.entries(unzipSync(archive))
      .map(([path, bytes]) => path + strFromU8(bytes))
      .join();
    expect(content).toContain(publicPhoto.id);
    expect(content).not.toMatch(new RegExp(`${privatePhoto.id}|Groin`));
  });

  it('reports progress after each photo', async () => {
    const onProgress = jest.fn();

    await exportDiary(
      await createDiary(tables),
      EXPORT_OPTIONS,
      createTransferControls({ onProgress }),
    );

    expect(onProgress.mock.calls.flat()).toEqual([
      { completedCount: 1, totalCount: 2 },
      { completedCount: 2, totalCount: 2 },
    ]);
  });

  it('stops and leaves no file when it is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await expect(
      exportDiary(await createDiary(tables), EXPORT_OPTIONS, {
        signal: controller.signal,
        onProgress,
      }),
    ).rejects.toThrow('aborted');

    expect(onProgress).toHaveBeenCalledTimes(1);
    expect(listCacheFiles()).toEqual([]);
  });

  it('leaves no file when the disk fills up', async () => {
    const controls = createTransferControls({ onProgress: () => (deviceStorage.isFull = true) });

    await expect(exportDiary(await createDiary(tables), EXPORT_OPTIONS, controls)).rejects.toThrow(
      'ENOSPC',
    );

    expect(listCacheFiles()).toEqual([]);
  });

  it('skips and counts a photo whose file is missing', async () => {
    const storage = await createDiary(tables);
    await storage.fileSystem.deleteFile(
      getPhotoUri(storage.fileSystem, storage.userId, publicPhoto.fileUri),
    );

    const file = await exportDiary(storage, EXPORT_OPTIONS, createTransferControls());

    expect(file.missingPhotoCount).toBe(1);
  });
});
