import { expoSqlite } from '@/adapters/sqlite';

import { createDatabaseHandle, type Database } from './database';
import { migrateDatabase } from './migrate';

const FIRST_MIGRATION = ['CREATE TABLE items (name TEXT)', "INSERT INTO items VALUES ('stored')"];

let database: Database;

beforeEach(async () => {
  ({ database } = createDatabaseHandle(await expoSqlite.openConnection('migrations.db')));
  await migrateDatabase(database, [FIRST_MIGRATION]);
});

it('applies only the migrations that are new', async () => {
  await migrateDatabase(database, [FIRST_MIGRATION, ['ALTER TABLE items ADD size DEFAULT 1']]);

  expect(await database.values('SELECT * FROM items')).toEqual([['stored', 1]]);
});

it('rolls back every statement of a migration that fails', async () => {
  const migrations = [FIRST_MIGRATION, ['DELETE FROM items', 'INVALID STATEMENT']];

  await expect(migrateDatabase(database, migrations)).rejects.toThrow();

  expect(await database.values('SELECT * FROM items')).toEqual([['stored']]);
});

it('rejects a database of a later app version', async () => {
  await expect(migrateDatabase(database, [])).rejects.toThrow('user_version 1 is newer');
});
