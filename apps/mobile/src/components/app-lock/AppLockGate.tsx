import { type ReactNode, useState } from 'react';

import { FailureScreen } from '@/components/shell/FailureScreen';
import { Column } from '@/components/ui/Column';
import { useAppLock } from '@/hooks/app-lock/use-app-lock';
import { AppLockContext, useStoredAppLockSetting } from '@/hooks/app-lock/use-app-lock-setting';

import { LockScreen } from './LockScreen';

interface AppLockGateProps {
  userId: string;
  children: ReactNode;
}

/** Mounts `children` after the first unlock. A later lock covers them and keeps their state. */
export function AppLockGate({ userId, children }: AppLockGateProps): ReactNode {
  const query = useStoredAppLockSetting(userId);
  if (query.isPending) return null;
  if (query.isError) return <FailureScreen reason="diaryError" onRetry={query.refetch} />;
  return <LockableContent isInitiallyEnabled={query.data}>{children}</LockableContent>;
}

interface LockableContentProps {
  isInitiallyEnabled: boolean;
  children: ReactNode;
}

function LockableContent({ isInitiallyEnabled, children }: LockableContentProps): ReactNode {
  const [isEnabled, setIsEnabled] = useState(isInitiallyEnabled);
  const { state, unlockApp } = useAppLock(isEnabled);
  return (
    <AppLockContext value={[isEnabled, setIsEnabled]}>
      {/* Not collapsable: a change of aria-hidden would otherwise remount the native views. */}
      <Column fill collapsable={false} aria-hidden={state !== 'unlocked'}>
        {state !== 'lockedAtLaunch' && children}
      </Column>
      {state !== 'unlocked' && <LockScreen isLocked={state !== 'covered'} onUnlock={unlockApp} />}
    </AppLockContext>
  );
}
