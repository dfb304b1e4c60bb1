import { setAppState } from '@test/app-state';
import { pickDateOrTime } from '@test/date-time-picker';
import { deviceMedia } from '@test/device-media';
import { deviceStorage } from '@test/device-storage';
import { enterText, pressControl } from '@test/interactions';
import { listImageFiles } from '@test/photo-fixtures';
import { acceptAndSavePhoto, openCameraForNewPoint, tapFigure } from '@test/photo-interactions';
import { launchDiary, restartApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { bodyPoints, photos } from '@/db/schema';

const GALLERY_IMAGE = { width: 800, height: 600 };

async function openDetailsStep() {
  const database = await openCameraForNewPoint();
  await pressControl('Take photo');
  await pressControl('Use photo');
  return database;
}

describe('saving', () => {
  it('acceptance 7: adds a dot and lists the photo with its date and time', async () => {
    await openDetailsStep();

    await pressControl('Save photo');

    expect(screen.getByTestId('body-point-dot')).toHaveTextContent('1');
    expect(
      screen.getByRole('button', { name: /^Photo, .*2027, (18:00|6:00\sPM)$/ }),
    ).toBeOnTheScreen();
  });

  it('stores the edited label of a new point', async () => {
    const database = await launchDiary({ href: '/photos' });
    await tapFigure({ side: 'front', x: 0.5, y: 0.25 });
    await enterText('Spot name', ' Big patch ');
    await pressControl('Add photo');
    await pressControl('Take photo');

    await acceptAndSavePhoto();

    expect(await database.select().from(bodyPoints)).toMatchObject([{ label: 'Big patch' }]);
  });

  it('deletes the cache files of a retake and of the saved photo', async () => {
    await openCameraForNewPoint();
    await pressControl('Take photo');
    await pressControl('Retake');
    await pressControl('Take photo');

    await acceptAndSavePhoto();

    expect(listImageFiles().filter((path) => path.startsWith('Caches/'))).toEqual([]);
  });

  it('deletes the cache file of a photo that is captured after the camera closes', async () => {
    await openCameraForNewPoint();

    fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
    await pressControl('Close');

    expect(listImageFiles()).toEqual([]);
  });

  it('stores one photo for a double press of Save photo', async () => {
    const database = await openDetailsStep();

    fireEvent.press(screen.getByRole('button', { name: 'Save photo' }));
    await pressControl('Save photo');

    expect(await database.select().from(photos)).toHaveLength(1);
  });

  it('stores no point when the camera is closed', async () => {
    const database = await openCameraForNewPoint();

    await pressControl('Close');

    expect(await database.select().from(bodyPoints)).toEqual([]);
  });

  it('refuses a time in the future', async () => {
    await openDetailsStep();
    await pressControl(/^Time,/);
    pickDateOrTime(new Date('2027-01-09T18:01'));

    await pressControl('Save photo');

    expect(screen.getByText('Choose a time that has already passed.')).toBeOnTheScreen();
  });

  it('reports a full disk', async () => {
    await openDetailsStep();
    deviceStorage.isFull = true;

    await pressControl('Save photo');

    expect(screen.getByText(/This could not be saved/)).toBeOnTheScreen();
  });

  it('keeps the photo and caption for a retry after a full disk', async () => {
    const database = await openDetailsStep();
    await enterText('Caption', 'Before the cream');
    deviceStorage.isFull = true;
    await pressControl('Save photo');
    deviceStorage.isFull = false;

    await pressControl('Save photo');

    expect(await database.select().from(photos)).toMatchObject([{ caption: 'Before the cream' }]);
  });

  it('asks before a retake discards a caption', async () => {
    await openDetailsStep();
    await enterText('Caption', 'Before the cream');
    await pressControl('Back');

    await pressControl('Retake');

    expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
  });
});

describe('with the camera permission denied', () => {
  beforeEach(async () => {
    deviceMedia.isCameraPermitted = false;
    await openCameraForNewPoint();
  });

  it('acceptance 8: shows the settings message', () => {
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    await pressControl('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('saves a gallery photo', async () => {
    deviceMedia.galleryImage = GALLERY_IMAGE;
    await pressControl('Choose from gallery');

    await acceptAndSavePhoto();

    expect(screen.getByText('1 spot · 1 photo')).toBeOnTheScreen();
  });

  it('does not request the permission again for a retake', async () => {
    deviceMedia.galleryImage = GALLERY_IMAGE;
    await pressControl('Choose from gallery');
    const requestPermission = jest.spyOn(Camera, 'requestCameraPermissionsAsync');

    await pressControl('Retake');

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('starts the camera on return from the settings with the permission granted', async () => {
    await setAppState('background');
    deviceMedia.isCameraPermitted = true;

    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('gallery', () => {
  it('dates the photo by its EXIF capture time', async () => {
    deviceMedia.galleryImage = {
      ...GALLERY_IMAGE,
      exif: { DateTimeOriginal: '2026:07:04 00:30:00' },
    };
    const database = await openCameraForNewPoint();
    await pressControl('Choose from gallery');

    await acceptAndSavePhoto();

    expect(await database.select().from(photos)).toMatchObject([
      { date: '2026-07-04', takenAt: '2026-07-03T22:30:00.000Z' },
    ]);
  });

  it('reports an unreadable image', async () => {
    deviceMedia.galleryImage = 'corrupt';
    await openCameraForNewPoint();

    await pressControl('Choose from gallery');

    expect(screen.getByText(/This image could not be read/)).toBeOnTheScreen();
  });

  it('links to the system settings when the picker rejects', async () => {
    jest.mocked(launchImageLibraryAsync).mockRejectedValueOnce(new Error('Missing permission'));
    await openCameraForNewPoint();

    await pressControl('Choose from gallery');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('resumes a pick on its point after Android destroyed the activity', async () => {
    jest.mocked(launchImageLibraryAsync).mockReturnValueOnce(new Promise(() => {}));
    const database = await openCameraForNewPoint();
    await pressControl('Choose from gallery');
    deviceMedia.pendingGalleryImage = GALLERY_IMAGE;

    await restartApp();
    await acceptAndSavePhoto();

    expect(await database.select().from(bodyPoints)).toMatchObject([{ label: 'Left elbow' }]);
  });
});
