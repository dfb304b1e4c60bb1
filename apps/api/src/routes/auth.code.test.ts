import type { Response } from 'supertest';
import { describe, expect, vi } from 'vitest';

import { expectError } from '../../test/assertions.js';
import { advanceClock, it } from '../../test/fixtures.js';
import { PASSWORD } from '../../test/members.js';
import type { TestApi } from '../../test/test-api.js';
import { MINUTE_MS } from '../durations.js';

const EMAIL = 'sam@example.com';

function verifyCode(api: TestApi, code: string): Promise<Response> {
  return api.client.post('/auth/verify').send({ email: EMAIL, code });
}

async function sendIncorrectCodes(api: TestApi, code: string, attemptCount: number): Promise<void> {
  const incorrectCode = code === '000000' ? '000001' : '000000';
  await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(api, incorrectCode)));
}

describe('POST /auth/code', () => {
  it('answers the same for known and unknown addresses', async ({ api }) => {
    await api.signUp(EMAIL);

    const known = await api.client.post('/auth/code').send({ email: EMAIL });
    const unknown = await api.client.post('/auth/code').send({ email: 'new@example.com' });

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it('stores the code as an Argon2id hash', async ({ api, storage }) => {
    await api.requestCode(EMAIL);

    const codeHash = await storage.repositories.signInCodes.consumeAttempt(EMAIL, new Date());

    expect(codeHash).toMatch(/^\$argon2id\$/);
  });

  it('invalidates the previous code', async ({ api }) => {
    const previousCode = await api.requestCode(EMAIL);

    await api.requestCode(EMAIL);

    expectError(await verifyCode(api, previousCode), 400, 'invalid_code', 'code');
  });

  it('names the email field when the mail server rejects the recipient', async ({ api }) => {
    const response = await api.client.post('/auth/code').send({ email: 'sam@example.invalid' });

    expectError(response, 400, 'invalid_request', 'email');
  });
});

describe('POST /auth/verify', () => {
  it('creates a verified account for a new address', async ({ api }) => {
    const { user } = await api.signInWithCode(EMAIL);

    expect(user).toMatchObject({ email: EMAIL, emailVerified: true, hasPassword: false });
  });

  it('signs in to the existing account of the address', async ({ api }) => {
    const { user } = await api.signUp(EMAIL);

    const session = await api.signInWithCode(EMAIL);

    expect(session.user.id).toBe(user.id);
  });

  it('accepts a code once among concurrent requests', async ({ api }) => {
    const code = await api.requestCode(EMAIL);

    const responses = await Promise.all(Array.from({ length: 3 }, () => verifyCode(api, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('rejects the code of another address', async ({ api }) => {
    const code = await api.requestCode('other@example.com');

    expectError(await verifyCode(api, code), 400, 'invalid_code', 'code');
  });

  it.for([
    { minutes: 9, status: 200 },
    { minutes: 10, status: 400 },
  ])('answers $status after $minutes minutes', async ({ minutes, status }, { api }) => {
    const code = await api.requestCode(EMAIL);

    advanceClock(minutes * MINUTE_MS);

    expect((await verifyCode(api, code)).status).toBe(status);
  });

  it.for([
    { attemptCount: 4, status: 200 },
    { attemptCount: 5, status: 400 },
  ])('answers $status after $attemptCount incorrect codes', async (testCase, { api }) => {
    const code = await api.requestCode(EMAIL);

    await sendIncorrectCodes(api, code, testCase.attemptCount);

    expect((await verifyCode(api, code)).status).toBe(testCase.status);
  });

  it('compares only 5 of 40 concurrent guesses', async ({ api, storage }) => {
    const code = await api.requestCode(EMAIL);
    const consumeAttempt = vi.spyOn(storage.repositories.signInCodes, 'consumeAttempt');

    await sendIncorrectCodes(api, code, 40);

    const grantedAttempts = consumeAttempt.mock.settledResults.filter(
      ({ value }) => value !== undefined,
    );
    expect(grantedAttempts).toHaveLength(5);
  });
});

describe('first verification with a session of the account', () => {
  it('keeps the session and the password', async ({ api }) => {
    const { client } = await api.signUp(EMAIL);

    await api.signInWithCode(EMAIL, client);

    const response = await client.get('/account');
    expect(response.body).toMatchObject({ emailVerified: true, hasPassword: true });
  });
});

describe('first verification without a session of the account', () => {
  it('discards the password', async ({ api }) => {
    await api.signUp(EMAIL);

    await api.signInWithCode(EMAIL);

    const response = await api.client
      .post('/auth/login')
      .send({ email: EMAIL, password: PASSWORD });
    expectError(response, 401, 'invalid_credentials');
  });

  it('discards the other sessions', async ({ api }) => {
    const { client } = await api.signUp(EMAIL);

    await api.signInWithCode(EMAIL);

    expectError(await client.get('/account'), 401, 'unauthenticated');
  });

  it('ignores the session of another account', async ({ api }) => {
    await api.signUp(EMAIL);
    const otherAccount = await api.signUp();

    const { user } = await api.signInWithCode(EMAIL, otherAccount.client);

    expect(user).toMatchObject({ email: EMAIL, hasPassword: false });
  });
});

describe('later verification', () => {
  it('keeps the password', async ({ api }) => {
    const { client } = await api.signUp(EMAIL);
    await api.signInWithCode(EMAIL, client);

    const { user } = await api.signInWithCode(EMAIL);

    expect(user.hasPassword).toBe(true);
  });
});
