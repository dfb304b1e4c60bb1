import { apiMock, buildErrorResponse } from '@test/api-mock';
import { listContainerFiles } from '@test/device-storage';
import { enterText, pressControl } from '@test/interactions';
import { listFiringTimes, notificationCenter } from '@test/notification-center';
import { flushUpdates, launchDiary, restartApp, TEST_TOKEN } from '@test/render-app';
import { TEST_USER } from '@test/test-diary';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { type Adapters, nativeAdapters } from '@/adapters';

const UNVERIFIED_USER = { ...TEST_USER, emailVerified: false };

async function signOut(password?: string): Promise<void> {
  await pressControl('Sign out');
  if (password) await enterText('Password', password);
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await flushUpdates();
}

async function requestDeletion(adapters?: Partial<Adapters>): Promise<void> {
  notificationCenter.permission = 'granted';
  await launchDiary({
    href: '/settings/delete-account',
    profile: { reminderTime: '20:00' },
    adapters,
  });
  expect(listFiringTimes()).not.toEqual([]);
  await pressControl('Delete my account');
  await pressControl('Delete account and diary');
}

function expectSignedOut(): void {
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
}

describe('sign-out', () => {
  it("ends the server's session", async () => {
    await launchDiary({ href: '/settings' });

    await signOut();

    expect(apiMock.history.post).toMatchObject([
      { url: '/auth/logout', headers: { Authorization: `Bearer ${TEST_TOKEN}` } },
    ]);
  });

  it('clears the decoded photos from memory', async () => {
    const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache');
    await launchDiary({ href: '/settings' });

    await signOut();

    expect(clearMemoryCache).toHaveBeenCalledTimes(1);
  });

  it('does not wait for the server', async () => {
    apiMock.onPost('/auth/logout').reply(() => new Promise(() => {}));
    await launchDiary({ href: '/settings' });

    await signOut();

    expectSignedOut();
  });

  it('does not offer the diary on Welcome when the session had already ended', async () => {
    apiMock.onPost('/auth/logout').reply(401, buildErrorResponse('unauthenticated'));
    await launchDiary({ href: '/settings' });

    await signOut();

    expectSignedOut();
  });

  it('cancels reminders', async () => {
    notificationCenter.permission = 'granted';
    await launchDiary({ href: '/settings', profile: { reminderTime: '20:00' } });
    expect(listFiringTimes()).not.toEqual([]);

    await signOut();

    expect(listFiringTimes()).toEqual([]);
  });

  it('refuses an unverified address with a wrong password', async () => {
    apiMock.onPost('/account/password/check').reply(400, buildErrorResponse('incorrect_password'));
    await launchDiary({ href: '/settings', user: UNVERIFIED_USER });

    await signOut('mistyped');

    expect(screen.getByText('That password is not right.')).toBeOnTheScreen();
  });

  it('accepts an unverified address with its password', async () => {
    apiMock.onPost('/account/password/check', { password: 'calm skin days' }).reply(204);
    await launchDiary({ href: '/settings', user: UNVERIFIED_USER });

    await signOut('calm skin days');

    expectSignedOut();
  });
});

describe('account deletion', () => {
  it('cancels reminders', async () => {
    apiMock.onDelete('/account').reply(204);

    await requestDeletion();

    expect(listFiringTimes()).toEqual([]);
  });

  describe('after a failed erase', () => {
    beforeEach(async () => {
      apiMock.onDelete('/account').reply(204);
      const deleteDatabase = jest
        .fn(nativeAdapters.sqlite.deleteDatabase)
        .mockRejectedValueOnce(new Error('disk I/O error'));
      await requestDeletion({ sqlite: { ...nativeAdapters.sqlite, deleteDatabase } });
    });

    it('offers to erase again', async () => {
      await pressControl('Erase diary');

      expect(listContainerFiles()).toEqual([]);
    });

    it('does not end a later session of the same account at the next launch', async () => {
      apiMock.onPost('/auth/login').reply(200, { token: TEST_TOKEN, user: TEST_USER });
      await pressControl('Later');
      await pressControl('Sign in');
      await enterText('E-mail address', TEST_USER.email);
      await enterText('Password', 'calm skin days');
      await pressControl('Sign in');

      await restartApp();

      expect(screen.getByText('Set up your diary')).toBeOnTheScreen();
    });
  });

  describe('after a lost response and then a 401', () => {
    beforeEach(async () => {
      apiMock.onDelete('/account').networkErrorOnce();
      await requestDeletion();
      apiMock.onAny('/account').reply(401, buildErrorResponse('unauthenticated'));
    });

    it('erases the diary when the user agrees', async () => {
      await pressControl('Retry');

      await pressControl('Erase diary');

      expect(listContainerFiles()).toEqual([]);
    });

    it('keeps the diary when the user declines', async () => {
      await pressControl('Retry');

      await pressControl('Keep my diary');
      await pressControl('Continue to my diary');

      expect(screen.getByText('Good evening, Sam')).toBeOnTheScreen();
    });

    it('asks at the next launch', async () => {
      await restartApp();

      expect(screen.getByText('Erase the diary on this phone?')).toBeOnTheScreen();
    });
  });
});
