import { buildDailyEntry } from '@psolace/core/testing/entries';
import { buildNote } from '@psolace/core/testing/notes';
import { pickDateOrTime } from '@test/date-time-picker';
import { enterText, pressControl } from '@test/interactions';
import { flushUpdates, launchDiary, navigateTo, restartApp, TODAY } from '@test/render-app';
import { sqliteEngine } from '@test/sqlite-engine';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { findNote, listDiaryNotes } from '@/db/repositories/notes';
import { dailyEntries, notes } from '@/db/schema';

const storedNote = buildNote({ date: '2027-01-05', text: 'Ask about nails' });

function openNewNote(): Promise<Database> {
  return launchDiary({ href: '/notes/new' });
}

function openNoteList(): Promise<Database> {
  return launchDiary({
    href: '/notes',
    insertData: async (database) => {
      await database.insert(notes).values(storedNote);
      await database.insert(dailyEntries).values(buildDailyEntry({ note: 'Slept badly' }));
    },
  });
}

async function saveText(text: string): Promise<void> {
  await enterText('Note', text);
  await pressControl('Save');
}

async function pickNoteDate(date: string): Promise<void> {
  await pressControl(/^Date,/);
  pickDateOrTime(new Date(`${date}T12:00`));
}

describe('saving', () => {
  it('stores trimmed text under today’s date', async () => {
    const database = await openNewNote();

    await saveText('  Slept well \n');

    expect(await listDiaryNotes(database)).toMatchObject([{ date: TODAY, text: 'Slept well' }]);
  });

  it('stores a picked earlier date', async () => {
    const database = await openNewNote();
    await pickNoteDate('2026-06-01');

    await saveText('Diagnosed');

    expect(await listDiaryNotes(database)).toMatchObject([{ date: '2026-06-01' }]);
  });

  it('refuses a future date', async () => {
    await openNewNote();
    await pickNoteDate('2027-01-10');

    await saveText('Check-up');

    expect(screen.getByText('Choose today or an earlier day.')).toBeOnTheScreen();
  });

  it.each([
    ['blank text', '  ', 'This is needed to continue.'],
    ['2,001 characters', 'a'.repeat(2001), 'Use at most 2,000 characters.'],
  ])('refuses %s', async (_, text, expectedError) => {
    await openNewNote();

    await saveText(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('stores one note for a double press', async () => {
    const database = await openNewNote();
    await enterText('Note', 'Slept well');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Save');

    expect(await listDiaryNotes(database)).toHaveLength(1);
  });

  it('reports a failure', async () => {
    await openNewNote();
    sqliteEngine.failurePattern = /insert into "notes"/;

    await saveText('Slept well');

    expect(screen.getByText(/^This could not be saved/)).toBeOnTheScreen();
  });

  it('keeps the text after a failure', async () => {
    await openNewNote();
    sqliteEngine.failurePattern = /insert into "notes"/;

    await saveText('Slept well');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept well');
  });
});

describe('draft', () => {
  it('survives a restart', async () => {
    await openNewNote();
    await enterText('Note', 'Unfinished');

    await restartApp();
    await navigateTo('/notes/new');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unfinished');
  });

  it('is deleted by a save', async () => {
    await openNewNote();
    await saveText('Slept well');

    await navigateTo('/notes/new');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('does not backdate a later note when it is blank', async () => {
    const database = await openNewNote();
    await enterText('Note', ' ');
    await restartApp({ now: '2027-01-20T09:00' });
    await navigateTo('/notes/new');

    await saveText('Slept well');

    expect(await listDiaryNotes(database)).toMatchObject([{ date: '2027-01-20' }]);
  });

  it('does not return after it is discarded', async () => {
    await openNoteList();
    await pressControl(/Ask about nails/);
    await enterText('Note', 'Unfinished');
    await pressControl('Close');
    await pressControl(/Ask about nails/);

    await pressControl('Discard changes');
    await pressControl('Close');
    await pressControl(/Ask about nails/);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ask about nails');
  });
});

describe('list', () => {
  it('shows an edit in place of the old text', async () => {
    await openNoteList();
    await pressControl(/Ask about nails/);

    await saveText('Ask about scalp');

    expect(screen.getByText(/^Ask about/)).toHaveTextContent('Ask about scalp');
  });

  it('opens one editor on a double tap', async () => {
    await openNoteList();
    const card = screen.getByRole('button', { name: /Ask about nails/ });

    fireEvent.press(card);
    fireEvent.press(card);
    await flushUpdates();
    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'Add note' })).toBeOnTheScreen();
  });

  it('drops a deleted note', async () => {
    await openNoteList();
    await pressControl(/Ask about nails/);

    await pressControl('Delete note');

    expect(screen.queryByText('Ask about nails')).toBeNull();
  });

  it('restores a deleted note unchanged on Undo', async () => {
    const database = await openNoteList();
    await pressControl(/Ask about nails/);
    await pressControl('Delete note');

    await pressControl('Undo');

    expect(await findNote(database, storedNote.id)).toEqual(storedNote);
  });

  it('opens the daily entry of an entry note', async () => {
    await openNoteList();

    await pressControl(/Slept badly/);

    expect(screen.getByRole('heading', { name: 'Daily entry' })).toBeOnTheScreen();
  });

  it('shows only the notes that match the search text', async () => {
    await openNoteList();

    await enterText('Search notes', ' SLEPT ');

    expect(screen.getByRole('button', { name: /2027: / })).toHaveAccessibleName(/Slept badly$/);
  });

  it('shows a note that was added during a search', async () => {
    await openNoteList();
    await enterText('Search notes', 'nails');
    await pressControl('Add note');

    await saveText('New shampoo');

    expect(screen.getByText('New shampoo')).toBeOnTheScreen();
  });
});

it('shows the not-found screen for an unknown id', async () => {
  await launchDiary({ href: '/notes/unknown' });

  expect(screen.getByText('This page does not exist')).toBeOnTheScreen();
});
