import type { TemporaryDatabase } from '../dev/databases.js';
import { TIP_TEXT } from './community.js';

export interface DatasetSize {
  memberCount: number;
  tipCount: number;
}

/** Consecutive tips have different authors, 1 tip in 100 is reported and 1 member in 10 blocks. */
export async function insertDataset(
  { pool }: TemporaryDatabase,
  { memberCount, tipCount }: DatasetSize,
): Promise<void> {
  const userRows = Array.from({ length: memberCount }, (_, index) => [
    crypto.randomUUID(),
    `member-${index}@example.com`,
    true,
    false,
    new Date(),
  ]);
  await pool.query(
    'INSERT INTO users (id, email, email_verified, suspended, created_at) VALUES ?',
    [userRows],
  );
  await pool.query(
    `INSERT INTO profiles (user_id, display_name, diagnosis, bio, published, updated_at)
     SELECT id, 'Member', 'pso', '', true, NOW() FROM users`,
  );
  for (let insertedCount = 0; insertedCount < tipCount; insertedCount += memberCount) {
    await pool.query(
      'INSERT INTO tips (id, author_id, text, created_at) SELECT UUID(), id, ?, NOW() FROM users',
      [TIP_TEXT],
    );
  }
  await pool.query(
    `INSERT INTO tip_reports (reporter_id, tip_id)
     SELECT profiles.user_id, tips.id FROM profiles JOIN tips ON tips.sequence = profiles.sequence * 100`,
  );
  await pool.query(
    `INSERT INTO blocks (blocker_id, blocked_id, display_name)
     SELECT blocker.user_id, blocked.user_id, blocked.display_name
     FROM profiles blocker JOIN profiles blocked ON blocked.sequence = blocker.sequence * 10`,
  );
  await pool.query('ANALYZE TABLE users, profiles, tips, tip_reports, blocks');
}
