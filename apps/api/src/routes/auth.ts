import { z } from 'zod';

import {
  codeSchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  sessionSchema,
} from '../schemas/accounts.js';
import { signInWithPassword, signUp } from '../services/passwords.js';
import { sendCode, signInWithCode } from '../services/sign-in-codes.js';
import { defineRoute } from './define-route.js';
import { sessionGuard, signInGuard } from './guards.js';

export const AUTH_ROUTES = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/signup',
      operationId: 'signUp',
      summary: 'Create an account with an unverified address',
      guard: signInGuard,
      body: z.object({ email: emailSchema, password: newPasswordSchema }),
      status: 201,
      response: sessionSchema,
      errors: ['email_taken'],
    },
    (dependencies, { body }) => signUp(dependencies, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/login',
      operationId: 'signInWithPassword',
      summary: 'Sign in with a password',
      guard: signInGuard,
      body: z.object({ email: emailSchema, password: passwordSchema }),
      status: 200,
      response: sessionSchema,
      errors: ['invalid_credentials'],
    },
    (dependencies, { body }) => signInWithPassword(dependencies, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/code',
      operationId: 'sendCode',
      summary: 'Mail a one-time code',
      guard: signInGuard,
      body: z.object({ email: emailSchema }),
      status: 204,
    },
    (dependencies, { body }) => sendCode(dependencies, body.email),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/verify',
      operationId: 'signInWithCode',
      summary: 'Sign in with a code, or with a bearer token confirm the address of its account',
      guard: signInGuard,
      body: z.object({ email: emailSchema, code: codeSchema }),
      status: 200,
      response: sessionSchema,
      errors: ['invalid_code'],
    },
    (dependencies, { body, caller }) => signInWithCode(dependencies, body, caller.token),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/logout',
      operationId: 'signOut',
      summary: 'End the current session',
      guard: sessionGuard,
      status: 204,
    },
    ({ repositories }, { caller }) => repositories.sessions.delete(caller.tokenHash),
  ),
];
