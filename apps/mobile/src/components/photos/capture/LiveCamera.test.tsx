import { setAppState } from '@test/app-state';
import { deviceMedia } from '@test/device-media';
import { pressControl } from '@test/interactions';
import { listImageFiles } from '@test/photo-fixtures';
import { openCameraForNewPoint } from '@test/photo-interactions';
import { elbow, openJournal } from '@test/photo-journal';
import { flushUpdates, navigateTo } from '@test/render-app';
import { act, screen } from '@testing-library/react-native';

async function openCameraForStoredPoint({ isPrivate = false } = {}) {
  await openJournal({ ...elbow, isPrivate });
  await pressControl('Add photo');
}

/** Starts a self-timer of 3 seconds. */
async function startSelfTimer() {
  await openCameraForNewPoint();
  await pressControl('Timer off');
  await pressControl('Take photo');
}

async function advanceSeconds(secondCount: number) {
  for (let second = 0; second < secondCount; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  await flushUpdates();
}

describe('camera', () => {
  it('takes no photo before the self-timer elapses', async () => {
    await startSelfTimer();

    await advanceSeconds(2);

    expect(listImageFiles()).toEqual([]);
  });

  it('takes the photo when the self-timer elapses', async () => {
    await startSelfTimer();

    await advanceSeconds(3);

    expect(screen.getByText('Crop')).toBeOnTheScreen();
  });

  it('takes no photo when the self-timer is stopped', async () => {
    await startSelfTimer();

    await pressControl('Stop the timer');
    await advanceSeconds(4);

    expect(listImageFiles()).toEqual([]);
  });

  it('stops the self-timer when the app leaves the foreground', async () => {
    await startSelfTimer();

    await setAppState('background');
    await advanceSeconds(4);

    expect(listImageFiles()).toEqual([]);
  });

  it('unmounts the preview under another screen', async () => {
    await openCameraForNewPoint();

    await navigateTo('/help');

    expect(screen.queryByTestId('camera-preview-back', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the front lens for a retake', async () => {
    await openCameraForNewPoint();
    await pressControl('Flip to the front camera');
    await pressControl('Take photo');

    await pressControl('Retake');

    expect(screen.getByTestId('camera-preview-front')).toBeOnTheScreen();
  });

  it('mirrors the overlay like the preview of the front lens', async () => {
    await openCameraForStoredPoint();

    await pressControl('Flip to the front camera');

    expect(screen.getByTestId('camera-overlay')).toHaveStyle({ transform: [{ scaleX: -1 }] });
  });

  it("starts without a private point's overlay", async () => {
    await openCameraForStoredPoint({ isPrivate: true });

    expect(screen.queryByTestId('camera-overlay')).toBeNull();
  });

  it("shows a private point's overlay after a tap", async () => {
    await openCameraForStoredPoint({ isPrivate: true });

    await pressControl('Last photo', 'switch');

    expect(screen.getByTestId('camera-overlay')).toBeOnTheScreen();
  });

  it("hides a private point's overlay when the app leaves the foreground", async () => {
    await openCameraForStoredPoint({ isPrivate: true });
    await pressControl('Last photo', 'switch');

    await setAppState('inactive');

    expect(screen.queryByTestId('camera-overlay')).toBeNull();
  });

  it('starts on Retry after a mount error', async () => {
    deviceMedia.isCameraAvailable = false;
    await openCameraForNewPoint();
    deviceMedia.isCameraAvailable = true;

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});
