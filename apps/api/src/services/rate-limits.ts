import { type RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../errors.js';
import { hashKey } from './hashing.js';

interface RateLimitOptions {
  keyPrefix: string;
  /** Requests allowed per window. */
  points: number;
  /** Window length in seconds. */
  duration: number;
}

export interface RateLimiters {
  signInByIp: RateLimiterAbstract;
  passwordByEmail: RateLimiterAbstract;
  codeByEmail: RateLimiterAbstract;
  writeByUser: RateLimiterAbstract;
}

export function createRateLimiters(
  createLimiter: (options: RateLimitOptions) => RateLimiterAbstract,
): RateLimiters {
  return {
    // Generous because a mobile carrier puts many phones behind one IP address.
    signInByIp: createLimiter({ keyPrefix: 'sign-in', points: 100, duration: 15 * 60 }),
    passwordByEmail: createLimiter({ keyPrefix: 'password', points: 10, duration: 15 * 60 }),
    codeByEmail: createLimiter({ keyPrefix: 'code', points: 5, duration: 60 * 60 }),
    writeByUser: createLimiter({ keyPrefix: 'write', points: 60, duration: 10 * 60 }),
  };
}

export async function enforceRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    // Hashed so that the counters hold no readable e-mail or IP address.
    await limiter.consume(hashKey(key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) });
  }
}

export async function refundRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  await limiter.reward(hashKey(key));
}
