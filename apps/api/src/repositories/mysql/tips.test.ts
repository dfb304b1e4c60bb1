import { drizzle } from 'drizzle-orm/mysql2';
import { describe, expect, vi } from 'vitest';

import { insertDataset } from '../../../test/dataset.js';
import { it } from '../../../test/fixtures.js';
import { createTipRepository } from './tips.js';

describe('listVisible', () => {
  it('has a query plan that sorts no rows', async ({ mysql }) => {
    await insertDataset(mysql, { memberCount: 100, tipCount: 1000 });
    const logQuery = vi.fn<(query: string, values: unknown[]) => void>();
    const repository = createTipRepository(drizzle(mysql.pool, { logger: { logQuery } }));

    await repository.listVisible(crypto.randomUUID(), { beforeSequence: 2000, rowCount: 21 });

    const [query = '', values] = logQuery.mock.lastCall ?? [];
    const [plan] = await mysql.pool.query(`EXPLAIN ${query}`, values);
    expect(JSON.stringify(plan)).not.toContain('filesort');
  });
});
