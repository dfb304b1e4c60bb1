import { addDays } from '@psolace/core/dates';
import { buildDailyEntry } from '@psolace/core/testing/entries';
import { buildNote } from '@psolace/core/testing/notes';
import { sqliteEngine } from '@test/sqlite-engine';
import { openTestDatabase } from '@test/test-diary';

import type { Database } from '@/db/database';
import { dailyEntries, notes } from '@/db/schema';

import { searchDiaryNotes } from './notes';

const LIMIT = 3;

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

/** `texts` is sorted newest first. */
async function insertNotes(texts: string[]): Promise<void> {
  await database
    .insert(notes)
    .values(texts.map((text, index) => buildNote({ date: addDays('2027-01-09', -index), text })));
}

async function searchTexts(searchText: string): Promise<string[]> {
  return (await searchDiaryNotes(database, searchText, LIMIT)).map((note) => note.text);
}

describe('searchDiaryNotes', () => {
  it.each([
    ['another letter case', 'Left ELBOW', 'Elbow'],
    ['words in another order', 'Left elbow', 'elbow left'],
    ['a precomposed accent', 'New CRÈME', 'creme'],
    ['a combining accent', 'New cre\u0300me', 'creme'],
    ['an accent in the search text', 'New creme', 'crème'],
    ['non-ASCII letters', 'Ferie på Ærø', 'ærØ'],
    ['another script', 'Локоть чешется', 'локоть'],
    ['a typographic apostrophe', 'Couldn’t sleep', "couldn't"],
    ['GLOB metacharacters', 'Urea [10*?]', '[10*?]'],
    ['an emoji', 'Slept 🙂', '🙂'],
  ])('finds a note with %s', async (_, text, searchText) => {
    await insertNotes(['Home', text]);

    expect(await searchTexts(searchText)).toEqual([text]);
  });

  it('finds the note of an entry', async () => {
    await database.insert(dailyEntries).values(buildDailyEntry({ note: 'New crème' }));

    expect(await searchTexts('creme')).toEqual(['New crème']);
  });

  it('returns the newest matches behind many candidates that do not match', async () => {
    const matchingTexts = ['Creme 1', 'Creme 2', 'Creme 3', 'Creme 4'];
    await insertNotes([...Array(100).fill('Cröme'), ...matchingTexts]);

    expect(await searchTexts('creme')).toEqual(matchingTexts.slice(0, LIMIT));
  });

  it.each([
    ['elbow', LIMIT],
    ['holiday', 1],
    ['shampoo', 0],
  ])('searches 1,000 notes for "%s" by reading %i rows', async (searchText, expectedRowCount) => {
    await insertNotes([...Array(999).fill('Couldn’t rest the crème on my elbow'), 'Holiday']);
    sqliteEngine.statements = [];

    await searchTexts(searchText);

    expect(sqliteEngine.statements.map(({ rowCount }) => rowCount)).toEqual([expectedRowCount]);
  });
});
