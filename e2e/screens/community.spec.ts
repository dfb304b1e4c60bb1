import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { signIn, signUp } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import {
  confirmAddress,
  createMember,
  createTip,
  getCard,
  openCommunityAs,
  openTipMenu,
} from '../support/community';
import { enterText, getControl, getVisibleText, pressControl } from '../support/controls';
import { API_URL } from '../support/environment';
import { test } from '../support/in-memory-server';
import { expect, test as realServerTest } from '../support/test';

const LONG_PROFILE = {
  displayName: 'Maximiliane-Josephine Lindgren',
  bio: 'Living with stiff mornings and long winters. '.repeat(6),
  email: 'maximiliane.josephine.lindgren.community@mail.example.org',
};

/** Makes opening a `mailto:` URL fail, as it does on a phone without a mail app. */
async function rejectMailtoUrls(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.URL = class extends URL {
      constructor(url: string | URL, base?: string | URL) {
        if (String(url).startsWith('mailto:')) throw new Error('No app handles mailto: URLs');
        super(url, base);
      }
    };
  });
}

async function captureAfterText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(getVisibleText(page, text)).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, name);
}

realServerTest('joining the community', async ({ page }) => {
  const { email } = await signUp(page);
  await pressControl(page, 'See how it works');
  await captureAfterText(page, 'What stays private', 'community-invitation');
  await pressControl(page, 'Continue');
  await captureAfterText(page, 'E-mail me a code', 'confirm-address');

  await confirmAddress(page, email);
  await pressControl(page, 'Show an e-mail address', 'switch');
  await enterText(page, 'Public e-mail address', 'sam@');
  await pressControl(page, 'Publish profile');
  await captureAfterText(page, /^Enter an e-mail address/, 'community-publish-invalid');

  await page.goto('/account/password');
  await captureAfterText(page, 'New password', 'password-after-code');
});

test('tips, people and profiles', async ({ page }) => {
  test.slow();
  await signIn(page, 'eightWeeks');
  await pressControl(page, 'Community', 'tab');
  await captureAfterText(page, /in the fridge/, 'community-tips');
  await openTipMenu(page, 'foam grips');
  await captureAfterText(page, 'Report tip', 'community-tip-menu');
  await pressControl(page, 'Report tip');
  await captureAfterText(page, 'Report this tip?', 'community-report');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Community profile');
  await captureAfterText(page, 'moderators@example.com', 'community-own-profile');
  await pressControl(page, 'Back');

  await pressControl(page, 'People', 'radio');
  await captureAfterText(page, 'hello.maja@example.org', 'community-people');
  await pressControl(page, /^Maja,/);
  await captureAfterText(page, /cotton pyjamas/, 'community-profile');

  await pressControl(page, 'More options');
  await pressControl(page, 'Block Maja');
  await pressControl(page, 'Block');
  await expect(getVisibleText(page, 'Maja blocked')).toBeVisible();
  await page.goto('/community/blocked');
  await captureAfterText(page, 'Unblock', 'community-blocked');
  await pressControl(page, 'Unblock Maja');
  await captureAfterText(page, 'You have not blocked anyone', 'community-blocked-empty');
});

test('long names and addresses', async ({ page, server }) => {
  const member = await createMember(LONG_PROFILE, server.url);
  await createTip(member, 'Warm water first, then a slow stretch for every finger. '.repeat(5));
  await openCommunityAs(page, member);
  await pressControl(getCard(page, 'Warm water'), /^Maximiliane/);
  await captureAfterText(page, /^Tips by/, 'community-profile-long');
  await openTipMenu(page, 'Warm water');
  await captureAfterText(page, 'Delete tip', 'community-own-tip-menu');
  await pressControl(page, 'Edit tip');
  await captureAfterText(page, 'Save changes', 'community-edit-tip');

  await page.goto('/community/profile');
  await pressControl(page, 'Unpublish profile');
  await captureAfterText(page, 'Unpublish your profile?', 'community-unpublish');

  await page.goto('/account/password');
  await enterText(page, 'Current password', 'not the password');
  await enterText(page, 'New password', 'a new password');
  await pressControl(page, 'Save password');
  await captureAfterText(page, 'That password is not right.', 'password-refused');
});

test('connection faults', async ({ page, server }) => {
  test.slow();
  await signIn(page, 'eightWeeks');
  await expect(getControl(page, 'Community', 'tab')).toBeVisible();
  await server.setFault('offline');
  await pressControl(page, 'Community', 'tab');
  await captureAfterText(page, 'No connection', 'community-offline');

  await server.setFault('timeout');
  await pressControl(page, 'Retry');
  await captureScreen(page, 'community-loading');
  await captureAfterText(page, 'This is taking too long', 'community-timeout');

  await server.setFault('offline');
  await pressControl(page, 'Share what helps you');
  await enterText(page, 'Your tip', 'Cotton gloves over hand cream at night.');
  await pressControl(page, 'Post tip');
  await captureAfterText(page, /^No connection\./, 'community-post-failed');

  await server.setFault('403');
  await pressControl(page, 'Back');
  await captureAfterText(page, 'No access', 'community-forbidden');
});

test('rate-limited, empty and suspended lists', async ({ page }) => {
  await signIn(page, 'eightWeeks');
  const mockLists = (status: number, json: object) =>
    page.route(`${API_URL}/{tips,profiles}`, (route) => route.fulfill({ status, json }));

  await mockLists(429, { error: { code: 'rate_limited' } });
  await pressControl(page, 'Community', 'tab');
  await captureAfterText(page, 'Time for a short break', 'community-rate-limited');

  await mockLists(200, { items: [], nextCursor: null });
  await pressControl(page, 'Retry');
  await captureAfterText(page, 'No tips yet', 'community-empty');

  await mockLists(403, { error: { code: 'account_suspended' } });
  await pressControl(page, 'People', 'radio');
  await captureAfterText(page, 'Your access is suspended', 'community-suspended');
});

test('a hidden profile, and one that is gone', async ({ page }) => {
  await signIn(page, 'eightWeeks');
  await page.route(`${API_URL}/profile`, (route) =>
    route.fulfill({
      json: { displayName: 'Sam', diagnosis: 'both', bio: '', published: true, hidden: true },
    }),
  );
  await page.goto('/community/profile');
  await getVisibleText(page, 'moderators@example.com').waitFor();
  await captureAfterText(page, 'A moderator has hidden your profile', 'community-profile-hidden');

  await pressControl(page, 'Back');
  await pressControl(page, 'Community', 'tab');
  await captureAfterText(page, /in the fridge/, 'community-tips-hidden-profile');

  await page.goto(`/community/people/${randomUUID()}`);
  await captureAfterText(page, 'No longer available', 'community-profile-gone');

  await page.route(`${API_URL}/tips`, (route) =>
    route.fulfill({ status: 403, json: { error: { code: 'profile_unpublished' } } }),
  );
  await page.goto('/');
  await pressControl(page, 'Community', 'tab');
  await captureAfterText(page, 'Your profile is not published', 'community-not-published');
});

test('contacting and blocking a member with a long name', async ({ page, server }) => {
  await createMember(LONG_PROFILE, server.url);
  await signIn(page, 'eightWeeks');
  await pressControl(page, 'Community', 'tab');
  await pressControl(page, 'People', 'radio');
  await pressControl(page, 'Psoriatic arthritis', 'checkbox');
  await captureAfterText(page, LONG_PROFILE.email, 'community-people-long');

  await rejectMailtoUrls(page);
  await pressControl(page, /^Contact Maximiliane/);
  await captureAfterText(page, 'No mail app found', 'community-no-mail-app');
  await pressControl(page, 'Close');

  await pressControl(page, /^Maximiliane/);
  await captureAfterText(page, /has not shared a tip yet/, 'community-profile-no-tips');
  await pressControl(page, 'More options');
  await captureAfterText(page, 'Report profile', 'community-profile-menu');
  await pressControl(page, /^Block Maximiliane/);
  await captureAfterText(page, /^You will no longer see/, 'community-block');

  await pressControl(page, 'Block');
  await getVisibleText(page, / blocked$/).waitFor();
  await page.goto('/community/blocked');
  await captureAfterText(page, 'Unblock', 'community-blocked-long');
});

test('a loaded feed without a connection', async ({ page, context }) => {
  await signIn(page, 'eightWeeks');
  await pressControl(page, 'Community', 'tab');
  await getVisibleText(page, /in the fridge/).waitFor();

  await context.setOffline(true);
  await captureAfterText(page, /^No connection\./, 'community-offline-loaded');
});
