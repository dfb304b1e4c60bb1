import { Platform } from 'react-native';

async function assertIos(): Promise<void> {
  if (Platform.OS !== 'ios') throw new Error(`The method is not available on ${Platform.OS}`);
}

export const preventScreenCaptureAsync = jest.fn(() => Promise.resolve());
export const allowScreenCaptureAsync = jest.fn(() => Promise.resolve());
export const enableAppSwitcherProtectionAsync = jest.fn(assertIos);
export const disableAppSwitcherProtectionAsync = jest.fn(assertIos);
