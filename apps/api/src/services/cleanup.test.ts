import { describe, expect } from 'vitest';

import { advanceClock, it } from '../../test/fixtures.js';
import { sessions, signInCodes } from '../db/schema.js';
import { DAY_MS, MINUTE_MS } from '../durations.js';
import { deleteExpiredRows } from './cleanup.js';

describe('deleteExpiredRows', () => {
  it('deletes only expired sessions', async ({ api, storage, mysql }) => {
    await api.createMember();
    advanceClock(90 * DAY_MS);
    const { user } = await api.createMember();

    await deleteExpiredRows(storage.repositories);

    expect(await mysql.database.select().from(sessions)).toMatchObject([{ userId: user.id }]);
  });

  it('deletes only expired codes', async ({ api, storage, mysql }) => {
    await api.requestCode('expired@example.com');
    advanceClock(10 * MINUTE_MS);
    await api.requestCode('valid@example.com');

    await deleteExpiredRows(storage.repositories);

    expect(await mysql.database.select().from(signInCodes)).toMatchObject([
      { email: 'valid@example.com' },
    ]);
  });
});
