import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { hasMysqlErrorCode, isDatabaseUnavailable } from '../db/errors.js';
import { ApiError } from '../errors.js';
import type { ErrorResponse } from '../schemas/errors.js';

const bodyParserErrorSchema = z.object({ status: z.number().min(400).max(499) });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) return new ApiError('service_unavailable');
  // The referenced account or tip was deleted while the request was in flight.
  if (hasMysqlErrorCode(error, 'ER_NO_REFERENCED_ROW_2')) return new ApiError('not_found');
  if (error instanceof URIError) {
    return new ApiError('invalid_request', {
      field: 'path',
      message: 'path: invalid percent-encoding',
    });
  }

  const bodyParserError = bodyParserErrorSchema.safeParse(error).data;
  if (!bodyParserError) return new ApiError('internal_error');
  return bodyParserError.status === 413
    ? new ApiError('payload_too_large', { field: 'body' })
    : new ApiError('invalid_request', { field: 'body', message: 'body: expected UTF-8 JSON' });
}

export function rejectUnknownRoute(): never {
  throw new ApiError('not_found', { message: 'No route matches the method and path.' });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }

    const { status, code, message, field, retryAfterSeconds } = convertToApiError(error);
    if (status >= 500) logger.error({ error }, message);
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: { code, message, field } } satisfies ErrorResponse);
  };
}
