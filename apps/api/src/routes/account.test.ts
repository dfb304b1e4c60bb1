import { describe, expect } from 'vitest';

import { expectError } from '../../test/assertions.js';
import { listDisplayNames, postTip, reportTip } from '../../test/community.js';
import { advanceClock, it } from '../../test/fixtures.js';
import { PASSWORD } from '../../test/members.js';
import { MINUTE_MS } from '../durations.js';

const NEW_PASSWORD = 'a different password';

describe('PUT /account/password', () => {
  it('sets the first password of an account', async ({ api }) => {
    const { client, user } = await api.createMember();

    await client.put('/account/password').send({ password: NEW_PASSWORD });

    expect((await api.signInWithPassword(user.email, NEW_PASSWORD)).user.id).toBe(user.id);
  });

  it('changes the password given the current one', async ({ api }) => {
    const { client, user } = await api.signUp();

    await client
      .put('/account/password')
      .send({ password: NEW_PASSWORD, currentPassword: PASSWORD });

    expect((await api.signInWithPassword(user.email, NEW_PASSWORD)).user.id).toBe(user.id);
  });

  it.for([undefined, 'incorrect'])(
    'rejects currentPassword %s',
    async (currentPassword, { api }) => {
      const { client } = await api.signUp();

      const response = await client
        .put('/account/password')
        .send({ password: NEW_PASSWORD, currentPassword });

      expectError(response, 400, 'incorrect_password', 'currentPassword');
    },
  );

  it('replaces a forgotten password after a code', async ({ api }) => {
    const { client, user } = await api.signUp();
    await api.signInWithCode(user.email, client);

    const response = await client.put('/account/password').send({ password: NEW_PASSWORD });

    expect(response.status).toBe(200);
  });

  it('ends only the other sessions', async ({ api }) => {
    const { client, user } = await api.signUp();
    const otherSession = await api.signInWithPassword(user.email);

    await client
      .put('/account/password')
      .send({ password: NEW_PASSWORD, currentPassword: PASSWORD });

    expect((await otherSession.client.get('/account')).status).toBe(401);
    expect((await client.get('/account')).status).toBe(200);
  });
});

describe('GET /account/password', () => {
  it.for([
    { minutes: 29, expected: false },
    { minutes: 31, expected: true },
  ])('returns $expected $minutes minutes after a code', async ({ minutes, expected }, { api }) => {
    const { client, user } = await api.signUp();
    await api.signInWithCode(user.email, client);

    advanceClock(minutes * MINUTE_MS);

    const response = await client.get('/account/password');
    expect(response.body).toEqual({ currentPasswordRequired: expected });
  });
});

describe('POST /account/password/check', () => {
  it('accepts the password', async ({ api }) => {
    const { client } = await api.signUp();

    const response = await client.post('/account/password/check').send({ password: PASSWORD });

    expect(response.status).toBe(204);
  });

  it('rejects another password without a 401', async ({ api }) => {
    const { client } = await api.signUp();

    const response = await client.post('/account/password/check').send({ password: NEW_PASSWORD });

    expectError(response, 400, 'incorrect_password', 'password');
  });
});

describe('DELETE /account', () => {
  it('ends the session', async ({ api }) => {
    const { client } = await api.createMember();

    await client.delete('/account').expect(204);

    expectError(await client.get('/account'), 401, 'unauthenticated');
  });

  it('frees the address for a new account', async ({ api }) => {
    const { client, user } = await api.createMember();

    await client.delete('/account');

    expect((await api.signUp(user.email)).user.id).not.toBe(user.id);
  });

  it('deletes the profile', async ({ api }) => {
    const viewer = await api.createMember({ displayName: 'Viewer' });
    const { client } = await api.createMember();

    await client.delete('/account');

    expect(await listDisplayNames(viewer)).toEqual(['Viewer']);
  });

  it('deletes the tips, hidden ones included', async ({ api, storage }) => {
    const author = await api.createMember();
    await reportTip(await api.createMembers(3), await postTip(author));

    await author.client.delete('/account');

    expect(await storage.repositories.tips.listFlagged()).toEqual([]);
  });

  it('causes no server error while the same users report each other', async ({ api }) => {
    const members = await api.createMembers(8);
    const tipIds = await Promise.all(members.map((member) => postTip(member)));

    const responses = await Promise.all(
      members.flatMap(({ client }) => {
        const reports = tipIds.map(async (tipId) => client.post(`/tips/${tipId}/report`));
        return [...reports, Promise.race(reports).then(() => client.delete('/account'))];
      }),
    );

    expect(responses.map(({ status }) => status).filter((status) => status >= 500)).toEqual([]);
  });
});
