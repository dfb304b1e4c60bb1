import { describe, expect } from 'vitest';

import { expectError } from '../../test/assertions.js';
import { it } from '../../test/fixtures.js';
import { ROUTES } from './index.js';

const PUBLIC_PATHS = [
  '/health',
  '/operator',
  '/auth/signup',
  '/auth/login',
  '/auth/code',
  '/auth/verify',
];
const SESSION_ROUTES = ROUTES.filter(({ path }) => !PUBLIC_PATHS.includes(path));
const MEMBER_ROUTES = [
  { method: 'get', path: '/profiles' },
  { method: 'get', path: '/profiles/:id' },
  { method: 'post', path: '/profiles/:id/report' },
  { method: 'get', path: '/tips' },
  { method: 'post', path: '/tips' },
  { method: 'put', path: '/tips/:id' },
  { method: 'post', path: '/tips/:id/report' },
  { method: 'put', path: '/blocks/:id' },
] as const;

describe('without a token', () => {
  it.for(SESSION_ROUTES)('$method $path answers 401', async ({ method, path }, { api }) => {
    expectError(await api.client[method](path), 401, 'unauthenticated');
  });

  it('GET /health answers ok', async ({ api }) => {
    expect((await api.client.get('/health')).body).toEqual({ status: 'ok' });
  });

  it('GET /operator returns the contact address', async ({ api }) => {
    const response = await api.client.get('/operator');

    expect(response.body).toEqual({ contactEmail: 'moderators@example.com' });
  });
});

describe('with an unpublished profile', () => {
  it.for(MEMBER_ROUTES)('$method $path answers 403', async ({ method, path }, { api }) => {
    const { client } = await api.createMember({ published: false });

    expectError(await client[method](path), 403, 'profile_unpublished');
  });
});

describe('without a profile', () => {
  it('GET /tips answers 403', async ({ api }) => {
    const { client } = await api.signUp();

    expectError(await client.get('/tips'), 403, 'profile_unpublished');
  });
});

describe('with a suspended account', () => {
  it.for(MEMBER_ROUTES)('$method $path answers 403', async ({ method, path }, { api, storage }) => {
    const { client, user } = await api.createMember();

    await storage.repositories.users.setSuspended(user.id, true);

    expectError(await client[method](path), 403, 'account_suspended');
  });

  it('sign-in succeeds', async ({ api, storage }) => {
    const { user } = await api.signUp();

    await storage.repositories.users.setSuspended(user.id, true);

    expect((await api.signInWithPassword(user.email)).user).toEqual(user);
  });
});
