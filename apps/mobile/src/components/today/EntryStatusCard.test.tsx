import { buildDailyEntry } from '@psolace/core/testing/entries';
import { pressControl, setSlider } from '@test/interactions';
import { launchDiary, TODAY } from '@test/render-app';
import { sqliteEngine } from '@test/sqlite-engine';
import { screen } from '@testing-library/react-native';

import { findEntry } from '@/db/repositories/entries';
import { dailyEntries } from '@/db/schema';

const COPY_LABEL = 'Same symptoms as yesterday';

const yesterdayEntry = buildDailyEntry({
  date: '2027-01-08',
  itching: 7,
  nailChanges: true,
  jointSwelling: true,
  swollenJoints: ['left.knee'],
  sleepHours: 6,
  alcoholUnits: 3,
  triggerTags: ['infection'],
  sideEffects: 'Stinging',
  note: 'Long day',
});

function launchWithYesterday() {
  return launchDiary({
    insertData: (database) => database.insert(dailyEntries).values(yesterdayEntry),
  });
}

it('copies symptoms, nails and swelling in one tap', async () => {
  const database = await launchWithYesterday();

  await pressControl(COPY_LABEL);

  expect(await findEntry(database, TODAY)).toMatchObject({
    itching: 7,
    nailChanges: true,
    jointSwelling: true,
    swollenJoints: ['left.knee'],
  });
});

it('copies no wellbeing, lifestyle, treatment or note', async () => {
  const database = await launchWithYesterday();

  await pressControl(COPY_LABEL);

  expect(await findEntry(database, TODAY)).toMatchObject({
    sleepHours: null,
    alcoholUnits: null,
    triggerTags: [],
    sideEffects: null,
    note: null,
  });
});

it('removes the copy on Undo', async () => {
  const database = await launchWithYesterday();
  await pressControl(COPY_LABEL);

  await pressControl('Undo');

  expect(await findEntry(database, TODAY)).toBeNull();
});

it('returns an unsaved rating to the form on Undo', async () => {
  await launchWithYesterday();
  await pressControl('Log today');
  await setSlider('Itching', 2);
  await pressControl('Close');
  await pressControl(COPY_LABEL);

  await pressControl('Undo');
  await pressControl('Log today');

  expect(screen.getByRole('adjustable', { name: 'Itching' })).toHaveAccessibilityValue({ now: 2 });
});

it('says so when the copy cannot be saved', async () => {
  await launchWithYesterday();
  sqliteEngine.failurePattern = /insert into "daily_entries"/;

  await pressControl(COPY_LABEL);

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

it('offers no copy when yesterday is not logged', async () => {
  await launchDiary();

  expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: COPY_LABEL })).toBeNull();
});
