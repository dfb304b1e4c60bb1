import { blockedUserSchema, idParamsSchema } from '../schemas/community.js';
import { createPageSchema, pageQuerySchema } from '../schemas/pages.js';
import { readPage } from '../services/pages.js';
import { blockUser } from '../services/profiles.js';
import { defineRoute } from './define-route.js';
import { addWriteLimit, memberGuard, sessionGuard } from './guards.js';

export const BLOCK_ROUTES = [
  defineRoute(
    {
      method: 'get',
      path: '/blocks',
      operationId: 'listBlockedUsers',
      summary: 'List the users that the signed-in user blocks',
      guard: sessionGuard,
      query: pageQuerySchema,
      status: 200,
      response: createPageSchema(blockedUserSchema).meta({ id: 'BlockedUserPage' }),
    },
    ({ repositories }, { caller, query }) =>
      readPage(query, (range) => repositories.blocks.list(caller.user.id, range)),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/blocks/:id',
      operationId: 'blockUser',
      summary: 'Block a user, which hides each of the two from the other',
      guard: addWriteLimit(memberGuard),
      params: idParamsSchema,
      status: 204,
      errors: ['forbidden', 'not_found'],
    },
    ({ repositories }, { caller, params }) => blockUser(repositories, caller.user.id, params.id),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/blocks/:id',
      operationId: 'unblockUser',
      summary: 'Unblock a user',
      guard: addWriteLimit(sessionGuard),
      params: idParamsSchema,
      status: 204,
    },
    ({ repositories }, { caller, params }) => repositories.blocks.delete(caller.user.id, params.id),
  ),
];
