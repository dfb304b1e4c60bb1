import type { BrowserContext, Page } from '@playwright/test';

import { signUp, waitForToday } from './support/accounts';
import {
  confirmAddress,
  createMember,
  createTip,
  createUniqueName,
  getCard,
  openCommunityAs,
  openTipMenu,
} from './support/community';
import { enterText, getControl, getVisibleText, pressControl } from './support/controls';
import { collectPrivacyViolations, expect, test as base } from './support/test';

const test = base.extend<{ openOtherPhone: () => Promise<Page> }>({
  /** Opens the Community tab as a new member, on a separate install. */
  openOtherPhone: async ({ browser }, runTest) => {
    const contexts: BrowserContext[] = [];
    const violationLists: string[][] = [];
    await runTest(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      violationLists.push(collectPrivacyViolations(context));
      const page = await context.newPage();
      await openCommunityAs(page, await createMember());
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(violationLists.flat()).toEqual([]);
  },
});

// The tests share one feed, and each expects its own rows at the top of it.
test.describe.configure({ mode: 'default' });

async function openFirstProfileForm(page: Page, name: string): Promise<void> {
  const { email } = await signUp(page, name);
  await pressControl(page, 'See how it works');
  await pressControl(page, 'Continue');
  await confirmAddress(page, email);
}

test('acceptance 11: a second user sees no hidden e-mail and no Contact', async ({
  page,
  openOtherPhone,
}) => {
  const name = createUniqueName();
  await openFirstProfileForm(page, name);
  await pressControl(page, 'Show an e-mail address', 'switch');
  await enterText(page, 'Public e-mail address', 'hidden@example.org');
  await pressControl(page, 'Show an e-mail address', 'switch');
  await pressControl(page, 'Publish profile');
  await expect(getControl(page, 'Share what helps you')).toBeVisible();

  const otherPage = await openOtherPhone();
  await pressControl(otherPage, 'People', 'radio');

  const card = getCard(otherPage, name);
  await expect(card).toBeVisible();
  await expect(card).not.toContainText('@');
  await expect(getControl(card, /^Contact/)).toHaveCount(0);
});

test('a second user sees a shown e-mail and Contact', async ({ page, openOtherPhone }) => {
  const name = createUniqueName();
  await openFirstProfileForm(page, name);
  await pressControl(page, 'Show an e-mail address', 'switch');
  await enterText(page, 'Public e-mail address', ' Shown@Example.org ');
  await pressControl(page, 'Publish profile');

  const otherPage = await openOtherPhone();
  await pressControl(otherPage, 'People', 'radio');

  await expect(getCard(otherPage, name)).toContainText('shown@example.org');
  await expect(getControl(otherPage, `Contact ${name}`)).toBeVisible();
});

test('acceptance 12: a tip reported by 3 users disappears from the feed', async ({
  page,
  openOtherPhone,
}) => {
  test.slow();
  const author = await createMember();
  const olderTip = await createTip(author);
  const reportedTip = await createTip(author);

  for (let reportCount = 0; reportCount < 3; reportCount += 1) {
    const reporterPage = await openOtherPhone();
    await openTipMenu(reporterPage, reportedTip);
    await pressControl(reporterPage, 'Report tip');
    await pressControl(reporterPage, 'Report');
    await expect(getVisibleText(reporterPage, 'Tip reported')).toBeVisible();
  }

  await openCommunityAs(page, await createMember());
  await expect(getCard(page, olderTip)).toBeVisible();
  await expect(getCard(page, reportedTip)).toHaveCount(0);
});

test('a posted tip appears in the feed', async ({ page }) => {
  const member = await createMember();
  await openCommunityAs(page, member);

  await pressControl(page, 'Share what helps you');
  await enterText(page, 'Your tip', 'Lukewarm showers 🚿 <b>help</b>');
  await pressControl(page, 'Post tip');

  await expect(getCard(page, member.name)).toContainText('Lukewarm showers 🚿 <b>help</b>');
});

test('an own tip can be edited', async ({ page }) => {
  const member = await createMember();
  const text = await createTip(member);
  await openCommunityAs(page, member);

  await openTipMenu(page, text);
  await pressControl(page, 'Edit tip');
  await enterText(page, 'Your tip', 'A better wording');
  await pressControl(page, 'Save changes');

  await expect(getCard(page, member.name)).toContainText(/edited.*A better wording/);
});

test('an own tip can be deleted', async ({ page }) => {
  const member = await createMember();
  const text = await createTip(member);
  await openCommunityAs(page, member);

  await openTipMenu(page, text);
  await pressControl(page, 'Delete tip');
  await pressControl(page, 'Delete');

  await expect(getVisibleText(page, 'Tip deleted')).toBeVisible();
  await expect(getCard(page, text)).toHaveCount(0);
});

test('a block hides a member until it is removed in Settings', async ({ page }) => {
  const author = await createMember();
  const text = await createTip(author);
  await openCommunityAs(page, await createMember());

  await pressControl(getCard(page, text), new RegExp(`^${author.name}`));
  await pressControl(page, 'More options');
  await pressControl(page, `Block ${author.name}`);
  await pressControl(page, 'Block');
  await expect(getControl(page, 'Share what helps you')).toBeVisible();
  await expect(getCard(page, text)).toHaveCount(0);

  await page.goto('/community/blocked');
  await pressControl(page, `Unblock ${author.name}`);
  await expect(getVisibleText(page, 'You have not blocked anyone')).toBeVisible();
  await pressControl(page, 'Back');
  await pressControl(page, 'Community', 'tab');
  await expect(getCard(page, text)).toBeVisible();
});

test('the diagnosis filter lists only matching people', async ({ page }) => {
  const member = await createMember({ diagnosis: 'both' });
  const otherMember = await createMember({ diagnosis: 'psa' });
  await openCommunityAs(page, member);
  await pressControl(page, 'People', 'radio');

  await pressControl(page, 'Both', 'checkbox');

  await expect(getCard(page, member.name)).toBeVisible();
  await expect(getCard(page, otherMember.name)).toHaveCount(0);
});

test('pressing the chosen diagnosis again lists everyone', async ({ page }) => {
  const member = await createMember({ diagnosis: 'psa' });
  await openCommunityAs(page, member);
  await pressControl(page, 'People', 'radio');
  await pressControl(page, 'Both', 'checkbox');

  await pressControl(page, 'Both', 'checkbox');

  await expect(getCard(page, member.name)).toBeVisible();
});

test('unpublishing hides the Community tab', async ({ page }) => {
  await openCommunityAs(page, await createMember());

  await pressControl(page, 'Community profile');
  await pressControl(page, 'Unpublish profile');
  await pressControl(page, 'Unpublish');

  await waitForToday(page);
  await expect(getControl(page, 'Community', 'tab')).toHaveCount(0);
});

test('scrolling loads the next page of the feed', async ({ page }) => {
  const member = await createMember();
  const oldestTip = await createTip(member);
  await Promise.all(Array.from({ length: 25 }, () => createTip(member)));
  await openCommunityAs(page, member);

  await page.getByRole('article').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(getCard(page, oldestTip)).toBeVisible({ timeout: 1000 });
  }).toPass({ intervals: [0] });
});
