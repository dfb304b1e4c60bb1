import { signIn } from './support/accounts';
import { enterText, getControl, getVisibleText, pressControl } from './support/controls';
import { expect, test } from './support/test';

const NOTE_CARD_NAME = /\d{4}: /;

test('a note is added, edited, deleted and restored with Undo', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Notes');

  await pressControl(page, 'Add note');
  await enterText(page, 'Note', 'Ask about nails');
  await pressControl(page, 'Save');

  await pressControl(page, /Ask about nails$/);
  await enterText(page, 'Note', 'Ask about <b>nails</b> & scalp');
  await pressControl(page, 'Save');

  await pressControl(page, /scalp$/);
  await pressControl(page, 'Delete note');
  await expect(getVisibleText(page, 'No notes yet')).toBeVisible();

  await pressControl(page, 'Undo');
  await expect(getVisibleText(page, 'Ask about <b>nails</b> & scalp')).toBeVisible();
});

test('a list of 5,000 notes mounts only the rows near the viewport', async ({ page }) => {
  await signIn(page, 'tenYears');
  await pressControl(page, 'Notes');
  const cards = getControl(page, NOTE_CARD_NAME);
  const newestName = await cards.first().getAttribute('aria-label');

  await cards.first().hover();
  await page.mouse.wheel(0, 200_000);

  await expect(getControl(page, newestName!)).toBeHidden();
  await expect(cards.first()).toBeVisible();
  expect(await cards.count()).toBeLessThan(40);
});

test('scrolling to the end of the list loads the notes of earlier months', async ({ page }) => {
  await signIn(page, 'tenYears');
  await pressControl(page, 'Notes');
  await getControl(page, NOTE_CARD_NAME).first().hover();
  const monthNames = new Set<string>();

  // The first page spans at most two months.
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    const name = await getControl(page, NOTE_CARD_NAME).first().getAttribute('aria-label');
    monthNames.add(/\w+ \d{4}: /.exec(name!)![0]);
    expect(monthNames.size).toBeGreaterThan(2);
  }).toPass();
});
