import { z } from 'zod';

import { idParamsSchema, idSchema, tipSchema, tipTextSchema } from '../schemas/community.js';
import { createPageSchema, pageQuerySchema } from '../schemas/pages.js';
import { readPage } from '../services/pages.js';
import { deleteTip, editTip, postTip, reportTip } from '../services/tips.js';
import { defineRoute } from './define-route.js';
import { addWriteLimit, memberGuard, sessionGuard } from './guards.js';

export const TIP_ROUTES = [
  defineRoute(
    {
      method: 'get',
      path: '/tips',
      operationId: 'listTips',
      summary: 'List tips, newest first',
      guard: memberGuard,
      query: pageQuerySchema.extend({ authorId: idSchema.optional() }),
      status: 200,
      response: createPageSchema(tipSchema).meta({ id: 'TipPage' }),
    },
    ({ repositories }, { caller, query }) =>
      readPage(query, (range) =>
        repositories.tips.listVisible(caller.user.id, range, query.authorId),
      ),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/tips',
      operationId: 'postTip',
      summary: 'Post a tip; a repeated id never creates a second one',
      guard: addWriteLimit(memberGuard),
      body: z.object({ id: idSchema, text: tipTextSchema }).meta({ id: 'TipInput' }),
      status: 201,
      response: tipSchema,
      errors: ['forbidden'],
    },
    ({ repositories }, { caller, body }) => postTip(repositories, caller.user.id, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/tips/:id',
      operationId: 'editTip',
      summary: 'Edit an own tip',
      guard: addWriteLimit(memberGuard),
      params: idParamsSchema,
      body: z.object({ text: tipTextSchema }),
      status: 200,
      response: tipSchema,
      errors: ['forbidden', 'not_found'],
    },
    ({ repositories }, { caller, params, body }) =>
      editTip(repositories, caller.user.id, { id: params.id, text: body.text }),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/tips/:id',
      operationId: 'deleteTip',
      summary: 'Delete an own tip',
      guard: addWriteLimit(sessionGuard),
      params: idParamsSchema,
      status: 204,
      errors: ['forbidden', 'not_found'],
    },
    ({ repositories }, { caller, params }) => deleteTip(repositories, caller.user.id, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/tips/:id/report',
      operationId: 'reportTip',
      summary: 'Report a tip; reports by 3 users hide it',
      guard: addWriteLimit(memberGuard),
      params: idParamsSchema,
      status: 204,
      errors: ['forbidden', 'not_found'],
    },
    ({ repositories }, { caller, params }) => reportTip(repositories, caller.user.id, params.id),
  ),
];
