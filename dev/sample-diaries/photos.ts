import { addDays, toInstant } from '@psolace/core/dates';
import {
  BODY_SITE_GROUPS,
  type BodyPoint,
  type BodySite,
  type BodySiteName,
  getPhotoFileName,
  getSitePosition,
  isIntimateSite,
  isPairedSite,
  type Photo,
} from '@psolace/core/photos';

import type { Adapters } from '@/adapters';
import { createRecordFields } from '@/db/record-fields';
import { bodyPoints, photos } from '@/db/schema';
import { describeBodySite } from '@/i18n/describe-photo';
import { getPhotoUri, getThumbnailUri } from '@/services/photos/photo-paths';
import { getTemporaryFileUri } from '@/services/storage-locations';

import { drawPlaqueBitmap, PLAQUE_BITMAP_SIZE } from './plaque-bitmap';
import { insertRows, type SampleContext } from './sample-context';

/** Newest first. Drawing is slow, so all photos share these images. */
const SEVERITIES = [0.1, 0.4, 0.7, 1];
const CAPTIONS = ['Flatter, and hardly any scale.', null, 'After two weeks of cream.', null, null];

const LONG_DIARY_MIN_DAY_COUNT = 365;
const LONG_DIARY_POINT_COUNT = 30;

type SiteHistory = readonly [siteName: BodySiteName, photoCount: number];

/** 10 photos on 4 points. The groin is private. */
const SHORT_DIARY_SITES: SiteHistory[] = [
  ['elbow', 4],
  ['knee', 3],
  ['groin', 2],
  ['scalp', 1],
];

/** 1,000 photos on 30 points. */
function listLongDiarySites(): SiteHistory[] {
  const otherNames = BODY_SITE_GROUPS.flatMap((group) => group.siteNames)
    .filter((name) => name !== 'elbow')
    .slice(0, LONG_DIARY_POINT_COUNT - 1);
  return [['elbow', 130], ...otherNames.map((name): SiteHistory => [name, 30])];
}

async function drawJpeg(
  { fileSystem, imageManipulator }: Adapters,
  severity: number,
): Promise<Uint8Array> {
  const bitmapUri = getTemporaryFileUri(fileSystem, `plaque-${severity}.bmp`);
  await fileSystem.writeBytes(bitmapUri, drawPlaqueBitmap(severity));
  const { uri } = await imageManipulator.writeJpeg(bitmapUri, {});
  const bytes = await fileSystem.readBytes(uri);
  await Promise.all([bitmapUri, uri].map(fileSystem.deleteFile));
  return bytes;
}

function buildSamplePoint(name: BodySiteName): BodyPoint {
  const site: BodySite = { name, laterality: isPairedSite(name) ? 'left' : null };
  return {
    ...createRecordFields(),
    ...getSitePosition(site),
    label: describeBodySite(site),
    isPrivate: isIntimateSite(name),
  };
}

export async function insertSamplePhotos(context: SampleContext): Promise<void> {
  const { database, adapters, userId, today, dayCount } = context;
  const { fileSystem } = adapters;
  const jpegs = await Promise.all(SEVERITIES.map((severity) => drawJpeg(adapters, severity)));
  const sites = dayCount < LONG_DIARY_MIN_DAY_COUNT ? SHORT_DIARY_SITES : listLongDiarySites();

  for (const [siteIndex, [siteName, photoCount]] of sites.entries()) {
    const bodyPoint = buildSamplePoint(siteName);
    const rows = Array.from({ length: photoCount }, (_, index): Photo => {
      const record = createRecordFields();
      const date = addDays(today, -1 - siteIndex - Math.floor((index * dayCount) / photoCount));
      return {
        ...record,
        ...PLAQUE_BITMAP_SIZE,
        bodyPointId: bodyPoint.id,
        fileUri: getPhotoFileName(record.id),
        takenAt: toInstant(date, index % 2 === 0 ? '20:14' : '08:31').toISOString(),
        date,
        caption: CAPTIONS[index % CAPTIONS.length] ?? null,
      };
    });
    await Promise.all(
      rows.flatMap(({ fileUri }, index) => {
        const bytes = jpegs[Math.floor((index * jpegs.length) / photoCount)] ?? new Uint8Array();
        return [getPhotoUri, getThumbnailUri].map((getUri) =>
          fileSystem.writeBytes(getUri(fileSystem, userId, fileUri), bytes),
        );
      }),
    );
    await database.insert(bodyPoints).values(bodyPoint);
    await insertRows(database, photos, rows);
  }
}
