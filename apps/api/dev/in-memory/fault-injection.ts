import { Router } from 'express';
import { z } from 'zod';

import { ApiError } from '../../src/errors.js';
import { createLogger } from '../../src/logger.js';
import { createErrorHandler } from '../../src/middleware/error-handler.js';

const faultSchema = z.enum(['401', '403', 'timeout', 'offline', 'none']);

/** `PUT /dev/fault/:fault` applies a fault to every later API request, until `none`. */
export function createFaultInjector(): Router {
  const router = Router();
  let fault: z.infer<typeof faultSchema> = 'none';

  router.put('/dev/fault/:fault', (request, response) => {
    const result = faultSchema.safeParse(request.params.fault);
    if (!result.success) {
      throw new ApiError('invalid_request', {
        field: 'fault',
        message: `fault: expected one of ${faultSchema.options.join(', ')}`,
      });
    }
    fault = result.data;
    response.sendStatus(204);
  });

  router.use((request, _response, next) => {
    switch (fault) {
      case '401':
        throw new ApiError('unauthenticated');
      case '403':
        throw new ApiError('forbidden');
      case 'timeout':
        // The request stays unanswered until the client aborts it.
        return;
      case 'offline':
        request.socket.destroy();
        return;
      case 'none':
        next();
    }
  });

  return router.use(createErrorHandler(createLogger('warn')));
}
