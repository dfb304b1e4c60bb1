import { and, desc, eq, gt, isNull, lt, or, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import { profileReports, profiles, users } from '../../db/schema.js';
import { insertUnlessDuplicate, retryOnDeadlock, runTransaction } from '../../db/writes.js';
import type { ProfileRepository } from '../community.js';
import { forceJoinOrder } from './join-order.js';
import { buildVisibleProfileCondition } from './visibility.js';

const PUBLIC_COLUMNS = {
  userId: profiles.userId,
  displayName: profiles.displayName,
  diagnosis: profiles.diagnosis,
  bio: profiles.bio,
  email: profiles.email,
  published: profiles.published,
  updatedAt: profiles.updatedAt,
};

export function createProfileRepository(database: Database): ProfileRepository {
  const isVisible = buildVisibleProfileCondition(database);
  const diagnosisFilter = sql.placeholder('diagnosis');

  const profileQuery = database
    .select(PUBLIC_COLUMNS)
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(and(eq(profiles.userId, sql.placeholder('userId')), isVisible))
    .prepare();

  const pageQuery = database
    .select({ sequence: forceJoinOrder(profiles.sequence), item: PUBLIC_COLUMNS })
    .from(profiles, { forceIndex: 'PRIMARY' })
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(
      and(
        lt(profiles.sequence, sql.placeholder('beforeSequence')),
        or(isNull(diagnosisFilter), eq(profiles.diagnosis, diagnosisFilter)),
        isVisible,
      ),
    )
    .orderBy(desc(profiles.sequence))
    .limit(sql.placeholder('rowCount'))
    .prepare();

  return {
    async upsert({ userId, ...values }) {
      await retryOnDeadlock(() =>
        database
          .insert(profiles)
          .values({ userId, ...values })
          .onDuplicateKeyUpdate({ set: values }),
      );
    },

    async findByUserId(userId) {
      const [profile] = await database
        .select({ ...PUBLIC_COLUMNS, hidden: profiles.hidden })
        .from(profiles)
        .where(eq(profiles.userId, userId));
      return profile;
    },

    async findVisible(viewerId, userId) {
      const [profile] = await profileQuery.execute({ viewerId, userId });
      return profile;
    },

    listVisible(viewerId, range, diagnosis) {
      return pageQuery.execute({ viewerId, ...range, diagnosis: diagnosis ?? null });
    },

    addReport(userId, reporterId) {
      const hasUserId = eq(profiles.userId, userId);
      return runTransaction(database, async (transaction) => {
        const [profile] = await transaction.select().from(profiles).where(hasUserId).for('update');
        if (!profile) return false;

        const insert = transaction.insert(profileReports).values({ userId, reporterId });
        if (await insertUnlessDuplicate(insert)) {
          await transaction
            .update(profiles)
            .set({ reportCount: profile.reportCount + 1 })
            .where(hasUserId);
        }
        return true;
      });
    },

    listFlagged() {
      return database
        .select()
        .from(profiles)
        .where(or(gt(profiles.reportCount, 0), eq(profiles.hidden, true)))
        .orderBy(desc(profiles.reportCount));
    },

    async updateModeration(userId, changes) {
      const [result] = await database
        .update(profiles)
        .set(changes)
        .where(eq(profiles.userId, userId));
      return result.affectedRows > 0;
    },
  };
}
