import { buildPopulatedDiaryTables } from '@psolace/core/testing/backup';
import { apiMock } from '@test/api-mock';
import { listContainerFiles } from '@test/device-storage';
import {
  insertDiary,
  openDiaryStorage,
  readDiarySnapshot,
  uninstallApp,
} from '@test/diary-storage';
import { createFaultInjector } from '@test/fault-injector';
import { deviceValues, keychain, resetKeyValueStores } from '@test/key-value-stores';
import { openTestDatabase, TEST_USER } from '@test/test-diary';

import { nativeAdapters } from '@/adapters';
import { createApiClient } from '@/api/client';
import { openDiaryDatabase } from '@/db/open-diary-database';
import { useAccountDeletionStore } from '@/store/account-deletion';

import { deleteAccount, resumeAccountDeletion } from './account-deletion';
import { getDeviceSettingKey } from './device-settings';
import { getPhotoUri } from './photos/photo-paths';
import { restoreSession, startSession } from './session';

const OTHER_USER_ID = '0c6f2a4e-5d1b-4f7a-9c3e-8b2d6e1f4a70';
const { fileSystem } = nativeAdapters;
const tables = buildPopulatedDiaryTables();
const api = createApiClient({
  baseUrl: 'https://api.example.com',
  getToken: () => 'token',
  onSessionEnded: async () => {},
});

async function createAccount() {
  await startSession(nativeAdapters, { token: 'token', user: TEST_USER });
  deviceValues.set(getDeviceSettingKey(TEST_USER.id, 'appLock'), 'true');
  for (const directoryName of ['Camera', 'ImagePicker', 'ImageManipulator', 'Print', 'Temporary']) {
    await fileSystem.writeBytes(fileSystem.getCacheUri(directoryName, 'copy'), Uint8Array.of(1));
  }
  const handle = await openDiaryDatabase(nativeAdapters.sqlite, TEST_USER.id);
  await insertDiary(handle.database, tables);
  return { ...handle, userId: TEST_USER.id };
}

async function runLaunchSteps(): Promise<void> {
  await restoreSession(nativeAdapters);
  await resumeAccountDeletion(nativeAdapters, api);
  await new Promise((resolve) => setTimeout(resolve));
}

describe('deleteAccount', () => {
  beforeEach(() => {
    apiMock.onDelete('/account').reply(204);
  });

  it('leaves no file of the account, caches and -wal included', async () => {
    const account = await createAccount();
    expect(listContainerFiles()).toContainEqual(expect.stringMatching(/-wal$/));

    await deleteAccount(nativeAdapters, api, account);

    expect(listContainerFiles()).toEqual([]);
  });

  it('leaves no stored value of the account', async () => {
    await deleteAccount(nativeAdapters, api, await createAccount());

    expect(keychain.size).toBe(0);
    expect(JSON.stringify([...deviceValues])).not.toContain(TEST_USER.id);
  });

  it("keeps another account's files", async () => {
    await openTestDatabase(OTHER_USER_ID);
    await fileSystem.writeBytes(getPhotoUri(fileSystem, OTHER_USER_ID, 'a.jpg'), Uint8Array.of(1));
    const expected = listContainerFiles();

    await deleteAccount(nativeAdapters, api, await createAccount());

    expect(listContainerFiles()).toEqual(expected);
  });

  it('stores the pending deletion before it calls the server', async () => {
    let storedValue: string | undefined;
    apiMock.onDelete('/account').reply(() => {
      storedValue = deviceValues.get('pendingAccountDeletion');
      return [204];
    });

    await deleteAccount(nativeAdapters, api, await createAccount());

    expect(JSON.parse(storedValue!)).toEqual({ userId: TEST_USER.id, status: 'requested' });
  });

  it('keeps the diary, also at the next launch, when the response is lost', async () => {
    apiMock.onDelete('/account').networkError();
    const account = await createAccount();
    const expected = await readDiarySnapshot(account);

    await expect(deleteAccount(nativeAdapters, api, account)).rejects.toThrow('offline');
    await runLaunchSteps();

    expect(await readDiarySnapshot(account)).toEqual(expected);
  });

  it('forgets a failed request when the next launch finds the account on the server', async () => {
    apiMock.onDelete('/account').networkError();
    apiMock.onGet('/account').reply(200, TEST_USER);

    await expect(deleteAccount(nativeAdapters, api, await createAccount())).rejects.toThrow(
      'offline',
    );
    await runLaunchSteps();

    expect(useAccountDeletionStore.getState().pendingDeletion).toBeNull();
  });

  it('leaves the diary whole or erased by the next launch, whichever step fails', async () => {
    const { wrapAdapter, failAtCall, disarmFault } = createFaultInjector();
    const adapters = {
      ...nativeAdapters,
      deviceStorage: wrapAdapter(nativeAdapters.deviceStorage),
      fileSystem: wrapAdapter(fileSystem),
      reminders: wrapAdapter(nativeAdapters.reminders),
      secureStorage: wrapAdapter(nativeAdapters.secureStorage),
      sqlite: wrapAdapter(nativeAdapters.sqlite),
    };
    const wholeDiary = await readDiarySnapshot(await createAccount());

    const outcomes: unknown[] = [];
    for (let hasFailed = true; hasFailed;) {
      uninstallApp();
      resetKeyValueStores();
      const account = await createAccount();

      failAtCall(outcomes.length);
      await deleteAccount(adapters, api, account).catch(account.closeDatabase);
      hasFailed = disarmFault();
      await runLaunchSteps();

      const isErased = listContainerFiles().length === 0;
      outcomes.push(isErased ? 'erased' : await readDiarySnapshot(await openDiaryStorage()));
    }

    // The first two calls store the request and the server's confirmation.
    expect(outcomes.slice(0, 2)).toEqual([wholeDiary, wholeDiary]);
    expect(new Set(outcomes.slice(2))).toEqual(new Set(['erased']));
  });
});
