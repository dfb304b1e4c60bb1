import { setAppState } from '@test/app-state';
import { pressControl, saveAllClearEntry } from '@test/interactions';
import { flushUpdates, launchDiary, restartApp } from '@test/render-app';
import { setTimeZone } from '@test/time-zone';
import { act, screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { dailyEntries } from '@/db/schema';

const MINUTE_MS = 60_000;

async function logToday(now: string) {
  const database = await launchDiary({ now });
  await pressControl('Log today');
  await saveAllClearEntry();
  return database;
}

async function returnToAppAt(now: string) {
  await setAppState('background');
  jest.setSystemTime(new Date(now));
  await setAppState('active');
  await flushUpdates();
}

async function advanceMinutes(minuteCount: number) {
  await act(() => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS));
  await flushUpdates();
}

async function listEntryDates(database: Database) {
  return (await database.select().from(dailyEntries)).map((entry) => entry.date);
}

it('keeps an entry on its date after the phone moves from Berlin to Los Angeles', async () => {
  await logToday('2027-01-09T00:30');

  setTimeZone('America/Los_Angeles');
  await restartApp({ now: '2027-01-10T09:00' });

  expect(screen.getByRole('button', { name: /^Saturday.*score/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Friday.*not logged/ })).toBeOnTheScreen();
});

it('shows an entry saved at 08:00 in Chicago as today’s at 23:30', async () => {
  setTimeZone('America/Chicago');
  await logToday('2027-01-09T08:00-06:00');

  await returnToAppAt('2027-01-09T23:30-06:00');

  expect(screen.getByText('Today is logged')).toBeOnTheScreen();
});

it('shows the new day after a night in the background', async () => {
  await logToday('2027-01-09T21:00');

  await returnToAppAt('2027-01-10T07:00');

  expect(screen.getByText(/^Sunday/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
});

it('shows the new day at midnight while the app is open', async () => {
  await launchDiary({ now: '2027-01-09T23:59' });

  await advanceMinutes(1);

  expect(screen.getByText(/^Sunday/)).toBeOnTheScreen();
});

it('stores a form opened at 23:58 and saved at 00:02 under the date it shows', async () => {
  const database = await launchDiary({ now: '2027-01-09T23:58' });
  await pressControl('Log today');
  await advanceMinutes(4);

  await saveAllClearEntry();

  expect(await listEntryDates(database)).toEqual(['2027-01-09']);
});
