import type { DiaryNote } from './note';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

const COMBINING_MARKS = /[\u0300-\u036f]/g;
// The iOS keyboard types a typographic apostrophe where Android's types a straight one.
const TYPOGRAPHIC_APOSTROPHES = /[\u2018\u2019]/g;

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .toLowerCase();
}

function listSearchWords(searchText: string): string[] {
  return normalizeSearchText(searchText).match(/\S+/g) ?? [];
}

/**
 * Returns a function that finds the `notes` containing every word of `searchText`, ignoring letter
 * case and accents. The notes are normalized once, by the first search and not on each keystroke.
 */
export function createNoteSearch(notes: DiaryNote[]): (searchText: string) => DiaryNote[] {
  let normalizedTexts: string[] | undefined;

  return (searchText) => {
    const words = listSearchWords(searchText);
    if (words.length === 0) return notes;

    const texts = (normalizedTexts ??= notes.map((note) => normalizeSearchText(note.text)));
    return notes.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
}

/** Splits `text` into the words that match a word of `searchText` and the runs between them. */
export function splitAtMatches(text: string, searchText: string): TextSegment[] {
  const words = listSearchWords(searchText);
  if (words.length === 0) return [{ text, isMatch: false }];

  const segments: TextSegment[] = [];
  for (const token of text.match(/\s+|\S+/g) ?? []) {
    const normalizedToken = normalizeSearchText(token);
    const isMatch = words.some((word) => normalizedToken.includes(word));
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += token;
    else segments.push({ text: token, isMatch });
  }
  return segments;
}
