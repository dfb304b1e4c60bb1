import closeWithGrace from 'close-with-grace';

import { createApp } from './app.js';
import { loadEnvironment, serverEnvironmentSchema } from './config.js';
import { connectDatabase } from './db/connection.js';
import { createMysqlStorage } from './db/storage.js';
import { startHttpServer } from './http-server.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import { scheduleCleanup } from './services/cleanup.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const environment = loadEnvironment(serverEnvironmentSchema);
const logger = createLogger(environment.LOG_LEVEL);
const connection = connectDatabase(environment.DATABASE_URL);
const storage = createMysqlStorage(connection);

const app = createApp({
  ...storage,
  mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
  logger,
  contactEmail: environment.CONTACT_EMAIL,
  trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
});
const server = await startHttpServer(app, { host: environment.HOST, port: environment.PORT });
const cleanupTimer = scheduleCleanup(storage.repositories, logger);

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err: error, signal }) => {
  if (error) logger.error({ error }, 'Shutting down after an uncaught error');
  else logger.info({ signal }, 'Shutting down');

  clearInterval(cleanupTimer);
  await server.close();
  await connection.pool.end();
});
logger.info({ port: server.port }, 'Listening');
