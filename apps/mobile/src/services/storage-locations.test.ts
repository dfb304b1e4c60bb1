import { requireOptionalNativeModule } from 'expo';

import { expoFileSystem } from '@/adapters/file-system';

import { prepareStorage } from './storage-locations';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

describe('prepareStorage', () => {
  it('excludes the document directory from backups', async () => {
    const excludeDirectory = jest.fn();
    jest.mocked(requireOptionalNativeModule).mockReturnValue({ excludeDirectory });

    await prepareStorage(expoFileSystem);

    expect(excludeDirectory).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/Documents$/));
  });

  it('resolves when a step fails', async () => {
    const deleteDirectory = () => Promise.reject(new Error('EIO'));

    await expect(prepareStorage({ ...expoFileSystem, deleteDirectory })).resolves.toBeUndefined();
  });
});
