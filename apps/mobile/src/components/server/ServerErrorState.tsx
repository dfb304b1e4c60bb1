import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ApiError } from '@/api/api-error';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { useSetEndedSessionStatus } from '@/hooks/auth/use-sign-in';
import { useTranslation } from '@/hooks/use-translation';

const STATE_ICONS = {
  offline: 'cloud-offline-outline',
  timeout: 'time-outline',
  unavailable: 'alert-circle-outline',
  rate_limited: 'hourglass-outline',
  forbidden: 'lock-closed-outline',
  not_found: 'eye-off-outline',
  unauthenticated: 'log-in-outline',
  profile_unpublished: 'people-outline',
  account_suspended: 'ban-outline',
} as const;

type StateName = keyof typeof STATE_ICONS;

function getStateName(error: Error): StateName {
  if (!(error instanceof ApiError)) return 'unavailable';
  const name = error.failure.kind === 'rejected' ? error.failure.code : error.failure.kind;
  return name in STATE_ICONS ? (name as StateName) : 'unavailable';
}

/** True when the server refused a read, so that data loaded earlier must not stay on screen. */
export function isAccessError(error: Error | null): boolean {
  return (
    error instanceof ApiError &&
    error.failure.kind === 'rejected' &&
    [401, 403, 404].includes(error.failure.status)
  );
}

interface ServerErrorStateProps {
  error: Error;
  onRetry: () => unknown;
}

/** Says why a server read failed, and offers the action that resolves it. */
export function ServerErrorState({ error, onRetry }: ServerErrorStateProps): ReactNode {
  const { t } = useTranslation('apiErrors');
  const sessionMutation = useSetEndedSessionStatus();
  const name = getStateName(error);
  const content = {
    icon: STATE_ICONS[name],
    title: t(`states.${name}.title`),
    message: t(`states.${name}.message`),
  };
  const actions = {
    unauthenticated: () => sessionMutation.mutate('expired'),
    profile_unpublished: () => router.navigate('/community/profile'),
    account_suspended: () => router.navigate('/community/guidelines'),
  };

  switch (name) {
    case 'not_found':
      return <EmptyState {...content} />;
    case 'unauthenticated':
    case 'profile_unpublished':
    case 'account_suspended':
      return (
        <EmptyState
          {...content}
          action={{ label: t(`states.${name}.action`), onPress: actions[name] }}
        />
      );
    default:
      return <ErrorState {...content} onRetry={onRetry} />;
  }
}
