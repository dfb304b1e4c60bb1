import { ApiError } from '@/api/api-error';

import { i18n } from './index';

export function describeApiError(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('apiErrors:unknown');
  const { failure } = error;
  if (failure.kind !== 'rejected') return i18n.t(`apiErrors:${failure.kind}`);

  const { code, field, retryAfterSeconds } = failure;
  if (code === 'invalid_request' && field === 'email') return i18n.t('apiErrors:invalidEmail');
  if (code === 'rate_limited' && retryAfterSeconds !== undefined) {
    return i18n.t('apiErrors:retryAfter', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  // An installed app can be older than the server's list of codes.
  return i18n.t([`apiErrors:codes.${code}`, 'apiErrors:unknown']);
}
