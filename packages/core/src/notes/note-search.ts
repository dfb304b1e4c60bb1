import type { DiaryNote } from './note';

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

/**
 * Returns a function that finds the `notes` containing every word of `searchText`, ignoring letter
 * case and accents. The notes are normalized once, by the first search and not on each keystroke.
 */
export function createNoteSearch(notes: DiaryNote[]): (searchText: string) => DiaryNote[] {
  let normalizedTexts: string[] | undefined;

  return (searchText) => {
    const words = normalizeSearchText(searchText).match(/\S+/g);
    if (!words) return notes;

    const texts = (normalizedTexts ??= notes.map((note) => normalizeSearchText(note.text)));
    return notes.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
}
