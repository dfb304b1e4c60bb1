import type { Page } from '@playwright/test';

import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import {
  enterText,
  getControl,
  getVisibleText,
  pickDateOrTime,
  pressControl,
} from '../support/controls';
import { reloadWithDatabaseFault } from '../support/database-faults';
import { dragCropHandle, drawJpeg, pickGalleryFile, takePhoto, tapFigure } from '../support/photos';
import { expect, test } from '../support/test';

const LONG_LABEL = 'The stubborn patch just below my left elbow, outer side';

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  // expo-image loads lazily, so an image outside the viewport's width never completes.
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { left, right } = image.getBoundingClientRect();
      return image.complete || right <= 0 || left >= innerWidth;
    }),
  );
  await captureScreen(page, `photos-${name}`);
}

test('Photo journal with photos', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await signIn(page, 'eightWeeks');
  await pressControl(page, 'Photos', 'tab');
  await captureWithText(page, '20:14', 'journal');

  await pressControl(page, 'Left elbow, 4 photos');
  await captureWithText(page, /^Skin score/, 'timeline');
  await pressControl(page, 'Delete spot');
  await captureWithText(page, 'Delete this spot?', 'delete-spot');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Compare');
  await captureWithText(page, / apart$/, 'compare');
  await getControl(page, /^Photo,/)
    .last()
    .click();
  await captureWithText(page, 'Zoom in', 'viewer');
  await pressControl(page, 'Edit photo details');
  await captureWithText(page, 'Caption', 'edit-photo');
  await pressControl(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressControl(page, 'Close');
  await pressControl(page, 'Back');

  await pressControl(page, 'Add photo');
  await expect(getControl(page, 'Take photo')).toBeEnabled();
  await pressControl(page, 'Timer off');
  await captureWithText(page, 'Last photo', 'camera');
  await pickGalleryFile(page, Uint8Array.of(0));
  await captureWithText(page, /could not be read/, 'unreadable-image');
  await pressControl(page, 'Close');
  await pressControl(page, 'Back');

  await pressControl(page, 'List of spots');
  await captureWithText(page, 'Your spots', 'site-list');
  await pressControl(page, /^Left groin,/);
  await pressControl(page, 'Left groin, 2 photos');
  await captureWithText(page, /^This spot is private/, 'timeline-private');
  await pressControl(page, 'Compare');
  await captureWithText(page, /^This spot is private/, 'compare-private');

  await getControl(page, /^Uncover/)
    .first()
    .click();
  await getControl(page, /^Photo,/)
    .first()
    .click();
  await expect(getControl(page, 'Zoom in')).toBeVisible();
  await page.goto(page.url().replace('&isRevealed=true', ''));
  await captureWithText(page, 'This photo is private', 'viewer-private');
});

test('Photo journal from empty', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Photos', 'tab');
  await captureWithText(page, 'Start a picture history', 'empty');

  await tapFigure(page, 'Front', 0.74, 0.36);
  await captureWithText(page, 'New spot', 'new-spot');
  await enterText(page, 'Spot name', LONG_LABEL);
  await pressControl(page, 'Add photo');
  await captureWithText(page, 'Camera access is off', 'camera-denied');

  await pickGalleryFile(page, await drawJpeg(page, { width: 900, height: 1200 }));
  await dragCropHandle(page, 0.15);
  await captureWithText(page, 'Crop', 'crop');
  await pressControl(page, 'Rotate');
  await pressControl(page, 'Use photo');
  await pickDateOrTime(page, 'Date', '2024-09-28');
  await enterText(page, 'Caption', 'Cracked and sore after a weekend in the garden. '.repeat(6));
  await captureWithText(page, 'Photo details', 'details');
  await pressControl(page, 'Back');
  await pressControl(page, 'Retake');
  await captureWithText(page, 'Discard this photo?', 'discard');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Use photo');
  await pressControl(page, 'Save photo');
  await captureWithText(page, '1 spot · 1 photo', 'first-photo');

  await pressControl(page, `${LONG_LABEL}, 1 photo`);
  const timelineUrl = page.url();
  await page.goto(`${timelineUrl}/compare`);
  await captureWithText(page, 'Two photos are needed', 'compare-one-photo');
  await page.goto(timelineUrl);
  await pressControl(page, /^Photo,.*garden/);
  await expect(getVisibleText(page, 'Photo saved')).toBeHidden();
  await captureWithText(page, 'Zoom in', 'viewer-long-caption');
  await pressControl(page, 'Delete photo');
  await captureWithText(page, /^This is the last photo/, 'delete-last-photo');
  await pressControl(page, 'Delete photo, keep spot');
  await captureWithText(page, 'No photos here yet', 'timeline-empty');
  await pressControl(page, 'Edit spot');
  await captureWithText(page, 'Private spot', 'edit-spot');
});

test('The camera timer and a camera that does not start', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await signIn(page, 'oneWeek');
  await pressControl(page, 'Photos', 'tab');
  await pressControl(page, 'Add photo');
  await pressControl(page, 'Timer off');
  // Holds the countdown on its first second.
  await page.evaluate(() => {
    const startTimer = setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delay: number) =>
        delay !== 1000 && startTimer(callback, delay),
    });
  });
  await takePhoto(page);
  await expect(getControl(page, 'Stop the timer')).toBeVisible();
  await captureScreen(page, 'photos-camera-countdown');

  await pressControl(page, 'Stop the timer');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('camera is in use'));
  });
  await pressControl(page, /^Flip to/);
  await captureWithText(page, 'The camera did not start', 'camera-unavailable');
});

test('A photo that cannot be saved', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await signIn(page, 'oneWeek');
  await pressControl(page, 'Photos', 'tab');
  await reloadWithDatabaseFault(page, { sqlFragment: 'insert into "photos"', outcome: 'error' });
  await pressControl(page, 'Add photo');
  await takePhoto(page);
  await pressControl(page, 'Use photo');
  await pressControl(page, 'Save photo');
  await captureWithText(page, /^This could not be saved/, 'save-error');
});

test('Photo journal with 1,000 photos', async ({ page }) => {
  await signIn(page, 'tenYears');
  await pressControl(page, 'Photos', 'tab');
  await captureWithText(page, '20:14', 'journal-ten-years');

  await pressControl(page, 'Compare');
  await page.getByRole('radiogroup', { name: 'Right photo' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('radio', { name: /^Right photo/, checked: true })).toBeInViewport();
  await captureWithText(page, / apart$/, 'compare-ten-years');
});

test('Photo journal with missing files', async ({ page }) => {
  await signIn(page, 'oneWeek');
  await page.evaluate(async () =>
    Promise.all((await caches.keys()).map((name) => caches.delete(name))),
  );
  await page.goto('/photos');
  await pressControl(page, 'Compare');
  await captureWithText(page, 'This photo could not be shown', 'missing-files');
});

test('Photo journal with a slow or failing database', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Photos', 'tab');

  await reloadWithDatabaseFault(page, { sqlFragment: 'from "body_points"', outcome: 'pending' });
  await expect(getControl(page, 'Loading', 'progressbar')).toBeVisible();
  await captureScreen(page, 'photos-loading');

  await reloadWithDatabaseFault(page, { sqlFragment: 'from "body_points"', outcome: 'error' });
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'photos-read-error');
});
