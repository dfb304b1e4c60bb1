import { describe, expect, it } from 'vitest';

import { buildNote } from '../../test/notes';
import { filterNotes, listAsciiTerms, splitAtMatches } from './note-search';

function searchTexts(texts: string[], searchText: string): string[] {
  const notes = texts.map((text) => ({ ...buildNote({ text }), source: 'note' as const }));
  return filterNotes(notes, searchText).map((note) => note.text);
}

describe('filterNotes', () => {
  it('returns every note for blank search text', () => {
    expect(searchTexts(['Elbow', 'Knee'], '  ')).toEqual(['Elbow', 'Knee']);
  });

  it('matches part of a word', () => {
    expect(searchTexts(['Itching at night', 'Slept well'], 'itch')).toEqual(['Itching at night']);
  });

  it('requires every word, in any order', () => {
    expect(searchTexts(['Left elbow', 'Left knee'], ' elbow   left ')).toEqual(['Left elbow']);
  });

  it('ignores the case of non-ASCII letters', () => {
    expect(searchTexts(['Ferie på Ærø', 'Home'], 'ærØ')).toEqual(['Ferie på Ærø']);
  });

  it('ignores accents', () => {
    expect(searchTexts(['New crème', 'Home'], 'creme')).toEqual(['New crème']);
  });

  it('treats typographic and straight apostrophes as equal', () => {
    expect(searchTexts(['Couldn’t sleep', 'Home'], "couldn't")).toEqual(['Couldn’t sleep']);
  });

  it.each(['%', '_', '.*', '\\'])('matches the metacharacter %s literally', (searchText) => {
    const matchingText = `Urea 10${searchText}`;

    expect(searchTexts([matchingText, 'Home'], searchText)).toEqual([matchingText]);
  });
});

describe('listAsciiTerms', () => {
  it('splits the normalized text at every other character', () => {
    expect(listAsciiTerms('Crème 10% søvn')).toEqual(['creme', '10', 's', 'vn']);
  });
});

describe('splitAtMatches', () => {
  it('separates each matching word and keeps its original spelling', () => {
    expect(splitAtMatches('The new Crèmes sting less', 'creme')).toEqual([
      { text: 'The new ', isMatch: false },
      { text: 'Crèmes', isMatch: true },
      { text: ' sting less', isMatch: false },
    ]);
  });

  it('returns one segment for blank search text', () => {
    expect(splitAtMatches('Slept well', '')).toEqual([{ text: 'Slept well', isMatch: false }]);
  });
});
