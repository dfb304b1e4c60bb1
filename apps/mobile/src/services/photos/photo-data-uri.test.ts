import { buildBodyPoint, buildPhoto } from '@psolace/core/testing/photos';
import { relocateContainer } from '@test/device-storage';
import { encodeFakeImage } from '@test/fake-images';
import {
  listExpectedFiles,
  listImageFiles,
  openPhotoStorage,
  storePhotos,
} from '@test/photo-fixtures';

import { createPhotoDataUri } from './photo-data-uri';
import type { PhotoStorage } from './photo-storage';

const bodyPoint = buildBodyPoint();
const photo = buildPhoto({ bodyPointId: bodyPoint.id, width: 1536, height: 2048 });
const expectedBase64 = Buffer.from(encodeFakeImage({ width: 600, height: 800 })).toString('base64');

let storage: PhotoStorage;

beforeEach(async () => {
  storage = await openPhotoStorage();
  await storePhotos(storage.database, bodyPoint, [photo]);
});

describe('createPhotoDataUri', () => {
  it('returns the downscaled photo', async () => {
    const dataUri = await createPhotoDataUri(storage, photo, 800);

    expect(dataUri).toBe(`data:image/jpeg;base64,${expectedBase64}`);
  });

  it('leaves no copy in the cache', async () => {
    await createPhotoDataUri(storage, photo, 800);

    expect(listImageFiles()).toEqual(listExpectedFiles(photo));
  });

  it("reads the photo after the document directory's path changes", async () => {
    relocateContainer();

    expect(await createPhotoDataUri(storage, photo, 800)).toContain(expectedBase64);
  });
});
