import type { ErrorResponse } from './types';

export type ApiFailure =
  | { kind: 'offline' }
  | { kind: 'timeout' }
  /** A 5xx status, or a response that is not the API's, such as a proxy's error page. */
  | { kind: 'unavailable' }
  | ({ kind: 'rejected'; status: number; retryAfterSeconds?: number } & ErrorResponse['error']);

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`API request failed: ${failure.kind}`);
    this.failure = failure;
  }
}

/** Returns the server's error code, or null when `error` is not a rejected request. */
export function getApiErrorCode(error: unknown): ErrorResponse['error']['code'] | null {
  return error instanceof ApiError && error.failure.kind === 'rejected' ? error.failure.code : null;
}
