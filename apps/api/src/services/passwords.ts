import type { Dependencies } from '../dependencies.js';
import { MINUTE_MS } from '../durations.js';
import { ApiError } from '../errors.js';
import type { UserSession } from '../repositories/accounts.js';
import type { Session, User } from '../schemas/accounts.js';
import { hashKey, hashSecret, verifySecret } from './hashing.js';
import { enforceRateLimit } from './rate-limits.js';
import { createSession } from './sessions.js';
import { createUser, serializeUser } from './users.js';

/** How long after a verified code a forgotten password can be replaced. */
const PASSWORD_RESET_WINDOW_MS = 30 * MINUTE_MS;

interface Credentials {
  email: string;
  password: string;
}

export async function signUp(
  { repositories }: Dependencies,
  { email, password }: Credentials,
): Promise<Session> {
  const passwordHash = await hashSecret(password);
  const user = await createUser(repositories, { email, emailVerified: false, passwordHash });
  return createSession(repositories, user, 'password');
}

export async function signInWithPassword(
  { repositories, rateLimiters }: Dependencies,
  { email, password }: Credentials,
): Promise<Session> {
  await enforceRateLimit(rateLimiters.passwordByEmail, email);
  const user = await repositories.users.findByEmail(email);
  const isMatch = await verifySecret(user?.passwordHash ?? null, password);
  if (!user || !isMatch) throw new ApiError('invalid_credentials');

  const session = await createSession(repositories, user, 'password');
  // A password revoked during the slow comparison must not leave a session behind.
  const currentUser = await repositories.users.findByEmail(email);
  if (currentUser?.passwordHash !== user.passwordHash) {
    await repositories.sessions.delete(hashKey(session.token));
    throw new ApiError('invalid_credentials');
  }
  return session;
}

/** Throws `incorrect_password` for the request field `field` unless `password` is the user's. */
export async function assertPassword(
  { rateLimiters }: Dependencies,
  { user }: UserSession,
  { password, field }: { password: string; field: string },
): Promise<void> {
  await enforceRateLimit(rateLimiters.passwordByEmail, user.email);
  if (!(await verifySecret(user.passwordHash, password))) {
    throw new ApiError('incorrect_password', { field });
  }
}

export function isCurrentPasswordRequired({ user, codeVerifiedAt }: UserSession): boolean {
  if (user.passwordHash === null) return false;
  return !codeVerifiedAt || Date.now() - codeVerifiedAt.getTime() > PASSWORD_RESET_WINDOW_MS;
}

export async function setPassword(
  dependencies: Dependencies,
  session: UserSession,
  { password, currentPassword = '' }: { password: string; currentPassword?: string },
): Promise<User> {
  const { repositories, rateLimiters } = dependencies;
  const { user, tokenHash } = session;
  await enforceRateLimit(rateLimiters.writeByUser, user.id);
  if (isCurrentPasswordRequired(session)) {
    await assertPassword(dependencies, session, {
      password: currentPassword,
      field: 'currentPassword',
    });
  }

  const passwordHash = await hashSecret(password);
  if (!(await repositories.users.replacePassword(user.id, passwordHash, tokenHash))) {
    throw new ApiError('unauthenticated');
  }
  return serializeUser({ ...user, passwordHash });
}
