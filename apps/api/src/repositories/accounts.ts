import type { sessions, signInCodes, users } from '../db/schema.js';

export type UserRow = typeof users.$inferSelect;
export type SessionRow = typeof sessions.$inferSelect;
export type SignInCodeRow = typeof signInCodes.$inferSelect;

/** A session with everything that authorization needs, read in one query. */
export interface UserSession extends Omit<SessionRow, 'userId'> {
  user: Omit<UserRow, 'createdAt'>;
  profilePublished: boolean;
}

export interface UserRepository {
  /** Returns false when the id or the address is taken. */
  insert(user: UserRow): Promise<boolean>;
  findByEmail(email: string): Promise<UserRow | undefined>;
  markVerified(id: string): Promise<void>;
  /** Atomically marks the address verified and deletes the password and every session. */
  markVerifiedAndRevokeCredentials(id: string): Promise<void>;
  /**
   * Atomically sets the password and deletes every session except `keptTokenHash`. Returns false,
   * and changes nothing, when that session was revoked.
   */
  replacePassword(id: string, passwordHash: string, keptTokenHash: string): Promise<boolean>;
  /** Returns false when no user has `id`. */
  setSuspended(id: string, suspended: boolean): Promise<boolean>;
  /** Also deletes the user's sessions, code, profile, tips, reports and blocks. */
  delete(user: Pick<UserRow, 'id' | 'email'>): Promise<void>;
}

export interface SessionRepository {
  insert(session: SessionRow): Promise<void>;
  findByTokenHash(tokenHash: string): Promise<UserSession | undefined>;
  update(
    tokenHash: string,
    changes: Partial<Pick<SessionRow, 'expiresAt' | 'codeVerifiedAt'>>,
  ): Promise<void>;
  delete(tokenHash: string): Promise<void>;
  deleteExpired(now: Date): Promise<void>;
}

export interface SignInCodeRepository {
  /** Replaces the previous code of the same address. */
  upsert(code: SignInCodeRow): Promise<void>;
  /** Atomically uses one attempt and returns the code hash, unless the code is unusable. */
  consumeAttempt(email: string, now: Date): Promise<string | undefined>;
  /** Returns false when a concurrent request used or replaced the code first. */
  delete(email: string, codeHash: string): Promise<boolean>;
  deleteExpired(now: Date): Promise<void>;
}
