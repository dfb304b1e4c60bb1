import { and, desc, eq, lt } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import { blocks } from '../../db/schema.js';
import { insertUnlessDuplicate, retryOnDeadlock } from '../../db/writes.js';
import type { BlockRepository } from '../community.js';

export function createBlockRepository(database: Database): BlockRepository {
  return {
    async insert(block) {
      await retryOnDeadlock(() => insertUnlessDuplicate(database.insert(blocks).values(block)));
    },

    list(blockerId, { beforeSequence, rowCount }) {
      return database
        .select({
          sequence: blocks.sequence,
          item: { userId: blocks.blockedId, displayName: blocks.displayName },
        })
        .from(blocks)
        .where(and(eq(blocks.blockerId, blockerId), lt(blocks.sequence, beforeSequence)))
        .orderBy(desc(blocks.sequence))
        .limit(rowCount);
    },

    async delete(blockerId, blockedId) {
      await retryOnDeadlock(() =>
        database
          .delete(blocks)
          .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId))),
      );
    },
  };
}
