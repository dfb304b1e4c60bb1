import type { ReactNode } from 'react';

import { PasswordForm } from '@/components/account/PasswordForm';
import { ServerQueryScreen } from '@/components/server/ServerQueryScreen';
import { usePasswordRequirements } from '@/hooks/auth/use-account';
import { useTranslation } from '@/hooks/use-translation';
import { useSessionStore } from '@/store/session';

export default function PasswordRoute(): ReactNode {
  const { t } = useTranslation('account');
  const query = usePasswordRequirements();
  const hasPassword = useSessionStore((session) => session.user?.hasPassword);
  const title = t(hasPassword ? 'password.changeTitle' : 'password.setTitle');
  return (
    <ServerQueryScreen title={title} query={query}>
      {(requirements) => <PasswordForm title={title} {...requirements} />}
    </ServerQueryScreen>
  );
}
