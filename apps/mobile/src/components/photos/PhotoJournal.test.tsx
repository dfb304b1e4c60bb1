import { buildBodyPoint, buildPhoto } from '@psolace/core/testing/photos';
import { setAppState } from '@test/app-state';
import { relocateContainer } from '@test/device-storage';
import { readFakeImage } from '@test/fake-images';
import { pressControl } from '@test/interactions';
import { listExpectedFiles, listImageFiles, storePhotos } from '@test/photo-fixtures';
import { tapFigure } from '@test/photo-interactions';
import {
  elbow,
  listRenderedImages,
  middlePhoto,
  newestPhoto,
  oldestPhoto,
  openJournal,
  openViewer,
} from '@test/photo-journal';
import { flushUpdates, launchDiary, navigateTo, restartApp } from '@test/render-app';
import { resetSqliteEngine, sqliteEngine } from '@test/sqlite-engine';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { deletePhotoRow } from '@/db/repositories/photos';
import { bodyPoints, photos } from '@/db/schema';
import { ORPHAN_CLEANUP_DELAY_MS } from '@/hooks/photos/use-photo-recovery';
import { formatPhotoDateTime } from '@/i18n/describe-photo';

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
