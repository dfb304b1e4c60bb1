import { expect, type Page } from '@playwright/test';

import { getControl, pressControl } from './controls';

/** `x` and `y` are fractions of the figure's width and height. */
export async function tapFigure(
  page: Page,
  side: 'Front' | 'Back',
  x: number,
  y: number,
): Promise<void> {
  const figure = getControl(page, new RegExp(`^${side} of the body`), 'img');
  const { width, height } = (await figure.boundingBox())!;
  await figure.click({ position: { x: x * width, y: y * height } });
}

export async function takePhoto(page: Page): Promise<void> {
  // In a browser, expo-camera reports ready before its video element has a frame.
  const haveEnoughData = 4;
  await expect(page.locator('video')).toHaveJSProperty('readyState', haveEnoughData);
  await pressControl(page, 'Take photo');
}

/** Returns a JPEG file of a red patch on skin. */
export async function drawJpeg(
  page: Page,
  size: { width: number; height: number },
): Promise<Buffer> {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    const center = [width / 2, height / 2] as const;
    const gradient = context.createRadialGradient(...center, width / 8, ...center, width / 3);
    gradient.addColorStop(0, '#C9706A');
    gradient.addColorStop(1, '#E2B498');
    context.fillStyle = gradient;
    context.fillRect(0, 0, width, height);
    return canvas.toDataURL('image/jpeg');
  }, size);
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

export async function pickGalleryFile(page: Page, bytes: Uint8Array): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose from gallery');
  await (
    await fileChooser
  ).setFiles({ name: 'photo', mimeType: 'image/jpeg', buffer: Buffer.from(bytes) });
}

/** Drags the top-left crop handle by `fraction` of the way to the opposite corner. */
export async function dragCropHandle(page: Page, fraction: number): Promise<void> {
  const handle = page.getByTestId('crop-top-left');
  await handle.hover();
  const start = (await handle.boundingBox())!;
  const end = (await page.getByTestId('crop-bottom-right').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(
    start.x + start.width / 2 + fraction * (end.x - start.x),
    start.y + start.height / 2 + fraction * (end.y - start.y),
    { steps: 25 },
  );
  await page.mouse.up();
}

/** Moves two touch points apart, about the viewport's centre, to `factor` times their distance. */
export async function pinchViewport(page: Page, factor: number): Promise<void> {
  const { width, height } = page.viewportSize()!;
  const startOffset = 40;
  const session = await page.context().newCDPSession(page);
  for (let offset = startOffset; offset <= startOffset * factor; offset += 4) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === startOffset ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((x, id) => ({ id, x: width / 2 + x, y: height / 2 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
