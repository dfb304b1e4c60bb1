export const API_ERRORS = {
  invalid_request: { status: 400, message: 'The request is malformed.' },
  invalid_code: { status: 400, message: 'code is incorrect, expired or out of attempts.' },
  incorrect_password: { status: 400, message: 'The password does not match the account.' },
  invalid_credentials: { status: 401, message: 'email and password match no account.' },
  unauthenticated: { status: 401, message: 'The bearer token is missing, unknown or expired.' },
  forbidden: { status: 403, message: 'The user may not apply this operation to the resource.' },
  email_unverified: { status: 403, message: 'The e-mail address of the account is unverified.' },
  profile_unpublished: { status: 403, message: 'The operation requires a published profile.' },
  account_suspended: { status: 403, message: 'The account is suspended from the community.' },
  not_found: { status: 404, message: 'The resource does not exist.' },
  email_taken: { status: 409, message: 'An account with this email already exists.' },
  payload_too_large: { status: 413, message: 'The request body exceeds the size limit.' },
  rate_limited: { status: 429, message: 'The rate limit is exceeded. See Retry-After.' },
  internal_error: { status: 500, message: 'The server failed to process the request.' },
  service_unavailable: { status: 503, message: 'The database or mail server is unavailable.' },
} as const;

export type ErrorCode = keyof typeof API_ERRORS;

interface ApiErrorOptions extends ErrorOptions {
  field?: string;
  message?: string;
  retryAfterSeconds?: number;
}

/** An error whose code, message and field are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly field: string | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, options: ApiErrorOptions = {}) {
    super(options.message ?? API_ERRORS[code].message, options);
    this.code = code;
    this.status = API_ERRORS[code].status;
    this.field = options.field;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
