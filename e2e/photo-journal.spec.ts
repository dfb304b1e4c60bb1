import type { Page } from '@playwright/test';

import { signIn } from './support/accounts';
import { enterText, getControl, getVisibleText, pressControl } from './support/controls';
import {
  dragCropHandle,
  drawJpeg,
  pickGalleryFile,
  pinchViewport,
  takePhoto,
  tapFigure,
} from './support/photos';
import { expect, test } from './support/test';

/** An APP1 segment whose only tags are Orientation 6 (rotate 90°) and a GPS latitude reference. */
const EXIF_SEGMENT = Buffer.from(
  'ffe10040457869660000' +
    '4d4d002a00000008' +
    '000201120003000000010006000088250004000000010000002600000000' +
    '000100010002000000024e00000000000000',
  'hex',
);

async function createJpegWithExif(page: Page, size: { width: number; height: number }) {
  const jpeg = await drawJpeg(page, size);
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}

/** Decodes every file of the browser's file-system stand-in. */
function listStoredImages(page: Page) {
  return page.evaluate(async () => {
    const fileCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const responses = (await Promise.all(fileCaches.map((cache) => cache.matchAll()))).flat();
    return Promise.all(
      responses.map(async (response) => {
        const blob = await response.blob();
        const { width, height } = await createImageBitmap(blob);
        return { width, height, hasExif: (await blob.text()).includes('Exif') };
      }),
    );
  });
}

async function openAddPhoto(page: Page) {
  await signIn(page, 'empty');
  await pressControl(page, 'Photos', 'tab');
  await tapFigure(page, 'Front', 0.74, 0.36);
  await pressControl(page, 'Add photo');
}

async function acceptAndSavePhoto(page: Page) {
  await pressControl(page, 'Use photo');
  await enterText(page, 'Caption', 'Before the cream');
  await pressControl(page, 'Save photo');
  await expect(getVisibleText(page, '1 spot · 1 photo')).toBeVisible();
}

test.describe('with the camera permission granted', () => {
  test.use({ permissions: ['camera'] });

  test('acceptance 7: a saved photo adds a dot, and its timeline lists date and time', async ({
    page,
  }) => {
    await openAddPhoto(page);
    await takePhoto(page);
    await acceptAndSavePhoto(page);

    await page.reload();

    const figure = getControl(page, 'Front of the body, 1 spot', 'img');
    await expect(figure.getByTestId('body-point-dot')).toHaveText('1');
    await pressControl(page, 'Left elbow, 1 photo');
    const row = getControl(page, /^Photo, \d+ \w+ \d{4}, \d+:\d\d, Before the cream$/);
    await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 480);
  });

  test('deleting a photo deletes its files', async ({ page }) => {
    await openAddPhoto(page);
    await takePhoto(page);
    await acceptAndSavePhoto(page);

    await pressControl(page, /^Photo,/);
    await pressControl(page, 'Delete photo');
    await pressControl(page, 'Delete photo and spot');

    await expect(getVisibleText(page, 'Start a picture history')).toBeVisible();
    expect(await listStoredImages(page)).toEqual([]);
  });
});

test('acceptance 8: with the camera denied, Add photo shows the settings message', async ({
  page,
}) => {
  await openAddPhoto(page);

  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await expect(getControl(page, 'Open settings')).toBeVisible();
  await expect(getControl(page, 'Choose from gallery')).toBeEnabled();
});

test('a gallery photo is stored upright, downscaled and without EXIF data', async ({ page }) => {
  await openAddPhoto(page);
  await pickGalleryFile(page, await createJpegWithExif(page, { width: 2400, height: 1200 }));

  await acceptAndSavePhoto(page);

  expect(await listStoredImages(page)).toEqual([
    { width: 1024, height: 2048, hasExif: false },
    { width: 240, height: 480, hasExif: false },
  ]);
});

test('dragging a crop handle crops the stored photo', async ({ page }) => {
  await openAddPhoto(page);
  await pickGalleryFile(page, await createJpegWithExif(page, { width: 1000, height: 1000 }));

  await dragCropHandle(page, 0.5);
  await acceptAndSavePhoto(page);

  const [image] = await listStoredImages(page);
  expect(image!.width / 1000).toBeCloseTo(0.5, 1);
});

test.describe('the viewer', () => {
  // With reduced motion, Reanimated would skip the zoom animation.
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test.beforeEach(async ({ page }) => {
    await signIn(page, 'oneWeek');
    await pressControl(page, 'Photos', 'tab');
    await getControl(page, /^Photo,/)
      .first()
      .click();
    await expect.poll(() => measureScale(page)).toBe(1);
  });

  function getViewport(page: Page) {
    return getControl(page, /^Photo,/, 'img');
  }

  async function measureScale(page: Page) {
    const { width } = (await getViewport(page).locator('img').boundingBox())!;
    return width / page.viewportSize()!.width;
  }

  test('zooms in on a press of Zoom in', async ({ page }) => {
    await pressControl(page, 'Zoom in');

    await expect.poll(() => measureScale(page)).toBe(2);
  });

  test('zooms in on a pinch', async ({ page }) => {
    await pinchViewport(page, 4);

    await expect.poll(() => measureScale(page)).toBeGreaterThan(2);
  });

  test('toggles the zoom on a double tap', async ({ page }) => {
    await getViewport(page).dblclick();
    await expect.poll(() => measureScale(page)).toBe(3);

    await getViewport(page).dblclick();

    await expect.poll(() => measureScale(page)).toBe(1);
  });
});
