import { z } from 'zod';

import { defineRoute } from './define-route.js';
import { publicGuard } from './guards.js';

export const SERVICE_ROUTES = [
  defineRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'checkHealth',
      summary: 'Check that the instance reaches its database',
      guard: publicGuard,
      status: 200,
      response: z.object({ status: z.literal('ok') }),
    },
    async ({ repositories }) => {
      await repositories.checkConnection();
      return { status: 'ok' as const };
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/operator',
      operationId: 'getOperator',
      summary: 'Read the contact address shown with the community guidelines',
      guard: publicGuard,
      status: 200,
      response: z.object({ contactEmail: z.email() }).meta({ id: 'Operator' }),
    },
    ({ contactEmail }) => ({ contactEmail }),
  ),
];
