// Renders the app's icon and splash images from the brand mark.
import { chromium } from '@playwright/test';

import { BRAND_GLYPH_SVG, BRAND_MARK_SVG } from '@/constants/brand';
import { lightColors } from '@/constants/colors';

import { CHROMIUM_OPTIONS } from '../e2e/support/environment';

function wrapGlyph(viewBox: string, style = ''): string {
  return `<svg viewBox="${viewBox}" style="${style}">${BRAND_GLYPH_SVG}</svg>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, svg: wrapGlyph('1 3 46 46', `background: ${lightColors.primary}`) },
  // Android shows only the middle two thirds of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, svg: wrapGlyph('-10 -8 68 68') },
  {
    name: 'notification-icon',
    size: 96,
    svg: wrapGlyph('6 8 36 36', 'filter: brightness(0) invert(1)'),
  },
  { name: 'splash-icon', size: 512, svg: BRAND_MARK_SVG },
];

const browser = await chromium.launch(CHROMIUM_OPTIONS);
for (const { name, size, svg } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
  await page.screenshot({ path: `apps/mobile/assets/${name}.png`, omitBackground: true });
}
await browser.close();
