import { databaseEnvironmentSchema, loadEnvironment } from '../config.js';
import { connectDatabase } from '../db/connection.js';
import { applyMigrations } from '../db/migrations.js';

const { DATABASE_URL } = loadEnvironment(databaseEnvironmentSchema);
const { database, databaseName, pool } = connectDatabase(DATABASE_URL);

try {
  await applyMigrations(database);
  console.log(`Database ${databaseName} is up to date.`);
} finally {
  await pool.end();
}
