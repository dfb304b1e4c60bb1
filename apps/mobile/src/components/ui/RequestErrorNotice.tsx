import type { ReactNode } from 'react';

import { getApiErrorCode } from '@/api/api-error';
import { useTranslation } from '@/hooks/use-translation';
import { describeApiError } from '@/i18n/describe-api-error';

import { Notice } from './Notice';

interface RequestErrorNoticeProps {
  error: Error | null;
  /** Offered when the server did not answer, where the same request may succeed. */
  onRetry: () => unknown;
}

export function RequestErrorNotice({ error, onRetry }: RequestErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="error"
      message={describeApiError(error)}
      action={getApiErrorCode(error) ? undefined : { label: t('retry'), onPress: onRetry }}
    />
  );
}
