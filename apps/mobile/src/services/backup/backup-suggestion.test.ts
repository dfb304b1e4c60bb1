import { buildDailyEntry } from '@psolace/core/testing/entries';
import { buildNote } from '@psolace/core/testing/notes';
import { openTestDatabase } from '@test/test-diary';

import type { Database } from '@/db/database';
import { dailyEntries, notes } from '@/db/schema';

import { dismissBackupSuggestion, isBackupDue } from './backup-suggestion';

async function createEntries(dates: string[]): Promise<Database> {
  const database = await openTestDatabase();
  await database.insert(dailyEntries).values(dates.map((date) => buildDailyEntry({ date })));
  return database;
}

describe('isBackupDue', () => {
  it.each([
    { date: '2026-12-10', lastExportDate: null, expected: false },
    { date: '2026-12-09', lastExportDate: null, expected: true },
    { date: '2026-06-01', lastExportDate: '2026-06-01', expected: false },
    { date: '2026-06-02', lastExportDate: '2026-06-01', expected: true },
  ])(
    'returns $expected for an entry of $date and lastExportDate $lastExportDate',
    async ({ date, lastExportDate, expected }) => {
      const database = await createEntries([date]);

      expect(await isBackupDue(database, lastExportDate, '2027-01-09')).toBe(expected);
    },
  );

  it('counts records other than entries', async () => {
    const database = await openTestDatabase();
    await database.insert(notes).values(buildNote({ date: '2026-12-09' }));

    expect(await isBackupDue(database, null, '2027-01-09')).toBe(true);
  });

  it('waits for another month of data after a dismissal', async () => {
    const database = await createEntries(['2026-12-01', '2027-01-10']);

    await dismissBackupSuggestion(database, '2027-01-09');

    expect(await isBackupDue(database, '2026-11-01', '2027-02-09')).toBe(false);
    expect(await isBackupDue(database, '2026-11-01', '2027-02-10')).toBe(true);
  });
});
