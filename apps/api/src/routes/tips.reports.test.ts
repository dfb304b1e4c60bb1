import { describe, expect } from 'vitest';

import { expectError } from '../../test/assertions.js';
import { listTipTexts, postTip, reportTip, TIP_TEXT } from '../../test/community.js';
import { it } from '../../test/fixtures.js';

describe('POST /tips/:id/report', () => {
  it('hides the tip from its reporter at once', async ({ api }) => {
    const id = await postTip(await api.createMember());
    const reporter = await api.createMember();

    await reportTip([reporter], id);

    expect(await listTipTexts(reporter)).toEqual([]);
  });

  it('keeps the tip for other users at 2 reports', async ({ api }) => {
    const id = await postTip(await api.createMember());

    await reportTip(await api.createMembers(2), id);

    expect(await listTipTexts(await api.createMember())).toEqual([TIP_TEXT]);
  });

  it('hides the tip from other users at 3 reports', async ({ api }) => {
    const id = await postTip(await api.createMember());

    await reportTip(await api.createMembers(3), id);

    expect(await listTipTexts(await api.createMember())).toEqual([]);
  });

  it('counts 50 concurrent reports exactly', async ({ api, storage }) => {
    const id = await postTip(await api.createMember());

    await reportTip(await api.createMembers(50), id);

    expect(await storage.repositories.tips.listFlagged()).toMatchObject([{ id, reportCount: 50 }]);
  });

  it('counts repeated reports by one user once', async ({ api, storage }) => {
    const id = await postTip(await api.createMember());
    const reporter = await api.createMember();

    await reportTip([reporter, reporter, reporter], id);

    expect(await storage.repositories.tips.listFlagged()).toMatchObject([{ id, reportCount: 1 }]);
  });

  it('keeps the reports when the tip is edited', async ({ api }) => {
    const author = await api.createMember();
    const id = await postTip(author);
    await reportTip(await api.createMembers(2), id);

    await author.client.put(`/tips/${id}`).send({ text: 'Edited' }).expect(200);
    await reportTip(await api.createMembers(1), id);

    expect(await listTipTexts(author)).toEqual([]);
  });

  it('keeps the report of a deleted account', async ({ api }) => {
    const author = await api.createMember();
    const id = await postTip(author);
    const reporter = await api.createMember();
    await reportTip([reporter], id);

    await reporter.client.delete('/account').expect(204);
    await reportTip(await api.createMembers(2), id);

    expect(await listTipTexts(author)).toEqual([]);
  });

  it('rejects an own tip', async ({ api }) => {
    const author = await api.createMember();
    const id = await postTip(author);

    expectError(await author.client.post(`/tips/${id}/report`), 403, 'forbidden');
  });
});
