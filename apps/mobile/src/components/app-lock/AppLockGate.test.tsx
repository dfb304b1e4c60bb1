import { setAppState } from '@test/app-state';
import { enterText, pressControl } from '@test/interactions';
import { deviceValues } from '@test/key-value-stores';
import { flushUpdates, launchDiary, restartApp } from '@test/render-app';
import { TEST_USER } from '@test/test-diary';
import { screen } from '@testing-library/react-native';
import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationResult,
  SecurityLevel,
} from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { type AuthenticationResult, expoDeviceLock } from '@/adapters/device-lock';
import { runSystemDialog } from '@/adapters/system-dialog';
import { SYSTEM_DIALOG_TIMEOUT_MS } from '@/hooks/app-lock/use-app-lock';
import { getDeviceSettingKey } from '@/services/device-settings';

const CANCELLED: LocalAuthenticationResult = { success: false, error: 'user_cancel' };
const DIALOG_APP_STATE = Platform.OS === 'ios' ? 'inactive' : 'background';

const authenticateMock = jest.mocked(authenticateAsync);

async function launchWithLock(options?: Parameters<typeof launchDiary>[0]): Promise<void> {
  deviceValues.set(getDeviceSettingKey(TEST_USER.id, 'appLock'), 'true');
  await launchDiary(options);
}

function removeDevicePasscode(): void {
  const error = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';
  authenticateMock.mockResolvedValueOnce({ success: false, error });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(SecurityLevel.NONE);
}

/** Keeps the next prompt open, and returns the function that resolves it. */
function deferPrompt(): (result: LocalAuthenticationResult) => void {
  let resolvePrompt!: (result: LocalAuthenticationResult) => void;
  authenticateMock.mockReturnValueOnce(new Promise((resolve) => (resolvePrompt = resolve)));
  return resolvePrompt;
}

async function returnToApp(): Promise<void> {
  await setAppState('active');
  await flushUpdates();
}

function expectLocked(): void {
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(screen.queryByText('Log today')).toBeNull();
}

describe('the app lock', () => {
  it('mounts nothing of the diary on a cold start until it is unlocked', async () => {
    authenticateMock.mockResolvedValueOnce(CANCELLED);

    await launchWithLock();

    expectLocked();
    expect(screen.queryByText('Log today', { includeHiddenElements: true })).toBeNull();
  });

  it('opens with Unlock after a cancelled prompt', async () => {
    authenticateMock.mockResolvedValueOnce(CANCELLED);
    await launchWithLock();

    await pressControl('Unlock');

    expect(screen.getByText('Log today')).toBeOnTheScreen();
  });

  it('locks on return from the background', async () => {
    await launchWithLock();
    authenticateMock.mockResolvedValueOnce(CANCELLED);

    await setAppState('background');
    await returnToApp();

    expectLocked();
  });

  it('keeps unsaved input through a lock', async () => {
    await launchWithLock({ href: '/settings/profile' });
    await enterText('Display name', 'Samira');

    await setAppState('background');
    await returnToApp();

    expect(screen.getByDisplayValue('Samira')).toBeOnTheScreen();
  });

  it('does not prompt again after its own prompt has changed the app state', async () => {
    const resolvePrompt = deferPrompt();
    await launchWithLock();

    await setAppState(DIALOG_APP_STATE);
    resolvePrompt(CANCELLED);
    await flushUpdates();
    await returnToApp();

    expect(authenticateMock).toHaveBeenCalledTimes(1);
  });

  it('stays locked when a successful authentication is reported after the user has left', async () => {
    let resolveAuthentication!: (result: AuthenticationResult) => void;
    const authenticateUser = () =>
      new Promise<AuthenticationResult>((resolve) => (resolveAuthentication = resolve));
    await launchWithLock({ adapters: { deviceLock: { ...expoDeviceLock, authenticateUser } } });

    await setAppState('background');
    resolveAuthentication('authenticated');
    await flushUpdates();
    await returnToApp();

    expectLocked();
  });

  it('stays open through a picker, a permission prompt or the share sheet', async () => {
    await launchWithLock();

    await runSystemDialog(() => setAppState(DIALOG_APP_STATE));
    await returnToApp();

    expect(screen.getByText('Log today')).toBeOnTheScreen();
    expect(authenticateMock).toHaveBeenCalledTimes(1);
  });

  it('locks when the user leaves the app from a system dialog', async () => {
    await launchWithLock();
    authenticateMock.mockResolvedValueOnce(CANCELLED);

    await runSystemDialog(() => setAppState('background'));
    jest.setSystemTime(Date.now() + SYSTEM_DIALOG_TIMEOUT_MS + 1);
    await returnToApp();

    expectLocked();
  });

  it('covers the diary while the app is inactive', async () => {
    await launchWithLock();

    await setAppState('inactive');

    expect(screen.queryByText('Log today')).toBeNull();
  });

  it("turns on the platform's protection of the app-switcher preview", async () => {
    await launchWithLock();

    expect(
      Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
    ).toHaveBeenCalled();
  });

  it('opens when the phone no longer has a passcode', async () => {
    removeDevicePasscode();

    await launchWithLock();

    expect(screen.getByText('Log today')).toBeOnTheScreen();
  });
});

describe('the app lock setting', () => {
  it('applies at the next cold start', async () => {
    await launchDiary({ href: '/settings' });
    await pressControl(/^App lock/, 'switch');
    authenticateMock.mockResolvedValueOnce(CANCELLED);

    await restartApp();

    expectLocked();
  });

  it('stays off, with an explanation, on a phone without a passcode', async () => {
    await launchDiary({ href: '/settings' });
    removeDevicePasscode();

    await pressControl(/^App lock/, 'switch');

    expect(screen.getByRole('switch', { name: /^App lock/ })).not.toBeChecked();
    expect(screen.getByText(/^Set a passcode/)).toBeOnTheScreen();
  });

  it('stays on when the prompt to turn it off is cancelled', async () => {
    await launchWithLock({ href: '/settings' });
    authenticateMock.mockResolvedValueOnce(CANCELLED);

    await pressControl(/^App lock/, 'switch');

    expect(screen.getByRole('switch', { name: /^App lock/ })).toBeChecked();
  });
});
