import { openTestDatabase } from '@test/test-diary';

import { saveDraft } from './repositories/key-value';
import { drafts } from './schema';

it('keeps a concurrent write when a transaction rolls back', async () => {
  const database = await openTestDatabase();
  let concurrentWrite: Promise<void> | undefined;

  const transactionPromise = database.transaction(async (transaction) => {
    concurrentWrite = saveDraft(database, 'concurrent', 1);
    await saveDraft(transaction, 'rolledBack', 1);
    throw new Error('Injected failure');
  });
  await expect(transactionPromise).rejects.toThrow('Injected failure');
  await concurrentWrite;

  expect(await database.select().from(drafts)).toMatchObject([{ key: 'concurrent' }]);
});

it('enforces foreign keys', async () => {
  const database = await openTestDatabase();

  expect(await database.get('PRAGMA foreign_keys')).toEqual([1]);
});
