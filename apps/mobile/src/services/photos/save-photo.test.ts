import { IDENTITY_IMAGE_EDIT, photoSchema } from '@psolace/core/photos';
import { buildBodyPoint } from '@psolace/core/testing/photos';
import { deviceStorage } from '@test/device-storage';
import { encodeFakeImage, type FakeImage, readFakeImage, writeCacheFile } from '@test/fake-images';
import { listExpectedFiles, listImageFiles, openPhotoStorage } from '@test/photo-fixtures';
import { sqliteEngine } from '@test/sqlite-engine';
import * as v from 'valibot';

import { expoFileSystem } from '@/adapters/file-system';
import { listBodyPoints } from '@/db/repositories/body-points';

import { getPhotoUri, getThumbnailUri } from './photo-paths';
import type { PhotoStorage } from './photo-storage';
import { type NewPhoto, savePhoto } from './save-photo';

const LARGE_IMAGE = { width: 4032, height: 3024 };
const SOURCE_FILE = expect.stringContaining('Caches/Camera/');

let storage: PhotoStorage;

beforeEach(async () => {
  storage = await openPhotoStorage();
});

function createNewPhoto(image: FakeImage = LARGE_IMAGE): NewPhoto {
  return {
    image: { ...image, uri: writeCacheFile('Camera', encodeFakeImage(image)) },
    edit: IDENTITY_IMAGE_EDIT,
    details: { takenAt: '2027-01-09T17:00:00.000Z', date: '2027-01-09', caption: null },
    bodyPoint: buildBodyPoint(),
  };
}

async function saveAndReadImage(newPhoto: NewPhoto, getUri = getPhotoUri) {
  const { fileUri } = await savePhoto(storage, newPhoto);
  return readFakeImage(getUri(storage.fileSystem, storage.userId, fileUri));
}

describe('savePhoto', () => {
  it('limits the longer side to 2048 pixels', async () => {
    expect(await saveAndReadImage(createNewPhoto())).toEqual({ width: 2048, height: 1536 });
  });

  it('does not upscale a small image', async () => {
    const image = { width: 300, height: 200 };

    expect(await saveAndReadImage(createNewPhoto(image))).toEqual(image);
  });

  it('re-encodes an image that needs no resize, which drops its location', async () => {
    const newPhoto = createNewPhoto({ width: 300, height: 200, exif: { GPSLatitude: 59.91 } });

    expect(await saveAndReadImage(newPhoto)).not.toHaveProperty('exif');
  });

  it('crops the rotated image before it downscales', async () => {
    const edit = { rotationDegrees: 90, cropRegion: { left: 0.5, top: 0.5, right: 1, bottom: 1 } };

    const image = await saveAndReadImage({ ...createNewPhoto(), edit });

    expect(image).toEqual({ width: 1512, height: 2016 });
  });

  it('writes a thumbnail', async () => {
    const thumbnail = await saveAndReadImage(createNewPhoto(), getThumbnailUri);

    expect(thumbnail).toEqual({ width: 480, height: 360 });
  });

  it('leaves no intermediate file in the cache', async () => {
    const photo = await savePhoto(storage, createNewPhoto());

    expect(listImageFiles()).toEqual([SOURCE_FILE, ...listExpectedFiles(photo)]);
  });

  it('stores a record that the restore schema accepts', async () => {
    const photo = await savePhoto(storage, createNewPhoto());

    expect(v.parse(photoSchema, photo)).toEqual(photo);
  });

  it('stores a point once for all of its photos', async () => {
    const newPhoto = createNewPhoto();

    await savePhoto(storage, newPhoto);
    await savePhoto(storage, newPhoto);

    expect(await listBodyPoints(storage.database)).toEqual([
      { ...newPhoto.bodyPoint, photoCount: 2 },
    ]);
  });
});

function failThumbnailMove() {
  storage.fileSystem = {
    ...expoFileSystem,
    moveFile(sourceUri, destinationUri) {
      deviceStorage.isFull = destinationUri.includes('/thumbnails/');
      return expoFileSystem.moveFile(sourceUri, destinationUri);
    },
  };
}

describe.each([
  ['the photo is encoded', () => (deviceStorage.isFull = true)],
  ['the thumbnail is moved', failThumbnailMove],
  ['the photo row is inserted', () => (sqliteEngine.failurePattern = /insert into "photos"/)],
])('savePhoto when the disk is full as %s', (_, injectFailure) => {
  beforeEach(async () => {
    const newPhoto = createNewPhoto();
    injectFailure();
    await expect(savePhoto(storage, newPhoto)).rejects.toThrow();
  });

  it('leaves no row', async () => {
    expect(await listBodyPoints(storage.database)).toEqual([]);
  });

  it('leaves only the source file', () => {
    expect(listImageFiles()).toEqual([SOURCE_FILE]);
  });
});
