import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { buildDailyEntries, buildSymptomRatings } from '@psolace/core/testing/entries';
import { buildNote } from '@psolace/core/testing/notes';
import { buildBodyPoint, buildPhoto } from '@psolace/core/testing/photos';
import { deviceStorage } from '@test/device-storage';
import { enterText, pressControl } from '@test/interactions';
import { flushUpdates, launchDiary, navigateTo, restartApp } from '@test/render-app';
import { sqliteEngine } from '@test/sqlite-engine';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import type { Database } from '@/db/database';
import { insertPhoto } from '@/db/repositories/photos';
import { dailyEntries } from '@/db/schema/entries';
import { notes } from '@/db/schema/notes';

async function insertTwoWeeks(database: Database): Promise<void> {
  const entries = buildDailyEntries('2026-12-27', 14, (dayIndex) => ({
    ...buildSymptomRatings(dayIndex < 7 ? 7 : 2),
    note: dayIndex === 3 ? 'Slept badly because of the itch' : null,
  }));
  await database.insert(dailyEntries).values(entries);
}

async function insertTwentyNotes(database: Database): Promise<void> {
  await database
    .insert(notes)
    .values(Array.from({ length: 20 }, () => buildNote({ text: 'Itchy' })));
}

function readSharedText(): string {
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return readFileSync(fileURLToPath(uri), 'utf8').replace(/(<[^>]*>|\s)+/g, ' ');
}

describe('Doctor Summary', () => {
  it('acceptance 10: shares a PDF with the averages, flare days and notes of 14 entries', async () => {
    await launchDiary({ href: '/summary', insertData: insertTwoWeeks });

    await pressControl('2 weeks', 'radio');
    await pressControl('Share PDF');

    expect(readSharedText()).toMatch(
      /14 of 14 days logged.* 7 Flare days.*Average Peak Redness 4.5 .*Slept badly because of the itch/,
    );
  });

  it('offers to log today when the whole diary is empty', async () => {
    await launchDiary({ href: '/summary' });

    expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
  });

  it('opens one share sheet for two presses', async () => {
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));
    await launchDiary({ href: '/summary', insertData: insertTwoWeeks });

    fireEvent.press(screen.getByRole('button', { name: 'Share PDF' }));
    await pressControl('Share PDF');

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('reports a PDF that cannot be written', async () => {
    await launchDiary({ href: '/summary', insertData: insertTwoWeeks });
    deviceStorage.isFull = true;

    await pressControl('Share PDF');

    expect(screen.getByText(/^The PDF could not be made/)).toBeOnTheScreen();
  });

  it('keeps a section left out after a restart', async () => {
    await launchDiary({ href: '/summary', insertData: insertTwoWeeks });
    await pressControl(/^Sections/);
    await pressControl('Notes', 'switch');

    await restartApp();
    await navigateTo('/summary');

    expect(screen.getByText('Left out: Notes, DLQI answers')).toBeOnTheScreen();
  });

  it('shows a section as included again when leaving it out could not be stored', async () => {
    await launchDiary({ href: '/summary', insertData: insertTwoWeeks });
    await pressControl(/^Sections/);
    sqliteEngine.failurePattern = /insert into "preferences"/;

    await pressControl('Notes', 'switch');

    expect(screen.getByText('Left out: DLQI answers')).toBeOnTheScreen();
  });

  it('keeps an unsaved topic after Back', async () => {
    await launchDiary({ href: '/summary/details' });
    await enterText('Most important', 'My knee');

    await pressControl('Back');
    await navigateTo('/summary/details');

    expect(screen.getByLabelText('Most important')).toHaveDisplayValue('My knee');
  });

  it('does not offer a discarded draft again', async () => {
    await launchDiary({ href: '/summary/details' });
    await enterText('Most important', 'My knee');
    await pressControl('Back');
    await navigateTo('/summary/details');

    await pressControl(/^Discard/);
    await pressControl('Back');
    await navigateTo('/summary/details');

    expect(screen.queryByRole('button', { name: /^Discard/ })).toBeNull();
  });

  it('shows the rest of a long list on request', async () => {
    await launchDiary({ href: '/summary', insertData: insertTwentyNotes });

    await pressControl('Show more (15 left), Notes');

    expect(screen.getAllByText('Itchy')).toHaveLength(20);
  });

  it('prints the notes that the screen has not shown', async () => {
    await launchDiary({ href: '/summary', insertData: insertTwentyNotes });

    await pressControl('Share PDF');

    expect(readSharedText().match(/Itchy/g)).toHaveLength(20);
  });

  it('offers Retry when further notes cannot be read', async () => {
    await launchDiary({ href: '/summary', insertData: insertTwentyNotes });
    sqliteEngine.failurePattern = /union all/;
    await pressControl(/^Show more/);
    sqliteEngine.failurePattern = null;

    await pressControl('Retry');

    expect(screen.getAllByText('Itchy')).toHaveLength(20);
  });

  it('keeps a chosen private photo covered in the preview', async () => {
    const bodyPoint = buildBodyPoint({ isPrivate: true });
    const photo = buildPhoto({ bodyPointId: bodyPoint.id });
    await launchDiary({
      href: '/summary',
      insertData: (database) => insertPhoto(database, { photo, bodyPoint }),
    });

    await pressControl('Photos, None chosen');
    await pressControl(/^Private spot/, 'checkbox');
    await pressControl('Done');

    expect(screen.getByText('Photos: Private spot (back)')).toBeOnTheScreen();
    expect(screen.queryByTestId('photo-thumbnail')).toBeNull();
  });
});

describe('Present', () => {
  it("asks before Android's Back leaves it", async () => {
    const interceptPresses = jest.fn((_onPress: () => void) => () => {});
    await launchDiary({
      href: '/summary',
      insertData: insertTwoWeeks,
      adapters: { backButton: { interceptPresses } },
    });
    await pressControl('Present');

    act(() => interceptPresses.mock.lastCall![0]());
    await flushUpdates();

    expect(screen.getByText('End the presentation?')).toBeOnTheScreen();
  });

  it('returns to the summary after the confirmation', async () => {
    await launchDiary({ href: '/summary', insertData: insertTwoWeeks });
    await pressControl('Present');

    await pressControl('Close');
    await pressControl('End presentation');

    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
  });

  it('refuses a link with a reversed range', async () => {
    await launchDiary({ href: '/summary/present?startDate=2027-01-09&endDate=2027-01-01' });

    expect(screen.getByText('This page does not exist')).toBeOnTheScreen();
  });
});
