import type { Profile } from '@psolace/core/profile';
import { buildProfile } from '@psolace/core/testing/profile';
import { act, render, screen } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';

import { type Adapters, nativeAdapters } from '@/adapters';
import type { User } from '@/api/types';
import { App } from '@/App';
import type { Database } from '@/db/database';
import { profiles } from '@/db/schema';
import { startSession } from '@/services/session';
import { hideSnackbar } from '@/store/snackbar';

import { sqliteEngine } from './sqlite-engine';
import { openTestDatabase, TEST_USER } from './test-diary';

export const TODAY = '2027-01-09';
export const TEST_TOKEN = 'test-token';

/** The app counts as idle after this many timer rounds without a database statement. */
const IDLE_ROUND_COUNT = 8;

interface LaunchOptions {
  /** The device's clock. Without an offset it is local time. */
  now?: string;
  adapters?: Partial<Adapters>;
}

interface DiaryOptions extends LaunchOptions {
  href?: Href;
  user?: User;
  /** Null leaves onboarding undone. */
  profile?: Partial<Profile> | null;
  insertData?: (database: Database) => PromiseLike<unknown>;
}

/** Lets pending queries, mutations and their renders finish. */
export async function flushUpdates(): Promise<void> {
  let idleRoundCount = 0;
  while (idleRoundCount < IDLE_ROUND_COUNT) {
    const statementCount = sqliteEngine.statements.length;
    await act(() => jest.advanceTimersByTimeAsync(1));
    idleRoundCount = sqliteEngine.statements.length === statementCount ? idleRoundCount + 1 : 0;
  }
}

/** Renders the app with its production adapters, on fake timers. */
export async function launchApp({
  now = `${TODAY}T18:00`,
  adapters,
}: LaunchOptions = {}): Promise<void> {
  jest.useFakeTimers({ now: new Date(now) });
  hideSnackbar();
  render(<App adapters={{ ...nativeAdapters, ...adapters }} apiUrl="https://api.example.com" />);
  await flushUpdates();
}

export async function restartApp(options?: LaunchOptions): Promise<void> {
  await flushUpdates();
  screen.unmount();
  await flushUpdates();
  await launchApp(options);
}

export async function navigateTo(href: Href): Promise<void> {
  act(() => router.push(href));
  await flushUpdates();
}

/** Launches the app signed in. Returns a second connection to the account's database. */
export async function launchDiary({
  href,
  user = TEST_USER,
  profile = {},
  insertData,
  ...launchOptions
}: DiaryOptions = {}): Promise<Database> {
  await startSession(nativeAdapters, { token: TEST_TOKEN, user });
  const database = await openTestDatabase(user.id);
  if (profile)
    await database.insert(profiles).values(buildProfile({ userId: user.id, ...profile }));
  await insertData?.(database);

  await launchApp(launchOptions);
  if (href) await navigateTo(href);
  return database;
}
