import cors from 'cors';
import express, { type RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { createApp } from '../src/app.js';
import { listenerEnvironmentSchema, loadEnvironment } from '../src/config.js';
import { startHttpServer } from '../src/http-server.js';
import { createLogger } from '../src/logger.js';
import { createSmtpMailer, type MailMessage } from '../src/mail/mailer.js';
import type { Repositories } from '../src/repositories/index.js';
import { emailSchema } from '../src/schemas/accounts.js';
import { createRateLimiters } from '../src/services/rate-limits.js';
import { seedRepositories } from './seed.js';
import { startSmtpInbox } from './smtp-inbox.js';
import { TEST_LOGINS } from './test-logins.js';

// An end-to-end run signs in hundreds of times from one IP address.
const RATE_LIMIT_POINTS = 100_000;

function printMessage({ to, subject }: MailMessage): void {
  console.log(`Mail to ${to}: ${subject}`);
}

/** Seeds `repositories` and serves the API on them, behind `middleware`. */
export async function startDevServer(
  repositories: Repositories,
  middleware: RequestHandler[] = [],
): Promise<void> {
  const { HOST, PORT } = loadEnvironment(listenerEnvironmentSchema);
  await seedRepositories(repositories);
  const inbox = await startSmtpInbox(printMessage);

  const app = express();
  // The browser preview runs on another origin. Phones need no CORS.
  app.use(cors({ exposedHeaders: 'Retry-After' }));
  app.get('/dev/inbox', (request, response) => {
    const code = inbox.findLatestCode(emailSchema.catch('').parse(request.query.email));
    response.status(code === undefined ? 404 : 200).json({ code });
  });
  app.use(
    ...middleware,
    createApp({
      repositories,
      rateLimiters: createRateLimiters(
        (options) => new RateLimiterMemory({ ...options, points: RATE_LIMIT_POINTS }),
      ),
      mailer: createSmtpMailer(`smtp://127.0.0.1:${inbox.port}`, 'Psolace <codes@example.com>'),
      logger: createLogger('warn'),
      contactEmail: 'moderators@example.com',
      trustedProxyCount: 0,
    }),
  );

  const { port } = await startHttpServer(app, { host: HOST, port: PORT });
  console.log(`API listening on port ${port}. Test logins:`);
  console.table(TEST_LOGINS, ['email', 'password']);
}
