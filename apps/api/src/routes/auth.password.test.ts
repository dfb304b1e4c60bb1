import { describe, expect, vi } from 'vitest';

import { expectError } from '../../test/assertions.js';
import { it } from '../../test/fixtures.js';
import { PASSWORD } from '../../test/members.js';

const EMAIL = 'sam@example.com';
const CREDENTIALS = { email: EMAIL, password: PASSWORD };

describe('POST /auth/signup', () => {
  it('returns an unverified user with a password', async ({ api }) => {
    const { user } = await api.signUp(EMAIL);

    expect(user).toMatchObject({ email: EMAIL, emailVerified: false, hasPassword: true });
  });

  it('stores the password as an Argon2id hash', async ({ api, storage }) => {
    await api.signUp(EMAIL);

    const user = await storage.repositories.users.findByEmail(EMAIL);

    expect(user?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('rejects an address that has an account', async ({ api }) => {
    await api.signUp(EMAIL);

    const response = await api.client.post('/auth/signup').send(CREDENTIALS);

    expectError(response, 409, 'email_taken', 'email');
  });

  it('accepts one of several concurrent requests for an address', async ({ api }) => {
    const responses = await Promise.all(
      Array.from({ length: 3 }, () => api.client.post('/auth/signup').send(CREDENTIALS)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });
});

describe('POST /auth/login', () => {
  it('signs in " Sam@Example.com " as sam@example.com', async ({ api }) => {
    const { user } = await api.signUp(EMAIL);

    const session = await api.signInWithPassword(' Sam@Example.com ');

    expect(session.user).toEqual(user);
  });

  it('accepts a password in another Unicode normalization form', async ({ api }) => {
    await api.client.post('/auth/signup').send({ email: EMAIL, password: 'caf\u00e9 au lait' });

    const { user } = await api.signInWithPassword(EMAIL, 'cafe\u0301 au lait');

    expect(user.email).toBe(EMAIL);
  });

  it('rejects an incorrect password', async ({ api }) => {
    await api.signUp(EMAIL);

    const response = await api.client.post('/auth/login').send({ email: EMAIL, password: 'other' });

    expectError(response, 401, 'invalid_credentials');
  });

  it('rejects an unknown address with the same error', async ({ api }) => {
    const response = await api.client.post('/auth/login').send(CREDENTIALS);

    expectError(response, 401, 'invalid_credentials');
  });

  it('rejects an account without a password with the same error', async ({ api }) => {
    await api.signInWithCode(EMAIL);

    const response = await api.client.post('/auth/login').send(CREDENTIALS);

    expectError(response, 401, 'invalid_credentials');
  });

  it('rejects a password that is revoked during the comparison', async ({ api, storage }) => {
    const { users } = storage.repositories;
    const { user } = await api.signUp(EMAIL);
    const staleUser = await users.findByEmail(EMAIL);
    await users.markVerifiedAndRevokeCredentials(user.id);
    vi.spyOn(users, 'findByEmail').mockResolvedValueOnce(staleUser);

    const response = await api.client.post('/auth/login').send(CREDENTIALS);

    expectError(response, 401, 'invalid_credentials');
  });
});
