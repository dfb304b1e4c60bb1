export {
  type DiaryNote,
  type Note,
  NOTE_MAX_LENGTH,
  noteSchema,
  type NoteValues,
  noteValuesSchema,
} from './note';
export { filterNotes, listAsciiTerms, splitAtMatches } from './note-search';
