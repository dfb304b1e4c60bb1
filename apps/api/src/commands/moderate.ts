import { databaseEnvironmentSchema, loadEnvironment } from '../config.js';
import { connectDatabase } from '../db/connection.js';
import { createMysqlRepositories } from '../repositories/mysql/index.js';
import { createModerationProgram } from './moderation-program.js';

const { DATABASE_URL } = loadEnvironment(databaseEnvironmentSchema);
const { database, pool } = connectDatabase(DATABASE_URL);

try {
  await createModerationProgram(createMysqlRepositories(database), console.log).parseAsync();
} finally {
  await pool.end();
}
