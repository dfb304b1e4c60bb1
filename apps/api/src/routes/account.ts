import { z } from 'zod';

import { newPasswordSchema, passwordSchema, userSchema } from '../schemas/accounts.js';
import { assertPassword, isCurrentPasswordRequired, setPassword } from '../services/passwords.js';
import { serializeUser } from '../services/users.js';
import { defineRoute } from './define-route.js';
import { sessionGuard } from './guards.js';

export const ACCOUNT_ROUTES = [
  defineRoute(
    {
      method: 'get',
      path: '/account',
      operationId: 'getAccount',
      summary: 'Read the signed-in user',
      guard: sessionGuard,
      status: 200,
      response: userSchema,
    },
    (_dependencies, { caller }) => serializeUser(caller.user),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/account',
      operationId: 'deleteAccount',
      summary: 'Delete the account with its profile, tips and sessions',
      guard: sessionGuard,
      status: 204,
    },
    ({ repositories }, { caller }) => repositories.users.delete(caller.user),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/account/password',
      operationId: 'getPasswordRequirements',
      summary: 'Read whether this session needs the current password to set a new one',
      guard: sessionGuard,
      status: 200,
      response: z
        .object({ currentPasswordRequired: z.boolean() })
        .meta({ id: 'PasswordRequirements' }),
    },
    (_dependencies, { caller }) => ({ currentPasswordRequired: isCurrentPasswordRequired(caller) }),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/account/password',
      operationId: 'setPassword',
      summary: 'Set or change the password and end every other session',
      guard: sessionGuard,
      body: z
        .object({ password: newPasswordSchema, currentPassword: passwordSchema.optional() })
        .meta({ id: 'PasswordChange' }),
      status: 200,
      response: userSchema,
      errors: ['incorrect_password', 'rate_limited'],
    },
    (dependencies, { caller, body }) => setPassword(dependencies, caller, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/account/password/check',
      operationId: 'checkPassword',
      summary: 'Check the password without creating a session',
      guard: sessionGuard,
      body: z.object({ password: passwordSchema }),
      status: 204,
      errors: ['incorrect_password', 'rate_limited'],
    },
    (dependencies, { caller, body }) =>
      assertPassword(dependencies, caller, { password: body.password, field: 'password' }),
  ),
];
