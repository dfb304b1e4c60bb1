import { writeFile } from 'node:fs/promises';

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import { API_ERRORS, type ErrorCode } from '../src/errors.js';
import type { Route } from '../src/routes/define-route.js';
import { ROUTES } from '../src/routes/index.js';
import { errorResponseSchema } from '../src/schemas/errors.js';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

function describeJson(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

function listErrorCodes({ guard, errors = [], params, query, body }: Route): ErrorCode[] {
  const codes: ErrorCode[] = [...guard.errors, ...errors, 'service_unavailable'];
  if (params ?? query ?? body) codes.push('invalid_request');
  if (body) codes.push('payload_too_large');
  return codes;
}

function describeErrors(codes: ErrorCode[]): RouteConfig['responses'] {
  const responses: RouteConfig['responses'] = {};
  for (const status of new Set(codes.map((code) => API_ERRORS[code].status))) {
    responses[status] = {
      description: codes.filter((code) => API_ERRORS[code].status === status).join(', '),
      content: describeJson(errorResponseSchema),
    };
  }
  return responses;
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, operationId, summary, guard, params, query, body, status, response } =
    route;
  return {
    method,
    path: path.replaceAll(/:(\w+)/g, '{$1}'),
    operationId,
    summary,
    security: guard.errors.includes('unauthenticated') ? [{ bearerToken: [] }] : [],
    request: { params, query, body: body && { required: true, content: describeJson(body) } },
    responses: {
      [status]: { description: 'Success', content: response && describeJson(response) },
      ...describeErrors(listErrorCodes(route)),
    },
  };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
for (const route of ROUTES) registry.registerPath(describeRoute(route));

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Psolace API', version: '1.0.0' },
});
await writeFile(OUTPUT_FILE, `${JSON.stringify(document, null, 2)}\n`);
