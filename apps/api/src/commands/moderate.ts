import { databaseEnvironmentSchema, loadEnvironment } from '../config.js';
import { createMysqlRepositories } from '../repositories/mysql/index.js';
import { runDatabaseCommand } from './database-command.js';
import { createModerationProgram } from './moderation-program.js';

const { DATABASE_URL } = loadEnvironment(databaseEnvironmentSchema);

process.exitCode = await runDatabaseCommand(DATABASE_URL, ({ database }) =>
  createModerationProgram(createMysqlRepositories(database), console.log).parseAsync(),
);
