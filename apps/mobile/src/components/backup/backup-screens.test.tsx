import { buildDiaryTables, buildPopulatedDiaryTables } from '@psolace/core/testing/backup';
import { buildDailyEntry } from '@psolace/core/testing/entries';
import { buildProfile } from '@psolace/core/testing/profile';
import { deviceStorage } from '@test/device-storage';
import { createArchive, listCacheFiles, readDiarySnapshot } from '@test/diary-storage';
import { pressControl } from '@test/interactions';
import { listFiringTimes } from '@test/notification-center';
import { flushUpdates, launchDiary, restartApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { strToU8, zipSync } from 'fflate';

import { expoFileSystem } from '@/adapters/file-system';
import { dailyEntries } from '@/db/schema';

const SUGGESTION = 'Keep a copy of your diary';

async function launchWithEntry(date: string): Promise<void> {
  await launchDiary({
    insertData: (database) => database.insert(dailyEntries).values(buildDailyEntry({ date })),
  });
}

describe('export', () => {
  it('shares a ZIP file named by the date', async () => {
    await launchDiary({ href: '/settings/export' });

    await pressControl('Create export');
    await pressControl('Save or share');

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/psolace-diary-2027-01-09\.zip$/),
      expect.objectContaining({ mimeType: 'application/zip' }),
    );
  });

  it('removes its temporary copy at the next launch', async () => {
    await launchDiary({ href: '/settings/export' });
    await pressControl('Create export');
    await pressControl('Save or share');
    expect(listCacheFiles()).toHaveLength(1);

    await restartApp();

    expect(listCacheFiles()).toEqual([]);
  });

  it('reports a full disk', async () => {
    await launchDiary({ href: '/settings/export' });
    deviceStorage.isFull = true;

    await pressControl('Create export');

    expect(screen.getByText('The export could not be created')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  const newerArchive = zipSync({
    'diary.json': strToU8('{"format":"psolace-diary","version":999}'),
  });

  it.each([
    ['This is not a ZIP file', strToU8('date,redness\r\n2027-01-09,4\r\n')],
    ['This file is incomplete', newerArchive.subarray(0, 60)],
    ['This export is from a newer Psolace', newerArchive],
    ['This file is not safe to open', zipSync({ '../diary.json': strToU8('{}') })],
  ])('says "%s" and changes nothing', async (message, bytes) => {
    const database = await launchDiary({ href: '/restore' });
    const expected = await readDiarySnapshot({ database });
    deviceStorage.pickedFileBytes = bytes;

    await pressControl('Choose export file');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readDiarySnapshot({ database })).toEqual(expected);
  });

  it('states the limit for an oversized file', async () => {
    const pickFile = async () => ({ byteCount: 5e9, saveCopy: jest.fn() });
    await launchDiary({
      href: '/restore',
      adapters: { fileSystem: { ...expoFileSystem, pickFile } },
    });

    await pressControl('Choose export file');

    expect(screen.getByText(/^Psolace restores up to 4 GB/)).toBeOnTheScreen();
  });

  it('opens one picker on a double tap', async () => {
    const pickFile = jest.fn(() => new Promise<null>(() => {}));
    await launchDiary({
      href: '/restore',
      adapters: { fileSystem: { ...expoFileSystem, pickFile } },
    });
    const button = screen.getByRole('button', { name: 'Choose export file' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it('schedules the restored reminder on a new phone once notifications are allowed', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    const profiles = [buildProfile({ reminderTime: '20:00' })];
    deviceStorage.pickedFileBytes = await createArchive(buildDiaryTables({ profiles }));
    await launchDiary({ href: '/restore', profile: null });
    await pressControl('Choose export file');
    await pressControl('Restore');

    await pressControl('Turn on reminders');
    await pressControl('Go to Today');

    expect(listFiringTimes()).toContain('2027-01-10 20:00');
  });

  it("asks for no permission when the phone's later profile has no reminder", async () => {
    jest.useFakeTimers({ advanceTimers: true });
    const profiles = [buildProfile({ reminderTime: '20:00' })];
    deviceStorage.pickedFileBytes = await createArchive(
      buildDiaryTables({ profiles, dailyEntries: [buildDailyEntry()] }),
    );
    await launchDiary({ href: '/restore', profile: { updatedAt: '2027-01-09T12:00:00.000Z' } });
    await pressControl('Choose export file');

    await pressControl('Restore');

    expect(screen.getByText('Your diary is restored')).toBeOnTheScreen();
    expect(screen.queryByText('Turn on reminders')).toBeNull();
  });

  it('shows no error after a cancelled picker', async () => {
    await launchDiary({ href: '/restore' });

    await pressControl('Choose export file');

    expect(screen.getByRole('button', { name: 'Choose export file' })).toBeOnTheScreen();
    expect(screen.queryByText(/Nothing on this phone has changed/)).toBeNull();
  });
});

describe('the backup suggestion', () => {
  it('ends with an export', async () => {
    await launchWithEntry('2026-12-09');

    await pressControl('Export');
    await pressControl('Create export');
    await pressControl('Save or share');
    await pressControl('Done');

    expect(screen.getByText('Log today')).toBeOnTheScreen();
    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });

  it('can be dismissed', async () => {
    await launchWithEntry('2026-12-09');

    await pressControl(/remind me to export/);

    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });

  it('does not appear for a diary that was just restored', async () => {
    jest.useFakeTimers({ now: new Date('2027-03-01T12:00'), advanceTimers: true });
    deviceStorage.pickedFileBytes = await createArchive(buildPopulatedDiaryTables());
    await launchDiary({ href: '/restore', profile: null, now: '2027-03-02T12:00' });

    await pressControl('Choose export file');
    await pressControl('Restore');
    await pressControl('Go to Today');

    expect(screen.getByText('Log today')).toBeOnTheScreen();
    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });
});
