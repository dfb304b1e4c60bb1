import type { DoctorSummary } from '@psolace/core/summary';
import { buildDailyEntries } from '@psolace/core/testing/entries';
import { buildBodyPoint, buildPhoto } from '@psolace/core/testing/photos';
import { buildSummary } from '@psolace/core/testing/summary';
import { buildTreatment } from '@psolace/core/testing/treatments';
import { listContainerFiles } from '@test/device-storage';
import { encodeFakeImage } from '@test/fake-images';
import { TEST_USER } from '@test/test-diary';
import { printToFileAsync } from 'expo-print';

import { nativeAdapters } from '@/adapters';
import { getPhotoUri } from '@/services/photos/photo-paths';

import { shareSummary } from './share-summary';

const PHOTO = buildPhoto();
const PHOTO_SUMMARY = buildSummary(
  { photos: [{ photo: PHOTO, bodyPoint: buildBodyPoint() }] },
  { photoIds: [PHOTO.id] },
);

async function printSummary(summary: DoctorSummary): Promise<string> {
  await shareSummary(nativeAdapters, TEST_USER.id, summary);
  return jest.mocked(printToFileAsync).mock.lastCall![0]!.html!;
}

async function writePhotoFile(): Promise<void> {
  const { fileSystem } = nativeAdapters;
  const uri = getPhotoUri(fileSystem, TEST_USER.id, PHOTO.fileUri);
  await fileSystem.writeBytes(uri, encodeFakeImage({ width: PHOTO.width, height: PHOTO.height }));
}

describe('shareSummary', () => {
  it('escapes every text that the user typed', async () => {
    const photo = buildPhoto({ caption: '<i>caption' });
    const summary = buildSummary(
      {
        entries: buildDailyEntries('2027-01-04', 2, () => ({ sideEffects: '<i>effect' })),
        notes: [{ id: '1', source: 'note', date: '2027-01-04', text: '<i>note' }],
        treatments: [buildTreatment({ name: '<i>treatment', dosage: '<i>dosage' })],
        photos: [{ photo, bodyPoint: buildBodyPoint({ label: '<i>spot' }) }],
        triggerPatterns: [
          { source: 'tag', factor: '<i>tag', lagDays: 1, effectSize: 1, sampleSize: 30 },
        ],
      },
      { fullName: '<i>name', topics: ['<i>topic', null, null], photoIds: [photo.id] },
    );

    const html = await printSummary(summary);

    expect(html).not.toContain('<i>');
    expect(new Set(html.match(/(?<=&lt;i&gt;)\w+/g))).toEqual(
      new Set(['caption', 'effect', 'note', 'treatment', 'dosage', 'spot', 'tag', 'name', 'topic']),
    );
  });

  it('embeds a chosen photo downscaled, as a data URI', async () => {
    await writePhotoFile();

    const [, base64] = /data:image\/jpeg;base64,([^"]+)/.exec(await printSummary(PHOTO_SUMMARY))!;

    expect(JSON.parse(atob(base64!))).toEqual({ width: 750, height: 1000 });
  });

  it('prints a notice in place of a photo whose file is missing', async () => {
    expect(await printSummary(PHOTO_SUMMARY)).toContain('This photo could not be shown');
  });

  it('leaves only the named PDF file in the cache', async () => {
    await writePhotoFile();

    await printSummary(PHOTO_SUMMARY);

    expect(listContainerFiles().filter((path) => path.startsWith('Caches'))).toEqual([
      'Caches/Temporary/Psolace-summary-2026-11-15-to-2027-01-09.pdf',
    ]);
  });
});
