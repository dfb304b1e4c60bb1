import { createMysqlRepositories } from '../src/repositories/mysql/index.js';
import { DEV_DATABASE_URL, prepareDatabase } from './databases.js';
import { startDevServer } from './dev-server.js';

function exitWithDatabaseHelp(error: unknown): never {
  console.error(
    `Cannot prepare the database on MySQL at ${new URL(DEV_DATABASE_URL).host} (${String(error)}).\n` +
      'Start MySQL, or set DATABASE_URL=mysql://user:password@host:3306/psolace_dev',
  );
  process.exit(1);
}

const { database } = await prepareDatabase(DEV_DATABASE_URL).catch(exitWithDatabaseHelp);
await startDevServer(createMysqlRepositories(database));
