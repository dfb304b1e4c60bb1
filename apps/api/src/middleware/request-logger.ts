import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** An allowlist: the URL, headers, body and client address can each identify a person. */
function describeRequest(request: Request, response: Response, responseTime: number): object {
  const route = request.route as { path: string } | undefined;
  return { method: request.method, route: route?.path, status: response.statusCode, responseTime };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: (request, response, { responseTime }: { responseTime: number }) =>
      describeRequest(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }: { responseTime: number }) =>
      describeRequest(request, response, responseTime),
  });
}
