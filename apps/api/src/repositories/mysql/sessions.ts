import { eq, lte, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import { profiles, sessions, users } from '../../db/schema.js';
import { retryOnDeadlock } from '../../db/writes.js';
import type { SessionRepository } from '../accounts.js';

export function createSessionRepository(database: Database): SessionRepository {
  // Prepared because it runs on every request, and building the SQL costs more than sending it.
  const sessionQuery = database
    .select({
      codeVerifiedAt: sessions.codeVerifiedAt,
      expiresAt: sessions.expiresAt,
      profilePublished: profiles.published,
      user: {
        id: users.id,
        email: users.email,
        emailVerified: users.emailVerified,
        passwordHash: users.passwordHash,
        suspended: users.suspended,
      },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(profiles, eq(profiles.userId, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare();

  return {
    async insert(session) {
      await retryOnDeadlock(() => database.insert(sessions).values(session));
    },

    async findByTokenHash(tokenHash) {
      const [row] = await sessionQuery.execute({ tokenHash });
      return row && { ...row, tokenHash, profilePublished: row.profilePublished ?? false };
    },

    async update(tokenHash, changes) {
      await retryOnDeadlock(() =>
        database.update(sessions).set(changes).where(eq(sessions.tokenHash, tokenHash)),
      );
    },

    async delete(tokenHash) {
      await retryOnDeadlock(() =>
        database.delete(sessions).where(eq(sessions.tokenHash, tokenHash)),
      );
    },

    async deleteExpired(now) {
      await retryOnDeadlock(() => database.delete(sessions).where(lte(sessions.expiresAt, now)));
    },
  };
}
