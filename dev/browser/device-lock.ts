import type { DeviceLock } from '@/adapters/device-lock';

/**
 * A confirm dialog replaces the biometric prompt: OK authenticates. Setting
 * `localStorage.deviceLock` to `none` emulates a phone without a passcode.
 */
export const browserDeviceLock: DeviceLock = {
  async authenticateUser(promptMessage) {
    if (localStorage.getItem('deviceLock') === 'none') return 'noDeviceLock';
    return window.confirm(promptMessage) ? 'authenticated' : 'rejected';
  },
  setPreviewHidden: () => Promise.resolve(),
};
