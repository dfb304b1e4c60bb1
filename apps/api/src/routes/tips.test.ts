import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { expectError } from '../../test/assertions.js';
import { fetchPage, listTipTexts, postTip, TIP_TEXT } from '../../test/community.js';
import { it } from '../../test/fixtures.js';
import { buildProfileInput } from '../../test/members.js';

describe('POST /tips', () => {
  it('stores one unedited tip for concurrent retries', async ({ api }) => {
    const author = await api.createMember();
    const tip = { id: randomUUID(), text: TIP_TEXT };

    await Promise.all(
      Array.from({ length: 5 }, () => author.client.post('/tips').send(tip).expect(201)),
    );

    expect((await fetchPage(author, '/tips')).items).toMatchObject([{ ...tip, editedAt: null }]);
  });

  it('keeps the text of the latest retry', async ({ api }) => {
    const author = await api.createMember();
    const id = await postTip(author);

    await author.client.post('/tips').send({ id, text: 'Corrected' });

    expect(await listTipTexts(author)).toEqual(['Corrected']);
  });

  it('rejects the id of a tip by another user', async ({ api }) => {
    const id = await postTip(await api.createMember());
    const { client } = await api.createMember();

    expectError(await client.post('/tips').send({ id, text: 'Replaced' }), 403, 'forbidden');
  });
});

describe('GET /tips', () => {
  it('lists the newest tip first', async ({ api }) => {
    const author = await api.createMember();
    await postTip(author, 'Older');
    await postTip(author, 'Newer');

    expect(await listTipTexts(await api.createMember())).toEqual(['Newer', 'Older']);
  });

  it('returns the current name of the author', async ({ api }) => {
    const author = await api.createMember();
    await postTip(author);

    await author.client.put('/profile').send(buildProfileInput({ displayName: 'Renamed' }));

    expect((await fetchPage(author, '/tips')).items).toMatchObject([{ authorName: 'Renamed' }]);
  });

  it('filters by authorId', async ({ api }) => {
    const author = await api.createMember();
    const viewer = await api.createMember();
    await postTip(author);
    await postTip(viewer, 'By the viewer');

    expect(await listTipTexts(viewer, { authorId: author.user.id })).toEqual([TIP_TEXT]);
  });

  it('repeats no tip when one is posted between two pages', async ({ api }) => {
    const author = await api.createMember();
    for (const text of ['1', '2', '3']) await postTip(author, text);
    const { nextCursor } = await fetchPage(author, '/tips', { limit: 2 });

    await postTip(author, '4');

    expect(await listTipTexts(author, { cursor: nextCursor })).toEqual(['1']);
  });

  it('continues after the tip at the cursor is deleted', async ({ api }) => {
    const author = await api.createMember();
    await postTip(author, 'Older');
    const id = await postTip(author, 'Newer');
    const { nextCursor } = await fetchPage(author, '/tips', { limit: 1 });

    await author.client.delete(`/tips/${id}`);

    expect(await listTipTexts(author, { cursor: nextCursor })).toEqual(['Older']);
  });

  it('returns no nextCursor with a full last page', async ({ api }) => {
    const author = await api.createMember();
    await postTip(author);

    expect((await fetchPage(author, '/tips', { limit: 1 })).nextCursor).toBeNull();
  });
});

describe('PUT /tips/:id', () => {
  it('replaces the text and sets editedAt', async ({ api }) => {
    const author = await api.createMember();
    const id = await postTip(author);

    await author.client.put(`/tips/${id}`).send({ text: 'Edited' });

    expect((await fetchPage(author, '/tips')).items).toMatchObject([
      { text: 'Edited', editedAt: expect.any(String) as string },
    ]);
  });

  it('rejects a tip by another user', async ({ api }) => {
    const id = await postTip(await api.createMember());
    const { client } = await api.createMember();

    expectError(await client.put(`/tips/${id}`).send({ text: 'Edited' }), 403, 'forbidden');
  });
});

describe('DELETE /tips/:id', () => {
  it('deletes an own tip', async ({ api }) => {
    const author = await api.createMember();
    const id = await postTip(author);

    await author.client.delete(`/tips/${id}`).expect(204);

    expect(await listTipTexts(author)).toEqual([]);
  });

  it('accepts the id in upper case', async ({ api }) => {
    const author = await api.createMember();
    const id = await postTip(author);

    expect((await author.client.delete(`/tips/${id.toUpperCase()}`)).status).toBe(204);
  });

  it('rejects a tip by another user', async ({ api }) => {
    const id = await postTip(await api.createMember());
    const { client } = await api.createMember();

    expectError(await client.delete(`/tips/${id}`), 403, 'forbidden');
  });

  it('answers 404 for an unknown tip', async ({ api }) => {
    const { client } = await api.createMember();

    expectError(await client.delete(`/tips/${randomUUID()}`), 404, 'not_found');
  });
});
