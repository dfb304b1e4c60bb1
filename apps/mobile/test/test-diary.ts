import { expoSqlite } from '@/adapters/sqlite';
import type { User } from '@/api/types';
import type { Database } from '@/db/database';
import { openDiaryDatabase } from '@/db/open-diary-database';

export const TEST_USER: User = {
  id: '7b1f6c1e-3a52-4d0b-8f64-0d5a1c9e2b47',
  email: 'sam@example.com',
  emailVerified: true,
  hasPassword: true,
};

/** Opens a migrated database on real SQLite, through the production adapter. */
export async function openTestDatabase(userId = TEST_USER.id): Promise<Database> {
  const { database } = await openDiaryDatabase(expoSqlite, userId);
  return database;
}
