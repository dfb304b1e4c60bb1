import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const MAX_CAPTURE_HEIGHT = 8000;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scope = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
    const scrollViews = [...scope.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

async function expectNoAxeViolation(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    // This rule is about scrolling a web page with the Tab key. A phone scrolls any scroll view.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}`),
  );
  expect.soft(descriptions, `axe violations on ${name}`).toEqual([]);
}

/**
 * Saves the screen, with all of its scrolling content, in light and dark to
 * `screenshots/<project>/<name>-<scheme>.png`. At 390 pt it also checks both with axe.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const projectName = test.info().project.name;
  const viewport = page.viewportSize()!;
  const height = Math.min(MAX_CAPTURE_HEIGHT, viewport.height + (await measureHiddenHeight(page)));
  await page.setViewportSize({ ...viewport, height });

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await page.screenshot({
      path: `screenshots/${projectName}/${name}-${colorScheme}.png`,
      animations: 'disabled',
    });
    if (projectName === 'screens-390') await expectNoAxeViolation(page, `${name}-${colorScheme}`);
  }
  await page.setViewportSize(viewport);
}
