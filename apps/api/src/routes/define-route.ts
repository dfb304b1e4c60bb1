import type { Request, RequestHandler } from 'express';
import pTimeout from 'p-timeout';
import type { z } from 'zod';

import type { Dependencies } from '../dependencies.js';
import { ApiError, type ErrorCode } from '../errors.js';
import type { Guard } from './guards.js';

// A stalled MySQL or SMTP connection raises no error. The app aborts its request after 15 s.
const RESPONSE_TIMEOUT_MS = 12_000;
const TIMEOUT_ERROR = new ApiError('service_unavailable', {
  message: `The request took longer than ${RESPONSE_TIMEOUT_MS} ms.`,
});

type InputSchema<Input> = z.ZodObject & z.ZodType<Input>;

interface RouteContract<Caller, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  guard: Guard<Caller>;
  params?: InputSchema<Params>;
  query?: InputSchema<Query>;
  body?: InputSchema<Body>;
  status: 200 | 201 | 204;
  response?: z.ZodType<Result>;
  /** The codes that the handler throws, beyond those of the guard and of validation. */
  errors?: ErrorCode[];
}

export interface Route extends RouteContract<unknown, unknown, unknown, unknown, unknown> {
  createHandler: (dependencies: Dependencies) => RequestHandler;
}

function parseInput<Input>(
  schema: z.ZodType<Input> | undefined,
  input: unknown,
  inputName: string,
): Input {
  // Without a schema, Input is inferred as unknown.
  if (!schema) return undefined as Input;

  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = String(issue?.path[0] ?? inputName);
  throw new ApiError('invalid_request', { field, message: issue && `${field}: ${issue.message}` });
}

/** One contract validates the request, types the handler and produces the OpenAPI operation. */
export function defineRoute<Caller, Params, Query, Body, Result = void>(
  contract: RouteContract<Caller, Params, Query, Body, Result>,
  handleRequest: (
    dependencies: Dependencies,
    request: { caller: Caller; params: Params; query: Query; body: Body },
  ) => NoInfer<Result> | Promise<NoInfer<Result>>,
): Route {
  async function processRequest(dependencies: Dependencies, request: Request): Promise<Result> {
    return handleRequest(dependencies, {
      caller: await contract.guard.authorizeRequest(dependencies, request),
      params: parseInput<Params>(contract.params, request.params, 'path'),
      query: parseInput<Query>(contract.query, request.query, 'query'),
      body: parseInput<Body>(contract.body, request.body, 'body'),
    });
  }

  return {
    ...contract,
    createHandler: (dependencies) => async (request, response) => {
      const result = await pTimeout(processRequest(dependencies, request), {
        milliseconds: RESPONSE_TIMEOUT_MS,
        message: TIMEOUT_ERROR,
      });
      response.status(contract.status).json(result);
    },
  };
}
