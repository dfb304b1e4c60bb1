import type { BodyPoint, Photo } from '@psolace/core/photos';
import { buildDailyEntry } from '@psolace/core/testing/entries';
import { buildBodyPoint, buildPhoto } from '@psolace/core/testing/photos';
import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { dailyEntries } from '@/db/schema';
import { formatPhotoDateTime } from '@/i18n/describe-photo';

import { pressControl } from './interactions';
import { storePhotos } from './photo-fixtures';
import { launchDiary } from './render-app';

export const elbow = buildBodyPoint({ side: 'back', x: 0.26, y: 0.36, label: 'Left elbow' });
export const oldestPhoto = buildPhoto({ bodyPointId: elbow.id, date: '2026-11-14' });
export const middlePhoto = buildPhoto({ bodyPointId: elbow.id, date: '2026-12-31' });
export const newestPhoto = buildPhoto({ bodyPointId: elbow.id, date: '2027-01-09' });

/** Opens the Photos tab of a diary whose only entry is on the date of `oldestPhoto`. */
export function openJournal(
  bodyPoint: BodyPoint = elbow,
  storedPhotos: Photo[] = [oldestPhoto, middlePhoto, newestPhoto],
): Promise<Database> {
  const entry = buildDailyEntry({ date: oldestPhoto.date, redness: 8, scaling: 6, jointPain: 9 });
  return launchDiary({
    href: '/photos',
    async insertData(database) {
      await storePhotos(database, bodyPoint, storedPhotos);
      await database.insert(dailyEntries).values(entry);
    },
  });
}

export function openViewer(photo: Photo): Promise<void> {
  return pressControl(`Photo, ${formatPhotoDateTime(photo)}`);
}

export function listRenderedImages(): string[] {
  return screen.queryAllByTestId(/^photo-(full|thumbnail)$/).map((image) => image.props.testID);
}
