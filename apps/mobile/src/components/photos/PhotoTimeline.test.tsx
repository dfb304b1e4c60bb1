import { pickDateOrTime } from '@test/date-time-picker';
import { enterText, pressControl } from '@test/interactions';
import {
  elbow,
  listRenderedImages,
  middlePhoto,
  newestPhoto,
  oldestPhoto,
  openJournal,
  openViewer,
} from '@test/photo-journal';
import { flushUpdates } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { photos } from '@/db/schema';
import { formatPhotoDateTime } from '@/i18n/describe-photo';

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

describe('a photo taken in a time zone that was still on the previous date', () => {
  const photo = { ...middlePhoto, takenAt: '2027-01-01T03:00:00.000Z' };

  it('is listed with its date and without a time', async () => {
    await openJournal(elbow, [photo]);

    await pressControl('Left elbow, 1 photo');

    expect(screen.getByText(/^(31 Dec|Dec 31,) 2026$/)).toBeOnTheScreen();
  });

  it('has no time in its form', async () => {
    await openJournal(elbow, [photo]);
    await openViewer(photo);

    await pressControl('Edit photo details');

    expect(screen.getByRole('button', { name: 'Time, Not set' })).toBeOnTheScreen();
  });

  it('keeps its capture time when its caption is edited', async () => {
    const database = await openJournal(elbow, [photo]);
    await openViewer(photo);
    await pressControl('Edit photo details');
    await enterText('Caption', 'After the flight');

    await pressControl('Save');

    expect(await database.select().from(photos)).toMatchObject([
      { date: photo.date, takenAt: photo.takenAt, caption: 'After the flight' },
    ]);
  });
});
