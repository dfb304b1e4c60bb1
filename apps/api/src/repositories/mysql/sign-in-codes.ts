import { and, eq, lte } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import { signInCodes } from '../../db/schema.js';
import { retryOnDeadlock, runTransaction } from '../../db/writes.js';
import type { SignInCodeRepository } from '../accounts.js';

export function createSignInCodeRepository(database: Database): SignInCodeRepository {
  return {
    async upsert(code) {
      await retryOnDeadlock(() =>
        database.insert(signInCodes).values(code).onDuplicateKeyUpdate({ set: code }),
      );
    },

    consumeAttempt(email, now) {
      const hasEmail = eq(signInCodes.email, email);
      return runTransaction(database, async (transaction) => {
        const [code] = await transaction.select().from(signInCodes).where(hasEmail).for('update');
        if (!code || code.remainingAttemptCount === 0 || code.expiresAt <= now) return undefined;

        await transaction
          .update(signInCodes)
          .set({ remainingAttemptCount: code.remainingAttemptCount - 1 })
          .where(hasEmail);
        return code.codeHash;
      });
    },

    async delete(email, codeHash) {
      const [result] = await retryOnDeadlock(() =>
        database
          .delete(signInCodes)
          .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash))),
      );
      return result.affectedRows > 0;
    },

    async deleteExpired(now) {
      await retryOnDeadlock(() =>
        database.delete(signInCodes).where(lte(signInCodes.expiresAt, now)),
      );
    },
  };
}
