import { BACKUP_LIMITS } from '@psolace/core/backup';
import { buildDiaryTables, buildPopulatedDiaryTables } from '@psolace/core/testing/backup';
import { buildDailyEntries, buildDailyEntry } from '@psolace/core/testing/entries';
import { buildBodyPoint, buildPhoto } from '@psolace/core/testing/photos';
import { buildProgramRun } from '@psolace/core/testing/programs';
import {
  createArchive,
  createDiary,
  createTransferControls,
  insertDiary,
  listCacheFiles,
  openDiaryStorage,
  readDiarySnapshot,
  restoreArchive,
  stageArchive,
  uninstallApp,
} from '@test/diary-storage';
import { createFaultInjector } from '@test/fault-injector';
import { TEST_USER } from '@test/test-diary';

import { expoFileSystem } from '@/adapters/file-system';
import { expoSqlite, type Sqlite } from '@/adapters/sqlite';
import { openDiaryDatabase } from '@/db/open-diary-database';
import { readDiaryTables } from '@/db/repositories/diary-tables';
import { findActiveProgramRun } from '@/db/repositories/programs';

import { commitRestore, stageRestore } from './restore-diary';

const backupTables = buildPopulatedDiaryTables();
const localPoint = buildBodyPoint();
const localRun = buildProgramRun();
const localTables = buildDiaryTables({
  programRuns: [localRun],
  dailyEntries: [
    buildDailyEntry({ date: '2027-01-03', redness: 1 }),
    buildDailyEntry({ date: '2027-01-04', redness: 1, updatedAt: '2026-12-31T12:00:00.000Z' }),
    buildDailyEntry({ date: '2027-01-05', redness: 1, updatedAt: '2027-01-08T12:00:00.000Z' }),
  ],
  bodyPoints: [localPoint],
  photos: [buildPhoto({ bodyPointId: localPoint.id })],
});

let archive: Uint8Array;

beforeAll(async () => {
  archive = await createArchive(backupTables);
});

describe('stageRestore', () => {
  it('does not change the diary', async () => {
    const storage = await createDiary(localTables);
    const expected = await readDiarySnapshot(storage);

    await stageArchive(storage, archive);

    expect(await readDiarySnapshot(storage)).toEqual(expected);
  });

  it('finds damage in the last photo', async () => {
    const damagedArchive = Buffer.from(archive);
    const lastPhotoPath = `thumbnails/${backupTables.photos.at(-1)!.fileUri}`;
    damagedArchive[damagedArchive.indexOf(lastPhotoPath) + lastPhotoPath.length] = 0;

    await expect(stageArchive(await openDiaryStorage(), damagedArchive)).rejects.toMatchObject({
      code: 'corrupt',
    });
  });

  it('refuses a file past the size limit without copying it', async () => {
    const file = { byteCount: BACKUP_LIMITS.archiveByteCount + 1, saveCopy: jest.fn() };

    await expect(
      stageRestore(
        await openDiaryStorage(),
        { file, today: '2027-01-09' },
        createTransferControls(),
      ),
    ).rejects.toMatchObject({ code: 'tooLarge' });

    expect(file.saveCopy).not.toHaveBeenCalled();
  });

  it('leaves no temporary file when it is cancelled', async () => {
    const controller = new AbortController();
    const controls = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(stageArchive(await openDiaryStorage(), archive, controls)).rejects.toThrow(
      'aborted',
    );

    expect(listCacheFiles()).toEqual([]);
  });
});

describe('commitRestore', () => {
  it('keeps the later entry of each date, and deletes none', async () => {
    const storage = await createDiary(localTables);

    await restoreArchive(storage, archive);

    const { dailyEntries } = await readDiaryTables(storage.database);
    expect(Object.fromEntries(dailyEntries.map(({ date, redness }) => [date, redness]))).toEqual({
      '2027-01-03': 1,
      '2027-01-04': 4,
      '2027-01-05': 1,
      '2027-01-06': 6,
    });
  });

  it("keeps the phone's run as the active one", async () => {
    const storage = await createDiary(localTables);

    await restoreArchive(storage, archive);

    expect(await findActiveProgramRun(storage.database)).toEqual(localRun);
  });

  it('changes nothing the second time', async () => {
    const storage = await createDiary(localTables);
    await restoreArchive(storage, archive);
    const expected = await readDiarySnapshot(storage);

    await restoreArchive(storage, archive);

    expect(await readDiarySnapshot(storage)).toEqual(expected);
  });

  it('keeps every photo when one staged restore is committed twice', async () => {
    const storage = await openDiaryStorage();
    const stagedRestore = await stageArchive(storage, archive);
    await commitRestore(storage, stagedRestore, '2027-01-09');
    const expected = await readDiarySnapshot(storage);

    await commitRestore(storage, stagedRestore, '2027-01-09');

    expect(await readDiarySnapshot(storage)).toEqual(expected);
  });

  it('leaves no temporary file', async () => {
    await restoreArchive(await openDiaryStorage(), archive);

    expect(listCacheFiles()).toEqual([]);
  });

  it('inserts more rows than one batch holds', async () => {
    const dailyEntries = buildDailyEntries('2025-01-01', 450);
    const largeArchive = await createArchive(buildDiaryTables({ dailyEntries }));
    const storage = await openDiaryStorage();

    await restoreArchive(storage, largeArchive);

    expect((await readDiaryTables(storage.database)).dailyEntries).toEqual(dailyEntries);
  });

  it('leaves the diary unchanged or fully restored, whichever file call or statement fails', async () => {
    const referenceStorage = await createDiary(localTables);
    const unchangedDiary = await readDiarySnapshot(referenceStorage);
    await restoreArchive(referenceStorage, archive);
    const restoredDiary = await readDiarySnapshot(referenceStorage);
    const { wrapAdapter, failAtCall, disarmFault } = createFaultInjector();
    const sqlite: Sqlite = {
      ...expoSqlite,
      openConnection: async (fileName) => wrapAdapter(await expoSqlite.openConnection(fileName)),
    };

    let callIndex = 0;
    for (let hasFailed = true; hasFailed; callIndex += 1) {
      uninstallApp();
      const { database } = await openDiaryDatabase(sqlite, TEST_USER.id);
      const storage = { database, fileSystem: wrapAdapter(expoFileSystem), userId: TEST_USER.id };
      await insertDiary(database, localTables);

      failAtCall(callIndex);
      const expected = await restoreArchive(storage, archive).then(
        () => restoredDiary,
        () => unchangedDiary,
      );
      hasFailed = disarmFault();

      expect(await readDiarySnapshot(storage)).toEqual(expected);
    }
    expect(callIndex).toBeGreaterThan(40);
  });
});
