import { describe, expect } from 'vitest';

import { listTipTexts } from '../test/community.js';
import { it } from '../test/fixtures.js';
import { SAMPLE_MEMBERS } from './sample-community.js';
import { seedRepositories } from './seed.js';
import { TEST_LOGINS } from './test-logins.js';

describe('seedRepositories', () => {
  it('gives Sam each sample tip once after two runs', async ({ api, storage }) => {
    const { email, password } = TEST_LOGINS.eightWeeks;

    await seedRepositories(storage.repositories);
    await seedRepositories(storage.repositories);

    const texts = await listTipTexts(await api.signInWithPassword(email, password));
    expect(texts).toHaveLength(SAMPLE_MEMBERS.flatMap(({ tips }) => tips).length);
  });
});
