import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, type AppStateStatus, Keyboard, Platform } from 'react-native';

import { isSystemDialogOpen } from '@/adapters/system-dialog';
import { useAdapters } from '@/hooks/use-adapters';
import { useTranslation } from '@/hooks/use-translation';

/** Android does not report leaving the app from a picker, so a long stay in one also locks. */
export const SYSTEM_DIALOG_TIMEOUT_MS = 120_000;

/** `covered` hides the content, as in the app switcher, and needs no authentication. */
type LockState = 'lockedAtLaunch' | 'locked' | 'covered' | 'unlocked';

export function useAppLock(isEnabled: boolean): { state: LockState; unlockApp: () => void } {
  const { t } = useTranslation('appLock');
  const { deviceLock } = useAdapters();
  const [state, setState] = useState<LockState>(isEnabled ? 'lockedAtLaunch' : 'unlocked');
  const isPromptOpen = useRef(false);
  // The prompt itself changes AppState, so it opens by itself only once per lock.
  const isPromptDue = useRef(isEnabled);
  const dialogDeadline = useRef(Infinity);

  function unlockApp(): void {
    isPromptDue.current = false;
    if (isPromptOpen.current) return;
    isPromptOpen.current = true;
    void deviceLock
      .authenticateUser(t('prompts.unlock'))
      .catch(() => 'rejected')
      .then((result) => {
        isPromptOpen.current = false;
        // The app locked again before `result` arrived.
        if (isPromptDue.current) return;
        // Removing the phone's passcode requires that passcode, and must not lock the diary for good.
        if (result !== 'rejected') setState('unlocked');
      });
  }

  function lockApp(): void {
    Keyboard.dismiss();
    isPromptDue.current = true;
    setState((current) => (current === 'lockedAtLaunch' ? current : 'locked'));
  }

  function handleForeground(): void {
    if (Date.now() > dialogDeadline.current) lockApp();
    dialogDeadline.current = Infinity;
    setState((current) => (current === 'covered' ? 'unlocked' : current));
    promptIfDue();
  }

  function promptIfDue(): void {
    if (isPromptDue.current) unlockApp();
  }

  function handleBackground(): void {
    // Android's system dialogs are other activities. Those of iOS keep the app in the foreground.
    if (Platform.OS === 'android' && isSystemDialogOpen()) {
      dialogDeadline.current = Date.now() + SYSTEM_DIALOG_TIMEOUT_MS;
    } else {
      lockApp();
    }
  }

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    if (appState === 'active') handleForeground();
    else if (appState === 'background') handleBackground();
    else if (!isSystemDialogOpen()) {
      setState((current) => (current === 'unlocked' ? 'covered' : current));
    }
  });
  const handleMount = useEffectEvent(promptIfDue);

  useEffect(() => {
    if (!isEnabled) return;
    if (AppState.currentState === 'active') handleMount();
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppState(appState),
    );
    return () => subscription.remove();
  }, [isEnabled]);

  useEffect(() => {
    if (!isEnabled) return;
    void deviceLock.setPreviewHidden(true);
    return () => void deviceLock.setPreviewHidden(false);
  }, [deviceLock, isEnabled]);

  return { state, unlockApp };
}
