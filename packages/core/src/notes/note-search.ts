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

/** Returns the `notes` that contain every word of `searchText`, ignoring letter case and accents. */
export function filterNotes(notes: DiaryNote[], searchText: string): DiaryNote[] {
  const words = listSearchWords(searchText);
  if (words.length === 0) return notes;

  return notes.filter((note) => {
    const normalizedText = normalizeSearchText(note.text);
    return words.every((word) => normalizedText.includes(word));
  });
}

/** Returns the runs of ASCII letters and digits in the normalized `searchText`. */
export function listAsciiTerms(searchText: string): string[] {
  return normalizeSearchText(searchText).match(/[a-z\d]+/g) ?? [];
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
