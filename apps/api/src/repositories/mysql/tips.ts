import { and, desc, eq, gt, lt, notExists, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import { profiles, tipReports, tips, users } from '../../db/schema.js';
import { insertUnlessDuplicate, retryOnDeadlock, runTransaction } from '../../db/writes.js';
import type { Tip } from '../../schemas/community.js';
import type { TipRepository } from '../community.js';
import { forceJoinOrder } from './join-order.js';
import { buildVisibleProfileCondition, VIEWER_ID } from './visibility.js';

const TIP_COLUMNS = {
  id: tips.id,
  authorId: tips.authorId,
  authorName: profiles.displayName,
  authorDiagnosis: profiles.diagnosis,
  text: tips.text,
  createdAt: tips.createdAt,
  editedAt: tips.editedAt,
};

interface PreparedPageQuery {
  execute(placeholders: Record<string, unknown>): Promise<(Tip & { sequence: number })[]>;
}

function preparePageQuery(database: Database, forceIndex: string, filter?: SQL): PreparedPageQuery {
  const viewerReport = database
    .select({ tipId: tipReports.tipId })
    .from(tipReports)
    .where(and(eq(tipReports.reporterId, VIEWER_ID), eq(tipReports.tipId, tips.id)));

  // The selection is flat, because Drizzle maps a nested one markedly slower.
  return database
    .select({ sequence: forceJoinOrder(tips.sequence), ...TIP_COLUMNS })
    .from(tips, { forceIndex })
    .innerJoin(profiles, eq(profiles.userId, tips.authorId))
    .innerJoin(users, eq(users.id, tips.authorId))
    .where(
      and(
        filter,
        lt(tips.sequence, sql.placeholder('beforeSequence')),
        eq(tips.hidden, false),
        buildVisibleProfileCondition(database),
        notExists(viewerReport),
      ),
    )
    .orderBy(desc(tips.sequence))
    .limit(sql.placeholder('rowCount'))
    .prepare();
}

export function createTipRepository(database: Database): TipRepository {
  const feedQuery = preparePageQuery(database, 'PRIMARY');
  const authorQuery = preparePageQuery(
    database,
    'tips_author_id',
    eq(tips.authorId, sql.placeholder('authorId')),
  );

  return {
    insert(tip) {
      return retryOnDeadlock(() => insertUnlessDuplicate(database.insert(tips).values(tip)));
    },

    async findById(id) {
      const [tip] = await database
        .select(TIP_COLUMNS)
        .from(tips)
        .innerJoin(profiles, eq(profiles.userId, tips.authorId))
        .where(eq(tips.id, id));
      return tip;
    },

    async listVisible(viewerId, range, authorId) {
      const query = authorId === undefined ? feedQuery : authorQuery;
      const rows = await query.execute({ viewerId, ...range, authorId });
      return rows.map(({ sequence, ...item }) => ({ sequence, item }));
    },

    async update(id, changes) {
      await retryOnDeadlock(() => database.update(tips).set(changes).where(eq(tips.id, id)));
    },

    async delete(id) {
      await retryOnDeadlock(() => database.delete(tips).where(eq(tips.id, id)));
    },

    addReport(id, reporterId, hideThreshold) {
      return runTransaction(database, async (transaction) => {
        // Lock first: the insert takes a shared lock on the tip, and two of those deadlock below.
        const [tip] = await transaction.select().from(tips).where(eq(tips.id, id)).for('update');
        if (!tip) return;

        const insert = transaction.insert(tipReports).values({ tipId: id, reporterId });
        if (!(await insertUnlessDuplicate(insert))) return;

        // Incremented, not recounted: a report row is deleted with its reporter's account.
        const reportCount = tip.reportCount + 1;
        await transaction
          .update(tips)
          .set({ reportCount, hidden: tip.hidden || reportCount >= hideThreshold })
          .where(eq(tips.id, id));
      });
    },

    listFlagged() {
      return database
        .select()
        .from(tips)
        .where(or(gt(tips.reportCount, 0), eq(tips.hidden, true)))
        .orderBy(desc(tips.reportCount));
    },

    async updateModeration(id, changes) {
      const [result] = await database.update(tips).set(changes).where(eq(tips.id, id));
      return result.affectedRows > 0;
    },
  };
}
