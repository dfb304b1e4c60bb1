import { deviceStorage, listContainerFiles } from '@test/device-storage';
import { Platform } from 'react-native';

import { expoFileSystem } from './file-system';

describe('pickFile', () => {
  it("moves the picker's copy on iOS, and keeps the user's original on Android", async () => {
    deviceStorage.pickedFileBytes = Uint8Array.of(1);
    const file = await expoFileSystem.pickFile();

    await file!.saveCopy(expoFileSystem.getCacheUri('Restore', 'backup.zip'));

    const originalPaths = Platform.OS === 'android' ? ['tmp/picked-file'] : [];
    expect(listContainerFiles().sort()).toEqual(['Caches/Restore/backup.zip', ...originalPaths]);
  });
});
