import { and, eq, exists, ne } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import { sessions, signInCodes, users } from '../../db/schema.js';
import { insertUnlessDuplicate, retryOnDeadlock, runTransaction } from '../../db/writes.js';
import type { UserRepository } from '../accounts.js';

export function createUserRepository(database: Database): UserRepository {
  return {
    insert(user) {
      return retryOnDeadlock(() => insertUnlessDuplicate(database.insert(users).values(user)));
    },

    async findByEmail(email) {
      const [user] = await database.select().from(users).where(eq(users.email, email));
      return user;
    },

    async markVerified(id) {
      await database.update(users).set({ emailVerified: true }).where(eq(users.id, id));
    },

    markVerifiedAndRevokeCredentials(id) {
      return runTransaction(database, async (transaction) => {
        await transaction
          .update(users)
          .set({ emailVerified: true, passwordHash: null })
          .where(eq(users.id, id));
        await transaction.delete(sessions).where(eq(sessions.userId, id));
      });
    },

    replacePassword(id, passwordHash, keptTokenHash) {
      return runTransaction(database, async (transaction) => {
        const keptSession = transaction
          .select()
          .from(sessions)
          .where(eq(sessions.tokenHash, keptTokenHash));
        const [result] = await transaction
          .update(users)
          .set({ passwordHash })
          .where(and(eq(users.id, id), exists(keptSession)));
        if (result.affectedRows === 0) return false;

        await transaction
          .delete(sessions)
          .where(and(eq(sessions.userId, id), ne(sessions.tokenHash, keptTokenHash)));
        return true;
      });
    },

    async setSuspended(id, suspended) {
      const [result] = await database.update(users).set({ suspended }).where(eq(users.id, id));
      return result.affectedRows > 0;
    },

    delete({ id, email }) {
      return runTransaction(database, async (transaction) => {
        await transaction.delete(users).where(eq(users.id, id));
        await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
      });
    },
  };
}
