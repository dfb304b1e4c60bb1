import { deviceValues, keychain } from '@test/key-value-stores';
import { TEST_USER } from '@test/test-diary';
import { getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import { expoDeviceStorage } from '@/adapters/key-value-storage';
import { expoSecureStorage } from '@/adapters/secure-storage';
import { useSessionStore } from '@/store/session';

import { expireSession, restoreSession, setEndedSessionStatus, startSession } from './session';

const storage = { deviceStorage: expoDeviceStorage, secureStorage: expoSecureStorage };

beforeEach(() => startSession(storage, { token: 'secret', user: TEST_USER }));

it('keeps the token in the Keychain of this device only', () => {
  expect(setItemAsync).toHaveBeenCalledWith(expect.any(String), 'secret', {
    keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

it('keeps the token out of the device storage', () => {
  expect([...deviceValues.values()].join()).not.toContain('secret');
});

it('deletes a token that outlived an uninstall', async () => {
  deviceValues.clear();

  await restoreSession(storage);

  expect(keychain.size).toBe(0);
});

it('keeps the account reachable when the token cannot be decrypted', async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('DecryptException'));

  await restoreSession(storage);

  expect(useSessionStore.getState()).toEqual({ status: 'expired', user: TEST_USER, token: null });
});

it('ignores a late 401 for an earlier token', async () => {
  await expireSession(storage, 'earlier');

  expect(useSessionStore.getState().status).toBe('signedIn');
});

it('opens the diary of an ended session when the disk is full', async () => {
  const deviceStorage = {
    ...expoDeviceStorage,
    setItem: () => Promise.reject(new Error('SQLITE_FULL')),
  };

  await setEndedSessionStatus({ ...storage, deviceStorage }, 'diaryOnly');

  expect(useSessionStore.getState().status).toBe('diaryOnly');
});
