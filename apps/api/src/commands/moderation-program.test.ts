import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import {
  listDisplayNames,
  listTipTexts,
  postTip,
  reportTip,
  TIP_TEXT,
} from '../../test/community.js';
import { it as baseIt } from '../../test/fixtures.js';
import { buildProfileInput } from '../../test/members.js';
import { createModerationProgram } from './moderation-program.js';

const it = baseIt.extend<{ runCommand: (...commandArguments: string[]) => Promise<string> }>({
  runCommand: ({ storage }, provide) =>
    provide(async (...commandArguments) => {
      const lines: string[] = [];
      await createModerationProgram(storage.repositories, (line) => lines.push(line))
        .exitOverride()
        .configureOutput({ writeErr: (line) => lines.push(line) })
        .parseAsync(commandArguments, { from: 'user' });
      return lines.join('\n');
    }),
});

describe('list', () => {
  it('prints only reported content', async ({ api, runCommand }) => {
    const author = await api.createMember();
    await postTip(author, 'Not reported');
    await reportTip(await api.createMembers(1), await postTip(author));

    expect(JSON.parse(await runCommand('list'))).toMatchObject({
      tips: [{ authorId: author.user.id, text: TIP_TEXT, reportCount: 1, hidden: false }],
      profiles: [],
    });
  });
});

describe('hide', () => {
  it('removes a tip from the feed', async ({ api, runCommand }) => {
    const author = await api.createMember();

    await runCommand('hide', 'tip', await postTip(author));

    expect(await listTipTexts(author)).toEqual([]);
  });

  it('keeps a profile hidden when its user saves it again', async ({ api, runCommand }) => {
    const { client, user } = await api.createMember();
    const viewer = await api.createMember({ displayName: 'Viewer' });

    await runCommand('hide', 'profile', user.id);
    await client
      .put('/profile')
      .send({ ...buildProfileInput(), hidden: false })
      .expect(200);

    expect(await listDisplayNames(viewer)).toEqual(['Viewer']);
  });

  it('fails for an unknown id', async ({ runCommand }) => {
    const id = randomUUID();

    await expect(runCommand('hide', 'tip', id)).rejects.toThrow(`no tip has id ${id}`);
  });
});

describe('restore', () => {
  it('shows a tip and ignores its previous reporters', async ({ api, runCommand }) => {
    const author = await api.createMember();
    const id = await postTip(author);
    const reporters = await api.createMembers(3);
    await reportTip(reporters, id);

    await runCommand('restore', 'tip', id);
    await reportTip([...reporters, await api.createMember()], id);

    expect(await listTipTexts(author)).toEqual([TIP_TEXT]);
  });
});

describe('suspend', () => {
  it('hides the tips of the user', async ({ api, runCommand }) => {
    const author = await api.createMember();
    await postTip(author);

    await runCommand('suspend', author.user.id);

    expect(await listTipTexts(await api.createMember())).toEqual([]);
  });

  it('is reverted by unsuspend', async ({ api, runCommand }) => {
    const author = await api.createMember();
    await postTip(author);
    await runCommand('suspend', author.user.id);

    await runCommand('unsuspend', author.user.id);

    expect(await listTipTexts(author)).toEqual([TIP_TEXT]);
  });
});
