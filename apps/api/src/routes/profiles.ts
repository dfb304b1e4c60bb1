import { z } from 'zod';

import {
  diagnosisSchema,
  idParamsSchema,
  ownProfileSchema,
  profileInputSchema,
  publicProfileSchema,
} from '../schemas/community.js';
import { createPageSchema, pageQuerySchema } from '../schemas/pages.js';
import { readPage } from '../services/pages.js';
import { getVisibleProfile, reportProfile, saveProfile } from '../services/profiles.js';
import { defineRoute } from './define-route.js';
import { addWriteLimit, memberGuard, sessionGuard } from './guards.js';

export const PROFILE_ROUTES = [
  defineRoute(
    {
      method: 'get',
      path: '/profile',
      operationId: 'getOwnProfile',
      summary: 'Read the profile of the signed-in user, which is null before the first save',
      guard: sessionGuard,
      status: 200,
      response: z.union([ownProfileSchema, z.null()]),
    },
    async ({ repositories }, { caller }) =>
      (await repositories.profiles.findByUserId(caller.user.id)) ?? null,
  ),
  defineRoute(
    {
      method: 'put',
      path: '/profile',
      operationId: 'saveProfile',
      summary: 'Publish, edit or unpublish the profile of the signed-in user',
      guard: addWriteLimit(sessionGuard),
      body: profileInputSchema,
      status: 200,
      response: ownProfileSchema,
      errors: ['email_unverified', 'account_suspended'],
    },
    ({ repositories }, { caller, body }) => saveProfile(repositories, caller.user, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/profiles',
      operationId: 'listProfiles',
      summary: 'List published profiles, newest first',
      guard: memberGuard,
      query: pageQuerySchema.extend({ diagnosis: diagnosisSchema.optional() }),
      status: 200,
      response: createPageSchema(publicProfileSchema).meta({ id: 'ProfilePage' }),
    },
    ({ repositories }, { caller, query }) =>
      readPage(query, (range) =>
        repositories.profiles.listVisible(caller.user.id, range, query.diagnosis),
      ),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/profiles/:id',
      operationId: 'getProfile',
      summary: 'Read a published profile by user id',
      guard: memberGuard,
      params: idParamsSchema,
      status: 200,
      response: publicProfileSchema,
      errors: ['not_found'],
    },
    ({ repositories }, { caller, params }) =>
      getVisibleProfile(repositories, caller.user.id, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/profiles/:id/report',
      operationId: 'reportProfile',
      summary: 'Report a profile to the operator',
      guard: addWriteLimit(memberGuard),
      params: idParamsSchema,
      status: 204,
      errors: ['forbidden', 'not_found'],
    },
    ({ repositories }, { caller, params }) =>
      reportProfile(repositories, caller.user.id, params.id),
  ),
];
