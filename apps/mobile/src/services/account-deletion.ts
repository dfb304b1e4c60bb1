import type { Adapters } from '@/adapters';
import type { ApiClient } from '@/api/client';
import { getDiaryFileName } from '@/db/open-diary-database';
import { type PendingAccountDeletion, useAccountDeletionStore } from '@/store/account-deletion';
import { useSessionStore } from '@/store/session';

import { deleteDeviceSettings } from './device-settings';
import { getPhotoDirectoryUri } from './photos/photo-paths';
import { clearSession } from './session';
import { deleteTemporaryFiles } from './storage-locations';

const PENDING_DELETION_KEY = 'pendingAccountDeletion';

interface DeletionTarget {
  userId: string;
  /** Given while the account's diary is open. */
  closeDatabase?: () => Promise<void>;
}

async function savePendingDeletion(
  { deviceStorage }: Adapters,
  pendingDeletion: PendingAccountDeletion,
): Promise<void> {
  await deviceStorage.setItem(PENDING_DELETION_KEY, JSON.stringify(pendingDeletion));
  useAccountDeletionStore.setState({ pendingDeletion });
}

async function clearPendingDeletion({ deviceStorage }: Adapters): Promise<void> {
  await deviceStorage.removeItem(PENDING_DELETION_KEY);
  useAccountDeletionStore.setState({ pendingDeletion: null, hasEraseFailed: false });
}

async function deleteDatabaseFiles(
  { fileSystem, sqlite }: Adapters,
  userId: string,
): Promise<void> {
  const fileName = getDiaryFileName(userId);
  await sqlite.deleteDatabase(fileName);
  // expo-sqlite deletes only the main file. After a crash, the write-ahead log holds diary rows.
  for (const suffix of ['-wal', '-shm']) {
    await fileSystem.deleteFile(fileSystem.getDocumentUri('SQLite', fileName + suffix));
  }
}

/** Erases the account from this phone. Every step can run again after an interruption. */
export async function eraseLocalData(
  adapters: Adapters,
  { userId, closeDatabase }: DeletionTarget,
): Promise<void> {
  const { deviceStorage, fileSystem, reminders } = adapters;
  await savePendingDeletion(adapters, { userId, status: 'confirmed' });
  try {
    if (useSessionStore.getState().user?.id === userId) await clearSession(adapters);
    await closeDatabase?.();
    await reminders.cancelReminders();
    await deleteDatabaseFiles(adapters, userId);
    await fileSystem.deleteDirectory(getPhotoDirectoryUri(fileSystem, userId));
    await deleteTemporaryFiles(fileSystem);
    await deleteDeviceSettings(deviceStorage, userId);
    await clearPendingDeletion(adapters);
  } catch (error) {
    useAccountDeletionStore.setState({ hasEraseFailed: true });
    throw error;
  }
}

/** Deletes the account on the server and, only after a confirmed success, on this phone. */
export async function deleteAccount(
  adapters: Adapters,
  api: ApiClient,
  target: DeletionTarget,
): Promise<void> {
  await savePendingDeletion(adapters, { userId: target.userId, status: 'requested' });
  await api.sendRequest('delete', '/account');
  await eraseLocalData(adapters, target);
}

/** Call it before a sign-in. Otherwise the next launch also erases what is logged after it. */
export async function finishPendingErase(adapters: Adapters, userId: string): Promise<void> {
  const { pendingDeletion } = useAccountDeletionStore.getState();
  if (pendingDeletion?.status === 'confirmed' && pendingDeletion.userId === userId) {
    await eraseLocalData(adapters, pendingDeletion);
  }
}

/** Keeps the diary after an unknown outcome, or leaves a failed erase to the next launch. */
export async function dismissPendingDeletion(adapters: Adapters): Promise<void> {
  const { pendingDeletion } = useAccountDeletionStore.getState();
  if (pendingDeletion?.status === 'requested') await clearPendingDeletion(adapters);
  else useAccountDeletionStore.setState({ hasEraseFailed: false });
}

/** A success proves that the account still exists. A 401 ends the session, and the user is asked. */
async function checkRequestedDeletion(adapters: Adapters, api: ApiClient): Promise<void> {
  const { pendingDeletion } = useAccountDeletionStore.getState();
  await api.sendRequest('get', '/account');
  const hasNewerRequest = useAccountDeletionStore.getState().pendingDeletion !== pendingDeletion;
  if (!hasNewerRequest) await clearPendingDeletion(adapters);
}

/** Runs at launch, after the session is restored. It does not wait for the network. */
export async function resumeAccountDeletion(adapters: Adapters, api: ApiClient): Promise<void> {
  const json = await adapters.deviceStorage.getItem(PENDING_DELETION_KEY);
  const pendingDeletion = json ? (JSON.parse(json) as PendingAccountDeletion) : null;
  useAccountDeletionStore.setState({ pendingDeletion, hasEraseFailed: false });

  // After a failure of either step, the deletion stays pending.
  if (pendingDeletion?.status === 'confirmed') {
    await eraseLocalData(adapters, pendingDeletion).catch(() => undefined);
  } else if (pendingDeletion) {
    checkRequestedDeletion(adapters, api).catch(() => undefined);
  }
}
