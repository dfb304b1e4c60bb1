import { signIn, waitForToday } from './support/accounts';
import { getCard } from './support/community';
import { enterText, getControl, getVisibleText, pressControl } from './support/controls';
import { test } from './support/in-memory-server';
import { expect } from './support/test';

const SEEDED_TIP = 'moisturiser in the fridge';

test.beforeEach(async ({ page }) => {
  await signIn(page, 'eightWeeks');
  await expect(getControl(page, 'Community', 'tab')).toBeVisible();
});

test('an unreachable server shows "No connection" until Retry succeeds', async ({
  page,
  server,
}) => {
  await server.setFault('offline');
  await pressControl(page, 'Community', 'tab');
  await expect(getVisibleText(page, 'No connection')).toBeVisible();

  await server.setFault('none');
  await pressControl(page, 'Retry');

  await expect(getCard(page, SEEDED_TIP)).toBeVisible();
});

test('an unanswered request shows a spinner and then Retry', async ({ page, server }) => {
  await server.setFault('timeout');

  await pressControl(page, 'Community', 'tab');

  await expect(getControl(page, 'Loading', 'progressbar')).toBeVisible();
  await expect(getVisibleText(page, 'This is taking too long')).toBeVisible({ timeout: 30_000 });
  await expect(getControl(page, 'Retry')).toBeVisible();
});

test('a 403 shows that access is refused', async ({ page, server }) => {
  await server.setFault('403');

  await pressControl(page, 'Community', 'tab');

  await expect(getVisibleText(page, 'No access')).toBeVisible();
});

test('a 401 returns to Welcome, which still opens the diary', async ({ page, server }) => {
  await server.setFault('401');

  await pressControl(page, 'Community', 'tab');

  await expect(getVisibleText(page, 'Your session has ended')).toBeVisible();
  await pressControl(page, 'Continue to my diary');
  await waitForToday(page);
});

test('Retry posts the text of a failed post', async ({ page, server }) => {
  await pressControl(page, 'Community', 'tab');
  await pressControl(page, 'Share what helps you');
  await enterText(page, 'Your tip', 'Cotton gloves at night');
  await server.setFault('offline');
  await pressControl(page, 'Post tip');
  await expect(getVisibleText(page, /^No connection/)).toBeVisible();

  await server.setFault('none');
  await pressControl(page, 'Retry');

  await expect(getCard(page, 'Cotton gloves at night')).toHaveCount(1);
});
