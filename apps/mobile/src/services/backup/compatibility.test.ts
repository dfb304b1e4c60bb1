import fs from 'node:fs';
import path from 'node:path';

import { BACKUP_FORMAT_VERSION } from '@psolace/core/backup';
import { openDiaryStorage, readDiarySnapshot, restoreArchive } from '@test/diary-storage';
import { getDatabasePath } from '@test/sqlite-engine';
import { openTestDatabase } from '@test/test-diary';
import { strFromU8, unzipSync } from 'fflate';

import migrations from '@/db/migrations/statements.json';
import { getDiaryFileName } from '@/db/open-diary-database';
import { readDiaryTables } from '@/db/repositories/diary-tables';

const FIXTURES_DIRECTORY = path.join(__dirname, '../../../test/fixtures');
const fixtureNames = fs
  .readdirSync(FIXTURES_DIRECTORY)
  .filter((name) => name.startsWith('schema-'));

it('has a fixture of the current schema and format (npm run create-fixture)', () => {
  expect(fixtureNames).toContain(`schema-${migrations.length}-format-${BACKUP_FORMAT_VERSION}`);
});

describe.each(fixtureNames)('the fixture %s', (fixtureName) => {
  const archive = fs.readFileSync(path.join(FIXTURES_DIRECTORY, fixtureName, 'export.zip'));
  const files = unzipSync(archive);
  const { tables } = JSON.parse(strFromU8(files['diary.json']!));
  const { userId } = tables.profiles[0];

  it('has a database that opens with all of its rows', async () => {
    fs.copyFileSync(
      path.join(FIXTURES_DIRECTORY, fixtureName, 'diary.db'),
      getDatabasePath(getDiaryFileName(userId)),
    );

    expect(await readDiaryTables(await openTestDatabase(userId))).toMatchObject(tables);
  });

  it('has an export that restores with all of its rows', async () => {
    const storage = await openDiaryStorage(userId);

    await restoreArchive(storage, archive);

    expect(await readDiaryTables(storage.database)).toMatchObject(tables);
  });

  it('has an export that restores with all of its photo files', async () => {
    const storage = await openDiaryStorage(userId);
    const expected = Object.keys(files)
      .filter((filePath) => filePath.startsWith('photos/'))
      .sort()
      .map((filePath) => Buffer.from(files[filePath]!).toString('base64'));

    await restoreArchive(storage, archive);

    expect(Object.values((await readDiarySnapshot(storage)).photoFiles)).toEqual(expected);
  });
});
