import { buildDailyEntry } from '@psolace/core/testing/entries';
import { pressControl } from '@test/interactions';
import { flushUpdates, launchApp, launchDiary, navigateTo, TODAY } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import type { Href } from 'expo-router';

import { dailyEntries } from '@/db/schema';

const UNKNOWN_HREF = '/unknown' as Href;

async function pressTwice(name: string) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

it('opens one screen on a double tap', async () => {
  await launchDiary();

  await pressTwice('Log today');

  expect(screen.getAllByText('Daily entry', { includeHiddenElements: true })).toHaveLength(1);
});

it.each(['Save', 'Delete entry'])('closes one screen on a double tap of %s', async (name) => {
  await launchDiary({
    href: '/calendar',
    insertData: (database) => database.insert(dailyEntries).values(buildDailyEntry()),
  });
  await navigateTo(`/entry/${TODAY}`);

  await pressTwice(name);

  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
});

it('hides a sheet when another screen opens above its own', async () => {
  await launchDiary({ href: `/entry/${TODAY}` });
  await pressControl('Add your own tag');

  await navigateTo('/help');

  expect(screen.queryByText('Add tag', { includeHiddenElements: true })).toBeNull();
});

it('leads from an unknown link to Today', async () => {
  await launchDiary({ href: UNKNOWN_HREF });

  await pressControl('Go to Today');

  expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
});

it('leads from an unknown link to Welcome while signed out', async () => {
  await launchApp();
  await navigateTo(UNKNOWN_HREF);

  await pressControl('Continue');

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});
