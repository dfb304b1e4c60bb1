import closeWithGrace from 'close-with-grace';

import { createApp } from './app.js';
import { loadEnvironment, serverEnvironmentSchema } from './config.js';
import { connectDatabase } from './db/connection.js';
import { createMysqlRateLimiter } from './db/rate-limiter.js';
import { startHttpServer } from './http-server.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import { createMysqlRepositories } from './repositories/mysql/index.js';
import { scheduleCleanup } from './services/cleanup.js';
import { createRateLimiters } from './services/rate-limits.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const environment = loadEnvironment(serverEnvironmentSchema);
const logger = createLogger(environment.LOG_LEVEL);
const connection = connectDatabase(environment.DATABASE_URL);
const repositories = createMysqlRepositories(connection.database);

const app = createApp({
  repositories,
  rateLimiters: createRateLimiters((options) => createMysqlRateLimiter(connection, options)),
  mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
  logger,
  contactEmail: environment.CONTACT_EMAIL,
  trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
});
const server = await startHttpServer(app, { host: environment.HOST, port: environment.PORT });
const cleanupTimer = scheduleCleanup(repositories, logger);

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err: error, signal }) => {
  if (error) logger.error({ error }, 'Shutting down after an uncaught error');
  else logger.info({ signal }, 'Shutting down');

  clearInterval(cleanupTimer);
  await server.close();
  await connection.pool.end();
});
logger.info({ port: server.port }, 'Listening');
