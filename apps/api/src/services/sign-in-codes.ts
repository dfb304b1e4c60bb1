import { randomInt } from 'node:crypto';

import type { Dependencies } from '../dependencies.js';
import { MINUTE_MS } from '../durations.js';
import { ApiError } from '../errors.js';
import { buildCodeMessage } from '../mail/code-message.js';
import type { Repositories } from '../repositories/index.js';
import type { Session } from '../schemas/accounts.js';
import { hashSecret, verifySecret } from './hashing.js';
import { enforceRateLimit, refundRateLimit } from './rate-limits.js';
import { createSession, resumeSession } from './sessions.js';
import { createUser, serializeUser } from './users.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 10;
const CODE_ATTEMPT_LIMIT = 5;

/** Reads no account, so the response is the same for known and unknown addresses. */
export async function sendCode(
  { repositories, rateLimiters, mailer }: Dependencies,
  email: string,
): Promise<void> {
  await enforceRateLimit(rateLimiters.codeByEmail, email);
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const codeHash = await hashSecret(code);

  try {
    await mailer.sendMail(buildCodeMessage(email, code, CODE_LIFETIME_MINUTES));
  } catch (error) {
    // Retries during an SMTP outage must not lock the address out after it.
    await refundRateLimit(rateLimiters.codeByEmail, email);
    throw error;
  }

  await repositories.signInCodes.upsert({
    email,
    codeHash,
    remainingAttemptCount: CODE_ATTEMPT_LIMIT,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
}

async function redeemCode(
  { signInCodes }: Repositories,
  email: string,
  code: string,
): Promise<void> {
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const codeHash = await signInCodes.consumeAttempt(email, new Date());
  const isRedeemed =
    codeHash !== undefined &&
    (await verifySecret(codeHash, code)) &&
    (await signInCodes.delete(email, codeHash));
  if (!isRedeemed) throw new ApiError('invalid_code', { field: 'code' });
}

/** When `token` is a session of the same account, that session is kept and returned. */
export async function signInWithCode(
  { repositories }: Dependencies,
  { email, code }: { email: string; code: string },
  token: string | undefined,
): Promise<Session> {
  await redeemCode(repositories, email, code);

  const session = await resumeSession(repositories, token);
  if (token !== undefined && session?.user.email === email) {
    await repositories.users.markVerified(session.user.id);
    await repositories.sessions.update(session.tokenHash, { codeVerifiedAt: new Date() });
    return { token, user: serializeUser({ ...session.user, emailVerified: true }) };
  }

  const user =
    (await repositories.users.findByEmail(email)) ??
    (await createUser(repositories, { email, emailVerified: true, passwordHash: null }));
  if (user.emailVerified) return createSession(repositories, user, 'code');

  // Whoever signed up with this address never proved it, and may not be its owner.
  await repositories.users.markVerifiedAndRevokeCredentials(user.id);
  return createSession(repositories, { ...user, emailVerified: true, passwordHash: null }, 'code');
}
