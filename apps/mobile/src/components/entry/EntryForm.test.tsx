import type { DailyEntry } from '@psolace/core/entries';
import { buildDailyEntry } from '@psolace/core/testing/entries';
import { enterText, pressControl, saveAllClearEntry, setSlider } from '@test/interactions';
import { launchDiary, navigateTo, restartApp, TODAY } from '@test/render-app';
import { sqliteEngine } from '@test/sqlite-engine';
import { screen } from '@testing-library/react-native';

import * as FieldLabelModule from '@/components/ui/FieldLabel';
import { findEntry } from '@/db/repositories/entries';
import { dailyEntries } from '@/db/schema';

function openNewEntry() {
  return launchDiary({ href: `/entry/${TODAY}` });
}

function openStoredEntry(overrides: Partial<DailyEntry>) {
  const entry = buildDailyEntry(overrides);
  return launchDiary({
    href: `/entry/${entry.date}`,
    insertData: (database) => database.insert(dailyEntries).values(entry),
  });
}

describe('saving', () => {
  it('acceptance 5: keeps an entry saved without a server across a restart', async () => {
    await openNewEntry();
    await saveAllClearEntry();

    await restartApp();

    expect(screen.getByText('Today is logged')).toBeOnTheScreen();
  });

  it('refuses an entry with an unrated symptom and names it', async () => {
    const database = await openNewEntry();
    await pressControl('All clear: skin');

    await pressControl('Save');

    expect(screen.getByText('Check joint pain.')).toBeOnTheScreen();
    expect(await findEntry(database, TODAY)).toBeNull();
  });

  it('stores untouched wellbeing and lifestyle fields as null', async () => {
    const database = await openNewEntry();

    await saveAllClearEntry();

    expect(await findEntry(database, TODAY)).toMatchObject({
      mood: null,
      stress: null,
      sleepHours: null,
      sleepQuality: null,
      alcoholUnits: null,
      exerciseMinutes: null,
      smoked: null,
    });
  });

  it('reads a decimal comma in sleep hours', async () => {
    const database = await openNewEntry();
    await enterText('Sleep hours', ' 7,5 ');

    await saveAllClearEntry();

    expect(await findEntry(database, TODAY)).toMatchObject({ sleepHours: 7.5 });
  });

  it.each([
    ['Sleep hours', '25', 'Enter 24 or less.'],
    ['Sleep hours', '7.2', 'Round to the nearest 0.5.'],
    ['Exercise minutes', 'lots', 'Enter a number, using digits only.'],
  ])('explains why %s cannot be %s', async (label, text, message) => {
    await openNewEntry();
    await enterText(label, text);

    await saveAllClearEntry();

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('stores the joints chosen in the picker', async () => {
    const database = await openStoredEntry({ jointSwelling: true });
    await pressControl(/^Swollen joints/);
    await pressControl('Right ring finger', 'checkbox');
    await pressControl('Done');

    await pressControl('Save');

    expect(await findEntry(database, TODAY)).toMatchObject({ swollenJoints: ['right.ringFinger'] });
  });

  it('treats a typed tag as the preset that it spells', async () => {
    await openNewEntry();
    await pressControl('Add your own tag');
    await enterText('Tag', '  COLD   Weather ');

    await pressControl('Add tag');

    expect(screen.getByRole('checkbox', { name: 'Cold weather' })).toBeChecked();
  });

  it('keeps the form and says so when the save fails', async () => {
    await openNewEntry();
    await enterText('Note', 'Itchy night');
    sqliteEngine.failurePattern = /insert into "daily_entries"/;

    await saveAllClearEntry();

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Itchy night');
  });
});

describe('drafts', () => {
  it('restores unsaved input after a restart', async () => {
    await openNewEntry();
    await setSlider('Itching', 4);

    await restartApp();
    await navigateTo(`/entry/${TODAY}`);

    expect(screen.getByRole('adjustable', { name: 'Itching' })).toHaveAccessibilityValue({
      now: 4,
    });
  });

  it('returns to the stored entry when the draft is discarded', async () => {
    await openStoredEntry({ note: 'Stored' });
    await enterText('Note', 'Unsaved');
    await pressControl('Close');
    await pressControl('Edit entry');

    await pressControl('Discard changes');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stored');
  });

  it.each(['Save', 'Close'])('leaves no draft of an unchanged entry after %s', async (label) => {
    await openStoredEntry({});
    await pressControl(label);

    await pressControl('Edit entry');

    expect(screen.queryByText('These changes are not saved yet.')).toBeNull();
  });
});

describe('deleting', () => {
  it('removes the entry', async () => {
    const database = await openStoredEntry({});

    await pressControl('Delete entry');

    expect(await findEntry(database, TODAY)).toBeNull();
  });

  it('restores the entry on Undo', async () => {
    const database = await openStoredEntry({ itching: 6, note: 'Keep me' });
    await pressControl('Delete entry');

    await pressControl('Undo');

    expect(await findEntry(database, TODAY)).toMatchObject({ itching: 6, note: 'Keep me' });
  });
});

describe('outside the edit window', () => {
  it('shows an old entry without Save', async () => {
    await openStoredEntry({ date: '2026-12-09', note: 'Old note' });

    expect(screen.getByText('Old note')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('shows the answer that no high-impact site was affected', async () => {
    await openStoredEntry({ date: '2026-12-09', highImpactSites: [] });

    expect(screen.getByText('None')).toBeOnTheScreen();
  });

  it('refuses a future date', async () => {
    await launchDiary({ href: '/entry/2027-01-10' });

    expect(screen.getByText('This day is still to come')).toBeOnTheScreen();
  });

  it('treats an impossible date as an unknown page', async () => {
    await launchDiary({ href: '/entry/2027-02-30' });

    expect(screen.getByText('This page does not exist')).toBeOnTheScreen();
  });
});

it('re-renders no other field when one slider moves', async () => {
  const fieldLabelSpy = jest.spyOn(FieldLabelModule, 'FieldLabel');
  await openNewEntry();
  fieldLabelSpy.mockClear();

  await setSlider('Scaling', 3);

  expect(new Set(fieldLabelSpy.mock.calls.map(([props]) => props.label))).toEqual(
    new Set(['Scaling']),
  );
});
