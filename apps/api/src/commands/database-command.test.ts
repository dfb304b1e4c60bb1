import { expect, onTestFinished, vi } from 'vitest';

import { it } from '../../test/fixtures.js';
import { startDatabaseProxy } from '../../test/tcp-proxy.js';
import { applyMigrations } from '../db/migrations.js';
import { runDatabaseCommand } from './database-command.js';

function runMigrations(databaseUrl: string): Promise<number> {
  return runDatabaseCommand(databaseUrl, ({ database }) => applyMigrations(database));
}

it('returns exit code 0 after the command', async ({ mysql }) => {
  expect(await runMigrations(mysql.url)).toBe(0);
});

it('fails with one line when MySQL is unreachable', async ({ mysql }) => {
  const proxy = await startDatabaseProxy(mysql.url);
  const printError = vi.spyOn(console, 'error').mockReturnValue();
  onTestFinished(() => {
    printError.mockRestore();
  });
  proxy.stop();

  expect(await runMigrations(proxy.url)).toBe(1);
  expect(printError).toHaveBeenCalledExactlyOnceWith(
    `Cannot connect to MySQL at 127.0.0.1:${proxy.port} (ECONNREFUSED). Check DATABASE_URL.`,
  );
});
