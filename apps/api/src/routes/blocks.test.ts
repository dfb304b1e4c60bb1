import { describe, expect } from 'vitest';

import { expectError } from '../../test/assertions.js';
import {
  fetchPage,
  listDisplayNames,
  listTipTexts,
  postTip,
  TIP_TEXT,
} from '../../test/community.js';
import { it as baseIt } from '../../test/fixtures.js';
import type { TestSession } from '../../test/test-api.js';

const it = baseIt.extend<{ blocked: TestSession; blocker: TestSession }>({
  blocked: async ({ api }, provide) => {
    await provide(await api.createMember({ displayName: 'Blocked' }));
  },
  blocker: async ({ api, blocked }, provide) => {
    const blocker = await api.createMember({ displayName: 'Blocker' });
    await blocker.client.put(`/blocks/${blocked.user.id}`).expect(204);
    await provide(blocker);
  },
});

describe('PUT /blocks/:id', () => {
  it('hides the tips of the blocked user', async ({ blocker, blocked }) => {
    await postTip(blocked);

    expect(await listTipTexts(blocker)).toEqual([]);
  });

  it('hides the profile of the blocked user', async ({ blocker }) => {
    expect(await listDisplayNames(blocker)).toEqual(['Blocker']);
  });

  it('hides the blocker from the blocked user', async ({ blocker, blocked }) => {
    expectError(await blocked.client.get(`/profiles/${blocker.user.id}`), 404, 'not_found');
  });

  it('changes nothing for a third user', async ({ api, blocker, blocked }) => {
    await postTip(blocker);
    await postTip(blocked);

    expect(await listTipTexts(await api.createMember())).toHaveLength(2);
  });

  it('lists a user once after a repeated block', async ({ blocker, blocked }) => {
    await blocker.client.put(`/blocks/${blocked.user.id}`).expect(204);

    expect(await fetchPage(blocker, '/blocks')).toEqual({
      items: [{ userId: blocked.user.id, displayName: 'Blocked' }],
      nextCursor: null,
    });
  });

  it('rejects the own account', async ({ blocker: { client, user } }) => {
    expectError(await client.put(`/blocks/${user.id}`), 403, 'forbidden');
  });

  it('answers 404 for an unpublished profile', async ({ api, blocker }) => {
    const { user } = await api.createMember({ published: false });

    expectError(await blocker.client.put(`/blocks/${user.id}`), 404, 'not_found');
  });
});

describe('DELETE /blocks/:id', () => {
  it('shows the tips again', async ({ blocker, blocked }) => {
    await postTip(blocked);

    await blocker.client.delete(`/blocks/${blocked.user.id}`).expect(204);

    expect(await listTipTexts(blocker)).toEqual([TIP_TEXT]);
  });

  it('keeps the block when the blocked user calls it', async ({ blocker, blocked }) => {
    await blocked.client.delete(`/blocks/${blocker.user.id}`);

    expect(await listDisplayNames(blocked)).toEqual(['Blocked']);
  });
});
