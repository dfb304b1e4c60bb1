import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useTranslation } from '@/hooks/use-translation';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorStateProps {
  icon?: IconName;
  title: string;
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({
  icon = 'alert-circle-outline',
  title,
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <EmptyState
      icon={icon}
      tone="error"
      title={title}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
