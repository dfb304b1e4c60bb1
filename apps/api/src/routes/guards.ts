import type { Request } from 'express';

import type { Dependencies } from '../dependencies.js';
import { ApiError, type ErrorCode } from '../errors.js';
import type { UserSession } from '../repositories/accounts.js';
import { enforceRateLimit } from '../services/rate-limits.js';
import { resumeSession } from '../services/sessions.js';

/** Decides who may call a route, and identifies the caller to its handler. */
export interface Guard<Caller> {
  errors: ErrorCode[];
  authorizeRequest: (dependencies: Dependencies, request: Request) => Promise<Caller>;
}

function getBearerToken(request: Request): string | undefined {
  return request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
}

export const publicGuard: Guard<undefined> = {
  errors: [],
  authorizeRequest: () => Promise.resolve(undefined),
};

export const signInGuard: Guard<{ token: string | undefined }> = {
  errors: ['rate_limited'],
  async authorizeRequest({ rateLimiters }, request) {
    await enforceRateLimit(rateLimiters.signInByIp, request.ip ?? '');
    return { token: getBearerToken(request) };
  },
};

export const sessionGuard: Guard<UserSession> = {
  errors: ['unauthenticated'],
  async authorizeRequest({ repositories }, request) {
    const session = await resumeSession(repositories, getBearerToken(request));
    if (!session) throw new ApiError('unauthenticated');
    return session;
  },
};

export const memberGuard: Guard<UserSession> = {
  errors: [...sessionGuard.errors, 'account_suspended', 'profile_unpublished'],
  async authorizeRequest(dependencies, request) {
    const session = await sessionGuard.authorizeRequest(dependencies, request);
    if (session.user.suspended) throw new ApiError('account_suspended');
    if (!session.profilePublished) throw new ApiError('profile_unpublished');
    return session;
  },
};

/** Reads have no limit: a counter in MySQL would halve their throughput. */
export function addWriteLimit(guard: Guard<UserSession>): Guard<UserSession> {
  return {
    errors: [...guard.errors, 'rate_limited'],
    async authorizeRequest(dependencies, request) {
      const session = await guard.authorizeRequest(dependencies, request);
      await enforceRateLimit(dependencies.rateLimiters.writeByUser, session.user.id);
      return session;
    },
  };
}
