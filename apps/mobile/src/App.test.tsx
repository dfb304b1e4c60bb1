import { buildDailyEntry } from '@psolace/core/testing/entries';
import { apiMock, buildErrorResponse } from '@test/api-mock';
import { enterText, pressControl } from '@test/interactions';
import { keychain } from '@test/key-value-stores';
import { launchApp, launchDiary, restartApp, TEST_TOKEN } from '@test/render-app';
import { sqliteEngine } from '@test/sqlite-engine';
import { TEST_USER } from '@test/test-diary';
import { screen } from '@testing-library/react-native';

import { findProfile } from '@/db/repositories/profile';
import { dailyEntries } from '@/db/schema';

async function submitSignIn(email: string) {
  await launchApp();
  await pressControl('Sign in');
  await enterText('E-mail address', email);
  await enterText('Password', 'calm skin days');
  await pressControl('Sign in');
}

function launchWithTodayLogged() {
  return launchDiary({
    insertData: (database) => database.insert(dailyEntries).values(buildDailyEntry()),
  });
}

describe('sign-in', () => {
  it('sends " Sam@Example.com " as sam@example.com', async () => {
    await submitSignIn(' Sam@Example.com ');

    expect(JSON.parse(apiMock.history.post[0]?.data).email).toBe('sam@example.com');
  });

  it('leads to onboarding on the first run', async () => {
    apiMock.onPost('/auth/login').reply(200, { token: TEST_TOKEN, user: TEST_USER });

    await submitSignIn(TEST_USER.email);

    expect(screen.getByText('Set up your diary')).toBeOnTheScreen();
  });

  it('explains a wrong password', async () => {
    apiMock.onPost('/auth/login').reply(401, buildErrorResponse('invalid_credentials'));

    await submitSignIn(TEST_USER.email);

    expect(screen.getByText(/do not match/)).toBeOnTheScreen();
  });

  it('shows "No connection" with Retry when the server is unreachable', async () => {
    apiMock.onPost('/auth/login').networkError();

    await submitSignIn(TEST_USER.email);

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  it('creates the profile', async () => {
    const database = await launchDiary({ profile: null });
    await enterText('Display name', '  Åsa ');
    await pressControl('Psoriatic arthritis', 'radio');
    await pressControl('Continue');
    await pressControl('Continue');

    await pressControl('Start my diary');

    expect(await findProfile(database)).toMatchObject({
      displayName: 'Åsa',
      diagnosis: 'psa',
      reminderTime: null,
    });
  });

  it('shows what is missing beside each field', async () => {
    await launchDiary({ profile: null });

    await pressControl('Continue');

    expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose one to continue.')).toBeOnTheScreen();
  });
});

describe('launch', () => {
  it('shows Today while the server does not answer', async () => {
    apiMock.onAny().reply(() => new Promise(() => {}));

    await launchWithTodayLogged();

    expect(screen.getByText('Today is logged')).toBeOnTheScreen();
  });

  it('opens the diary from Welcome after the session has ended', async () => {
    await launchWithTodayLogged();
    keychain.clear();
    await restartApp();

    await pressControl('Continue to my diary');

    expect(screen.getByText('Today is logged')).toBeOnTheScreen();
  });

  it('opens the whole diary on Retry after the database failed to open', async () => {
    await launchWithTodayLogged();
    sqliteEngine.failurePattern = /user_version/;
    await restartApp();
    expect(screen.getByText('Your diary could not be opened')).toBeOnTheScreen();

    sqliteEngine.failurePattern = null;
    await pressControl('Retry');

    expect(screen.getByText('Today is logged')).toBeOnTheScreen();
  });
});
