import type { BodyPoint, Photo } from '@psolace/core/photos';
import { buildDailyEntry } from '@psolace/core/testing/entries';
import { buildBodyPoint, buildPhoto } from '@psolace/core/testing/photos';
import { setAppState } from '@test/app-state';
import { pickDateOrTime } from '@test/date-time-picker';
import { relocateContainer } from '@test/device-storage';
import { readFakeImage } from '@test/fake-images';
import { enterText, pressControl } from '@test/interactions';
import { listExpectedFiles, listImageFiles, storePhotos } from '@test/photo-fixtures';
import { tapFigure } from '@test/photo-interactions';
import { flushUpdates, launchDiary, navigateTo, restartApp } from '@test/render-app';
import { resetSqliteEngine, sqliteEngine } from '@test/sqlite-engine';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { deletePhotoRow } from '@/db/repositories/photos';
import { bodyPoints, dailyEntries, photos } from '@/db/schema';
import { ORPHAN_CLEANUP_DELAY_MS } from '@/hooks/photos/use-photo-recovery';
import { formatPhotoDateTime } from '@/i18n/describe-photo';

const elbow = buildBodyPoint({ side: 'back', x: 0.26, y: 0.36, label: 'Left elbow' });
const oldestPhoto = buildPhoto({ bodyPointId: elbow.id, date: '2026-11-14' });
const middlePhoto = buildPhoto({ bodyPointId: elbow.id, date: '2026-12-31' });
const newestPhoto = buildPhoto({ bodyPointId: elbow.id, date: '2027-01-09' });

function openJournal(
  bodyPoint: BodyPoint = elbow,
  storedPhotos: Photo[] = [oldestPhoto, middlePhoto, newestPhoto],
) {
  const entry = buildDailyEntry({ date: oldestPhoto.date, redness: 8, scaling: 6, jointPain: 9 });
  return launchDiary({
    href: '/photos',
    async insertData(database) {
      await storePhotos(database, bodyPoint, storedPhotos);
      await database.insert(dailyEntries).values(entry);
    },
  });
}

function openViewer(photo: Photo) {
  return pressControl(`Photo, ${formatPhotoDateTime(photo)}`);
}

function listRenderedImages(): string[] {
  return screen.queryAllByTestId(/^photo-(full|thumbnail)$/).map((image) => image.props.testID);
}

describe('figure', () => {
  beforeEach(async () => {
    await openJournal();
    await tapFigure({ side: 'front', x: 0.4, y: 0.7 });
  });

  it('suggests a label for a tap on the body', () => {
    expect(screen.getByLabelText('Spot name')).toHaveDisplayValue('Right knee');
  });

  it('ignores a tap off the body', async () => {
    await tapFigure({ side: 'front', x: 0.1, y: 0.1 });

    expect(screen.getByLabelText('Spot name')).toHaveDisplayValue('Right knee');
  });

  it('selects the point near a tap', async () => {
    await tapFigure({ side: 'back', x: 0.28, y: 0.32 });

    expect(screen.getByRole('button', { name: 'Left elbow, 3 photos' })).toBeOnTheScreen();
  });
});

describe('site list', () => {
  beforeEach(async () => {
    await openJournal();
    await pressControl('List of spots');
  });

  it('starts a point at a named site', async () => {
    await pressControl('Right sole');

    expect(screen.getByLabelText('Spot name')).toHaveDisplayValue('Right sole');
  });

  it('starts no second point at a site that has one', async () => {
    fireEvent.press(screen.getByLabelText('Left elbow'));
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Left elbow, 3 photos' })).toBeOnTheScreen();
  });
});

describe('timeline', () => {
  it('decodes only thumbnails', async () => {
    await openJournal();

    await pressControl('Left elbow, 3 photos');

    expect(listRenderedImages()).toEqual(Array(3).fill('photo-thumbnail'));
  });

  it('shows a changed label in the journal', async () => {
    await openJournal();
    await pressControl('Left elbow, 3 photos');
    await pressControl('Edit spot');
    await enterText('Spot name', 'Elbow tip');

    await pressControl('Save');
    await pressControl('Back');

    expect(screen.getByText('Elbow tip')).toBeOnTheScreen();
  });

  it('returns to the journal after its point is deleted', async () => {
    await openJournal();
    await pressControl('Left elbow, 3 photos');
    await pressControl('Delete spot');

    await pressControl('Delete');

    expect(screen.getByText('Start a picture history')).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  beforeEach(async () => {
    await openJournal();
    await pressControl('Compare');
  });

  it('starts with the oldest and the newest photo', () => {
    expect(screen.getByText('8 weeks apart')).toBeOnTheScreen();
  });

  it.each(['Left photo', 'Right photo'])('lists the options of "%s" oldest first', (title) => {
    const options = screen.getAllByRole('radio', { name: new RegExp(`^${title}`) });

    expect(options.map((option) => option.props.accessibilityLabel)).toEqual(
      [oldestPhoto, middlePhoto, newestPhoto].map(
        (photo) => `${title}, ${formatPhotoDateTime(photo)}`,
      ),
    );
  });

  it("shows the skin score of a photo's date, without joint pain", () => {
    expect(screen.getByText('Skin score 3.5')).toBeOnTheScreen();
  });

  it('shows no score for a date without an entry', () => {
    expect(screen.getByText('No entry that day')).toBeOnTheScreen();
  });

  it('compares a selected photo', async () => {
    await pressControl(`Left photo, ${formatPhotoDateTime(middlePhoto)}`, 'radio');

    expect(screen.getByText('1 week, 2 days apart')).toBeOnTheScreen();
  });

  it('swaps the sides when the photo of the other side is selected', async () => {
    await pressControl(`Left photo, ${formatPhotoDateTime(newestPhoto)}`, 'radio');

    expect(screen.getByLabelText(`Right photo, ${formatPhotoDateTime(oldestPhoto)}`)).toBeChecked();
  });
});

describe('viewer', () => {
  it('shows the loading state, not "not found", for a photo added since its last visit', async () => {
    await openJournal(elbow, [oldestPhoto]);
    await openViewer(oldestPhoto);
    for (const name of ['Close', 'Add photo', 'Take photo', 'Use photo', 'Save photo']) {
      await pressControl(name);
    }

    fireEvent.press(screen.getByRole('button', { name: /^Photo, .*2027/ }));

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await flushUpdates();
    expect(screen.getByText(/2 of 2$/)).toBeOnTheScreen();
  });

  it('stores an edited date', async () => {
    const database = await openJournal(elbow, [newestPhoto]);
    await openViewer(newestPhoto);
    await pressControl('Edit photo details');
    await pressControl(/^Date,/);
    pickDateOrTime(new Date('2026-12-24T12:00'));

    await pressControl('Save');

    expect(await database.select().from(photos)).toMatchObject([
      { date: '2026-12-24', takenAt: '2026-12-24T12:00:00.000Z' },
    ]);
  });

  it.each([
    ['Delete photo and spot', 'Start a picture history'],
    ['Delete photo, keep spot', '1 spot · 0 photos'],
  ])('applies "%s" to the last photo of a point', async (choice, expectedText) => {
    await openJournal(elbow, [newestPhoto]);
    await openViewer(newestPhoto);
    await pressControl('Delete photo');

    await pressControl(choice);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a private point', () => {
  beforeEach(() => openJournal({ ...elbow, isPrivate: true }));

  function revealPhotos() {
    return pressControl(`Uncover private photo, ${formatPhotoDateTime(newestPhoto)}`);
  }

  it.each([
    ['journal', '/photos'],
    ['timeline', `/body-points/${elbow.id}`],
    ['comparison', `/body-points/${elbow.id}/compare`],
    ['viewer', `/body-points/${elbow.id}/viewer?photoId=${newestPhoto.id}`],
  ])('has a cover in place of every image in the %s', async (_, href) => {
    await navigateTo(href);

    expect(screen.getAllByRole('button', { name: /^Uncover/ })).not.toHaveLength(0);
    expect(listRenderedImages()).toEqual([]);
  });

  it('shows its photos after a tap', async () => {
    await revealPhotos();

    expect(listRenderedImages()).toHaveLength(3);
  });

  it('keeps revealed photos visible while stepping through the viewer', async () => {
    await revealPhotos();
    await openViewer(newestPhoto);

    await pressControl('Earlier');

    expect(screen.getByLabelText(`Photo, ${formatPhotoDateTime(middlePhoto)}`)).toBeOnTheScreen();
  });

  it('covers its photos again when the app leaves the foreground', async () => {
    await revealPhotos();

    await setAppState('inactive');

    expect(listRenderedImages()).toEqual([]);
  });

  it('covers its photos again after a visit to another tab', async () => {
    await revealPhotos();

    await pressControl('Today', 'tab');
    await pressControl('Photos', 'tab');

    expect(listRenderedImages()).toEqual([]);
  });
});

describe('storage', () => {
  it('deletes the files of an interrupted save after the next launch', async () => {
    const database = await openJournal(elbow, [oldestPhoto, newestPhoto]);
    await deletePhotoRow(database, newestPhoto.id);

    await restartApp();
    await act(() => jest.advanceTimersByTimeAsync(ORPHAN_CLEANUP_DELAY_MS));

    expect(listImageFiles()).toEqual(listExpectedFiles(oldestPhoto));
  });

  it("loads a photo after the document directory's path changes", async () => {
    await launchDiary({
      href: '/photos',
      async insertData(database) {
        await storePhotos(database, elbow, [newestPhoto]);
        resetSqliteEngine();
        relocateContainer();
      },
    });

    const [{ uri }] = screen.getByTestId('photo-thumbnail').props.source;

    expect(await readFakeImage(uri)).toMatchObject({ width: newestPhoto.width });
  });

  it('reads 30 points and 3 photos to open a journal of 1,020 photos', async () => {
    const points = Array.from({ length: 30 }, () => buildBodyPoint());
    const rows = points.flatMap(({ id }) =>
      Array.from({ length: 34 }, () => buildPhoto({ bodyPointId: id })),
    );
    await launchDiary({
      async insertData(database) {
        await database.insert(bodyPoints).values(points);
        await database.insert(photos).values(rows);
      },
    });
    sqliteEngine.statements = [];

    await pressControl('Photos', 'tab');

    expect(sqliteEngine.statements.map(({ rowCount }) => rowCount)).toEqual([30, 3]);
  });
});
