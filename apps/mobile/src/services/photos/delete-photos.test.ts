import { IDENTITY_IMAGE_EDIT } from '@psolace/core/photos';
import { buildBodyPoint, buildPhoto } from '@psolace/core/testing/photos';
import {
  listExpectedFiles,
  listImageFiles,
  openPhotoStorage,
  storePhotos,
} from '@test/photo-fixtures';
import { sqliteEngine } from '@test/sqlite-engine';

import type { FileSystem } from '@/adapters/file-system';
import { deletePhotoRow, listPhotoFileUris } from '@/db/repositories/photos';

import { deleteBodyPoint, deleteOrphanFiles, deletePhoto } from './delete-photos';
import { getPhotoUri } from './photo-paths';
import type { PhotoStorage } from './photo-storage';
import { savePhoto } from './save-photo';

const bodyPoint = buildBodyPoint();
const firstPhoto = buildPhoto({ bodyPointId: bodyPoint.id });
const secondPhoto = buildPhoto({ bodyPointId: bodyPoint.id });

let storage: PhotoStorage;

beforeEach(async () => {
  storage = await openPhotoStorage();
  await storePhotos(storage.database, bodyPoint, [firstPhoto, secondPhoto]);
});

describe('deletePhoto', () => {
  it('deletes both files of that photo only', async () => {
    await deletePhoto(storage, firstPhoto);

    expect(listImageFiles()).toEqual(listExpectedFiles(secondPhoto));
  });

  it('keeps the files when the row cannot be deleted', async () => {
    sqliteEngine.failurePattern = /delete from/;

    await expect(deletePhoto(storage, firstPhoto)).rejects.toThrow();

    expect(listImageFiles()).toHaveLength(4);
  });
});

describe('deleteBodyPoint', () => {
  it('deletes the rows of its photos', async () => {
    await deleteBodyPoint(storage, bodyPoint.id);

    expect(await listPhotoFileUris(storage.database)).toEqual([]);
  });

  it('deletes the files of its photos', async () => {
    await deleteBodyPoint(storage, bodyPoint.id);

    expect(listImageFiles()).toEqual([]);
  });
});

describe('deleteOrphanFiles', () => {
  it('deletes only the files without a row', async () => {
    await deletePhotoRow(storage.database, firstPhoto.id);

    await deleteOrphanFiles(storage);

    expect(listImageFiles()).toEqual(listExpectedFiles(secondPhoto));
  });

  it('deletes nothing when the rows cannot be read', async () => {
    sqliteEngine.failurePattern = /select/;

    await expect(deleteOrphanFiles(storage)).rejects.toThrow();

    expect(listImageFiles()).toHaveLength(4);
  });

  it('keeps the files of a save in progress', async () => {
    const cleanups: Promise<void>[] = [];
    const fileSystem: FileSystem = {
      ...storage.fileSystem,
      async moveFile(...uris) {
        await storage.fileSystem.moveFile(...uris);
        cleanups.push(deleteOrphanFiles(storage));
      },
    };
    const { width, height, fileUri, takenAt, date } = firstPhoto;

    const photo = await savePhoto(
      { ...storage, fileSystem },
      {
        image: { width, height, uri: getPhotoUri(fileSystem, storage.userId, fileUri) },
        edit: IDENTITY_IMAGE_EDIT,
        details: { takenAt, date, caption: null },
        bodyPoint,
      },
    );
    await Promise.all(cleanups);

    expect(listImageFiles()).toEqual(expect.arrayContaining(listExpectedFiles(photo)));
  });
});
