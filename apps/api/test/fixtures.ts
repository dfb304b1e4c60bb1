/* eslint-disable no-empty-pattern -- Vitest reads the dependencies of a fixture from its pattern. */
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { inject, onTestFinished, test, vi } from 'vitest';

import { createTemporaryDatabase, type TemporaryDatabase } from '../dev/databases.js';
import { createInMemoryRepositories } from '../dev/in-memory/repositories.js';
import { type SmtpInbox, startSmtpInbox } from '../dev/smtp-inbox.js';
import { createApp } from '../src/app.js';
import { rateLimits, signInCodes, users } from '../src/db/schema.js';
import { createMysqlStorage } from '../src/db/storage.js';
import type { Dependencies, Storage } from '../src/dependencies.js';
import { type HttpServer, startHttpServer } from '../src/http-server.js';
import { createLogger } from '../src/logger.js';
import { createSmtpMailer, type Mailer } from '../src/mail/mailer.js';
import { createRateLimiters } from '../src/services/rate-limits.js';
import { TestApi } from './test-api.js';

interface Fixtures {
  mysql: TemporaryDatabase;
  storage: Storage;
  inbox: SmtpInbox;
  /** Starts another instance on the same storage. */
  startApi: (overrides?: Partial<Dependencies>) => Promise<TestApi>;
  api: TestApi;
}

export function createLoopbackMailer(port: number): Mailer {
  return createSmtpMailer(`smtp://127.0.0.1:${port}`, 'codes@example.com');
}

/** Moves `Date` forward for the rest of the test. Timers keep running in real time. */
export function advanceClock(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

export const it = test.extend<Fixtures>({
  mysql: [
    async ({}, provide) => {
      const mysql = await createTemporaryDatabase();
      await provide(mysql);
      await mysql.drop();
    },
    { scope: 'file' },
  ],

  storage:
    inject('storageType') === 'mysql'
      ? async ({ mysql }, provide) => {
          for (const table of [users, signInCodes, rateLimits]) await mysql.database.delete(table);
          await provide(createMysqlStorage(mysql));
        }
      : ({}, provide) =>
          provide({
            repositories: createInMemoryRepositories(),
            rateLimiters: createRateLimiters((options) => new RateLimiterMemory(options)),
          }),

  inbox: async ({}, provide) => {
    const inbox = await startSmtpInbox();
    await provide(inbox);
    await inbox.close();
  },

  startApi: async ({ storage, inbox }, provide) => {
    const servers: HttpServer[] = [];
    await provide(async (overrides) => {
      const app = createApp({
        ...storage,
        mailer: createLoopbackMailer(inbox.port),
        logger: createLogger('silent'),
        contactEmail: 'moderators@example.com',
        trustedProxyCount: 0,
        ...overrides,
      });
      const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
      servers.push(server);
      return new TestApi(`http://127.0.0.1:${server.port}`, storage.repositories, inbox);
    });
    await Promise.all(servers.map((server) => server.close()));
  },

  api: async ({ startApi }, provide) => {
    await provide(await startApi());
  },
});
