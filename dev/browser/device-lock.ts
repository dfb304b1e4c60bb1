import type { DeviceLock } from '@/adapters/device-lock';

/** A confirm dialog takes the place of the biometric prompt: OK authenticates. */
export const browserDeviceLock: DeviceLock = {
  authenticateUser: (promptMessage) =>
    Promise.resolve(window.confirm(promptMessage) ? 'authenticated' : 'rejected'),
  setPreviewHidden: () => Promise.resolve(),
};
