import { and, eq, notExists, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import { blocks, profiles, users } from '../../db/schema.js';

export const VIEWER_ID = sql.placeholder('viewerId');

/** For a prepared query that joins `profiles` with `users` and binds `viewerId`. */
export function buildVisibleProfileCondition(database: Database): SQL | undefined {
  function selectBlock(blockerId: SQLWrapper, blockedId: SQLWrapper): SQLWrapper {
    return database
      .select({ sequence: blocks.sequence })
      .from(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  }

  return and(
    eq(profiles.published, true),
    eq(profiles.hidden, false),
    eq(users.suspended, false),
    notExists(selectBlock(VIEWER_ID, profiles.userId)),
    notExists(selectBlock(profiles.userId, VIEWER_ID)),
  );
}
