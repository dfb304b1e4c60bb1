import { ApiError } from '@/api/api-error';

import { i18n } from './index';

export function describeApiError(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('apiErrors:unknown');
  const { failure } = error;
  return failure.kind === 'rejected'
    ? i18n.t(`apiErrors:codes.${failure.code}`)
    : i18n.t(`apiErrors:${failure.kind}`);
}
