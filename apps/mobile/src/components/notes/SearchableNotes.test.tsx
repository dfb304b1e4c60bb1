import { addDays } from '@psolace/core/dates';
import { buildNote } from '@psolace/core/testing/notes';
import { enterText, pressControl } from '@test/interactions';
import { launchDiary, TODAY } from '@test/render-app';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { notes } from '@/db/schema';

const storedNotes = Array.from({ length: 45 }, (_, index) =>
  buildNote({ date: addDays(TODAY, -index), text: `Note ${index}` }),
);

beforeEach(() =>
  launchDiary({
    href: '/notes',
    insertData: (database) => database.insert(notes).values(storedNotes),
  }),
);

// Rows have no height under Jest, so the list is always at its end and loads every page.
it('lists each note once, newest first', () => {
  const cards = screen.getAllByRole('button', { name: /: Note \d+$/ });

  expect(cards.map((card) => card.props.accessibilityLabel.split(': ')[1])).toEqual(
    storedNotes.map((note) => note.text),
  );
});

it('lists the notes again when a search without a match is cleared', async () => {
  await enterText('Search notes', 'holiday');

  await pressControl('Clear search');

  expect(screen.getByText('Note 0')).toBeOnTheScreen();
});

it.each([
  ['4', '9 notes found'],
  ['note', 'Many notes found'],
])('announces the result of a search for "%s" as "%s"', async (searchText, expectedMessage) => {
  await enterText('Search notes', searchText);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedMessage);
});
