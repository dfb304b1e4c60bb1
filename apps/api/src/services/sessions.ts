import { randomBytes } from 'node:crypto';

import { DAY_MS } from '../durations.js';
import type { UserRow, UserSession } from '../repositories/accounts.js';
import type { Repositories } from '../repositories/index.js';
import type { Session } from '../schemas/accounts.js';
import { hashKey } from './hashing.js';
import { serializeUser } from './users.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MS = 90 * DAY_MS;
// Extending at most once a day keeps a write out of nearly every request.
const SESSION_EXTENSION_INTERVAL_MS = DAY_MS;

export async function createSession(
  repositories: Repositories,
  user: UserRow,
  method: 'password' | 'code',
): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await repositories.sessions.insert({
    tokenHash: hashKey(token),
    userId: user.id,
    codeVerifiedAt: method === 'code' ? new Date() : null,
    expiresAt: new Date(Date.now() + SESSION_LIFETIME_MS),
  });
  return { token, user: serializeUser(user) };
}

/** Returns the unexpired session of `token` and slides its expiry. */
export async function resumeSession(
  repositories: Repositories,
  token: string | undefined,
): Promise<UserSession | undefined> {
  if (token === undefined) return undefined;
  const session = await repositories.sessions.findByTokenHash(hashKey(token));
  if (!session || session.expiresAt.getTime() <= Date.now()) return undefined;

  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
  if (expiresAt.getTime() - session.expiresAt.getTime() >= SESSION_EXTENSION_INTERVAL_MS) {
    await repositories.sessions.update(session.tokenHash, { expiresAt });
  }
  return session;
}
