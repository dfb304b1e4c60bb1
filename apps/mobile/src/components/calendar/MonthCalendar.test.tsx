import { buildDailyEntry, buildSymptomRatings } from '@psolace/core/testing/entries';
import { pressControl, saveAllClearEntry } from '@test/interactions';
import { launchDiary } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { dailyEntries } from '@/db/schema';
import { formatDate } from '@/i18n/format';

const ENTRIES = [
  buildDailyEntry({ date: '2026-03-15', ...buildSymptomRatings(8) }),
  buildDailyEntry({ date: '2027-01-01', jointSwelling: true }),
];

function getDayLabel(date: string, state: string) {
  return `${formatDate(date, 'longDay')}, ${state}`;
}

function getDay(date: string, state: string) {
  return screen.getByRole('button', { name: getDayLabel(date, state) });
}

beforeEach(() =>
  launchDiary({
    href: '/calendar',
    insertData: (database) => database.insert(dailyEntries).values(ENTRIES),
  }),
);

it('marks a day with joint swelling as a flare day', () => {
  expect(getDay('2027-01-01', 'score 0.0, flare day')).toBeOnTheScreen();
});

it('offers no day after today', () => {
  expect(
    screen.queryByRole('button', { name: getDayLabel('2027-01-10', 'not logged') }),
  ).toBeNull();
});

it('shows an entry that was saved from one of its days', async () => {
  await pressControl(getDayLabel('2027-01-02', 'not logged'));

  await saveAllClearEntry();

  expect(getDay('2027-01-02', 'score 0.0')).toBeOnTheScreen();
});

it('opens the month that is chosen in the year grid', async () => {
  await pressControl('Year', 'radio');
  await pressControl('Previous year');

  await pressControl('March 2026, 1 day logged, 1 flare day');

  expect(getDay('2026-03-15', 'score 8.0, flare day')).toBeOnTheScreen();
});
