import { buildDailyEntry } from '@psolace/core/testing/entries';
import { buildNote } from '@psolace/core/testing/notes';
import { openTestDatabase } from '@test/test-diary';

import type { Database } from '@/db/database';
import { dailyEntries, notes } from '@/db/schema';

import { countDiaryNotes, insertNote, listDiaryNotes } from './notes';

describe('notes of both sources', () => {
  let database: Database;

  beforeEach(async () => {
    database = await openTestDatabase();
    await database
      .insert(notes)
      .values([
        buildNote({ date: '2027-01-02', createdAt: '2027-01-02T20:00:00.000Z', text: 'Evening' }),
        buildNote({ date: '2027-01-02', createdAt: '2027-01-02T08:00:00.000Z', text: 'Morning' }),
        buildNote({ date: '2027-01-01', createdAt: '2027-01-05T08:00:00.000Z', text: 'Backdated' }),
      ]);
    await database
      .insert(dailyEntries)
      .values([
        buildDailyEntry({ date: '2027-01-01', note: null }),
        buildDailyEntry({ date: '2027-01-02', note: 'Saturday' }),
        buildDailyEntry({ date: '2027-01-03', note: 'Sunday' }),
      ]);
  });

  it('lists notes and entry notes by date, then by creation time', async () => {
    expect(await listDiaryNotes(database)).toMatchObject([
      { source: 'note', text: 'Backdated' },
      { source: 'entry', text: 'Saturday' },
      { source: 'note', text: 'Morning' },
      { source: 'note', text: 'Evening' },
      { source: 'entry', text: 'Sunday' },
    ]);
  });

  it('limits both sources to the range', async () => {
    const diaryNotes = await listDiaryNotes(database, {
      startDate: '2027-01-02',
      endDate: '2027-01-02',
    });

    expect(diaryNotes.map((note) => note.text)).toEqual(['Saturday', 'Morning', 'Evening']);
  });

  it('counts both sources in the range', async () => {
    const range = { startDate: '2027-01-01', endDate: '2027-01-02' };

    expect(await countDiaryNotes(database, range)).toBe(4);
  });
});

describe('insertNote', () => {
  it('stores 2,000 emoji, which the length constraint counts as code points', async () => {
    const database = await openTestDatabase();
    const text = '🙂'.repeat(2000);

    await insertNote(database, { date: '2027-01-09', text });

    expect(await listDiaryNotes(database)).toMatchObject([{ text }]);
  });
});
