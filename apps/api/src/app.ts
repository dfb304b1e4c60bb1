import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.js';
import { disableCaching } from './middleware/disable-caching.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/error-handler.js';
import { createRequestLogger } from './middleware/request-logger.js';
import { ROUTES } from './routes/index.js';

// The largest valid body is a tip of 1,000 emoji, each escaped as 12 bytes of JSON.
const BODY_SIZE_LIMIT = '16kb';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.disable('etag');

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(disableCaching);
  app.use(express.json({ limit: BODY_SIZE_LIMIT }));

  for (const route of ROUTES) app[route.method](route.path, route.createHandler(dependencies));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
