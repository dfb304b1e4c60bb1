import { describe, expect } from 'vitest';

import { expectError } from '../../test/assertions.js';
import { advanceClock, it } from '../../test/fixtures.js';
import { DAY_MS } from '../durations.js';

describe('session', () => {
  it('is not stored under its token', async ({ api, storage }) => {
    const { token } = await api.signUp();

    expect(await storage.repositories.sessions.findByTokenHash(token)).toBeUndefined();
  });

  it('expires after 90 days without a request', async ({ api }) => {
    const { client } = await api.signUp();

    advanceClock(90 * DAY_MS);

    expectError(await client.get('/account'), 401, 'unauthenticated');
  });

  it('is extended by a request', async ({ api }) => {
    const { client } = await api.signUp();
    advanceClock(80 * DAY_MS);
    await client.get('/account');

    advanceClock(80 * DAY_MS);

    expect((await client.get('/account')).status).toBe(200);
  });

  it('is valid on another instance', async ({ api, startApi }) => {
    const session = await api.signUp();

    const { client } = (await startApi()).attachClient(session);

    expect((await client.get('/account')).body).toEqual(session.user);
  });
});

describe('POST /auth/logout', () => {
  it('ends the session', async ({ api }) => {
    const { client } = await api.signUp();

    await client.post('/auth/logout').expect(204);

    expectError(await client.get('/account'), 401, 'unauthenticated');
  });

  it('keeps the other sessions of the user', async ({ api }) => {
    const { client, user } = await api.signUp();
    const otherSession = await api.signInWithPassword(user.email);

    await client.post('/auth/logout');

    expect((await otherSession.client.get('/account')).status).toBe(200);
  });
});
