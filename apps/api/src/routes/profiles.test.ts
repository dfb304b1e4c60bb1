import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { expectError } from '../../test/assertions.js';
import { fetchPage, listDisplayNames, listTipTexts, postTip } from '../../test/community.js';
import { it } from '../../test/fixtures.js';
import { buildProfileInput } from '../../test/members.js';

describe('PUT /profile', () => {
  it('stores the profile that GET /profile returns', async ({ api }) => {
    const { client } = await api.signInWithCode('sam@example.com');
    const profile = buildProfileInput({ displayName: 'José', bio: "'); DROP TABLE tips; -- ?" });

    await client.put('/profile').send(profile).expect(200);

    expect((await client.get('/profile')).body).toMatchObject(profile);
  });

  it('rejects publishing with an unverified address', async ({ api }) => {
    const { client } = await api.signUp();

    expectError(await client.put('/profile').send(buildProfileInput()), 403, 'email_unverified');
  });

  it.for([
    { published: true, status: 403 },
    { published: false, status: 200 },
  ])(
    'answers $status to published=$published when suspended',
    async (testCase, { api, storage }) => {
      const { client, user } = await api.createMember();
      await storage.repositories.users.setSuspended(user.id, true);

      const response = await client
        .put('/profile')
        .send(buildProfileInput({ published: testCase.published }));

      expect(response.status).toBe(testCase.status);
    },
  );

  it('removes a shown address when email is omitted', async ({ api }) => {
    const { client } = await api.createMember({ email: 'shown@example.org' });

    const response = await client.put('/profile').send(buildProfileInput({ email: undefined }));

    expect(response.body).toMatchObject({ email: null });
  });

  it('hides the tips of a user who unpublishes', async ({ api }) => {
    const author = await api.createMember();
    await postTip(author);

    await author.client.put('/profile').send(buildProfileInput({ published: false }));

    expect(await listTipTexts(await api.createMember())).toEqual([]);
  });
});

describe('GET /profile', () => {
  it('returns null before the first save', async ({ api }) => {
    const { client } = await api.signUp();

    expect((await client.get('/profile')).body).toBeNull();
  });
});

describe('GET /profiles', () => {
  it('omits unpublished profiles', async ({ api }) => {
    const viewer = await api.createMember({ displayName: 'Viewer' });
    await api.createMember({ published: false });

    expect(await listDisplayNames(viewer)).toEqual(['Viewer']);
  });

  it('filters by diagnosis', async ({ api }) => {
    const viewer = await api.createMember({ diagnosis: 'pso' });
    await api.createMember({ displayName: 'Tomas', diagnosis: 'psa' });

    expect(await listDisplayNames(viewer, { diagnosis: 'psa' })).toEqual(['Tomas']);
  });

  it('continues at nextCursor', async ({ api }) => {
    const viewer = await api.createMember({ displayName: 'Older' });
    await api.createMember({ displayName: 'Newer' });

    const { nextCursor } = await fetchPage(viewer, '/profiles', { limit: 1 });

    expect(await listDisplayNames(viewer, { cursor: nextCursor })).toEqual(['Older']);
  });
});

describe('GET /profiles/:id', () => {
  it('returns the address that the user shows', async ({ api }) => {
    const { user } = await api.createMember({ email: 'shown@example.org' });
    const viewer = await api.createMember();

    const response = await viewer.client.get(`/profiles/${user.id}`);

    expect(response.body).toMatchObject({ userId: user.id, email: 'shown@example.org' });
  });

  it('answers 404 for an unpublished profile', async ({ api }) => {
    const { user } = await api.createMember({ published: false });
    const viewer = await api.createMember();

    expectError(await viewer.client.get(`/profiles/${user.id}`), 404, 'not_found');
  });
});

describe('POST /profiles/:id/report', () => {
  it('counts repeated reports by one user once', async ({ api, storage }) => {
    const { user } = await api.createMember();
    const { client } = await api.createMember();

    await client.post(`/profiles/${user.id}/report`).expect(204);
    await client.post(`/profiles/${user.id}/report`).expect(204);

    expect(await storage.repositories.profiles.listFlagged()).toMatchObject([
      { userId: user.id, reportCount: 1 },
    ]);
  });

  it('rejects the own profile', async ({ api }) => {
    const { client, user } = await api.createMember();

    expectError(await client.post(`/profiles/${user.id}/report`), 403, 'forbidden');
  });

  it('answers 404 for an unknown profile', async ({ api }) => {
    const { client } = await api.createMember();

    expectError(await client.post(`/profiles/${randomUUID()}/report`), 404, 'not_found');
  });
});

describe('sign-in address', () => {
  it('is in no response to another user', async ({ api }) => {
    const author = await api.createMember();
    const authorId = author.user.id;
    const tipId = await postTip(author);
    const { client } = await api.createMember();

    const responses = [
      await client.get('/profiles'),
      await client.get(`/profiles/${authorId}`),
      await client.get('/tips'),
      await client.get('/tips').query({ authorId }),
      await client.post('/tips').send({ id: tipId, text: 'Text' }),
      await client.put(`/tips/${tipId}`).send({ text: 'Text' }),
      await client.delete(`/tips/${tipId}`),
      await client.post(`/tips/${tipId}/report`),
      await client.post(`/profiles/${authorId}/report`),
      await client.put(`/blocks/${authorId}`),
      await client.get('/blocks'),
      await client.delete(`/blocks/${authorId}`),
    ];

    const responseText = responses.map(({ text }) => text).join();
    expect(responseText).toContain(authorId);
    expect(responseText).not.toContain(author.user.email);
  });
});
