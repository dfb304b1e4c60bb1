import { databaseEnvironmentSchema, loadEnvironment } from '../config.js';
import { applyMigrations } from '../db/migrations.js';
import { runDatabaseCommand } from './database-command.js';

const { DATABASE_URL } = loadEnvironment(databaseEnvironmentSchema);

process.exitCode = await runDatabaseCommand(DATABASE_URL, async ({ database, databaseName }) => {
  await applyMigrations(database);
  console.log(`Database ${databaseName} is up to date.`);
});
