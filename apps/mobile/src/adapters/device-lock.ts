import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { runSystemDialog } from './system-dialog';

export type AuthenticationResult = 'authenticated' | 'rejected' | 'noDeviceLock';

export interface DeviceLock {
  /** Asks for biometrics or the device passcode. Calls must not overlap. */
  authenticateUser: (promptMessage: string) => Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setPreviewHidden: (isHidden: boolean) => Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const expoDeviceLock: DeviceLock = {
  async authenticateUser(promptMessage) {
    const result = await runSystemDialog(() => authenticateAsync({ promptMessage }));
    if (result.success) return 'authenticated';
    // The error for a phone without a passcode differs by platform; the enrolled level does not.
    return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'noDeviceLock' : 'rejected';
  },

  setPreviewHidden(isHidden) {
    if (Platform.OS === 'android') {
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
