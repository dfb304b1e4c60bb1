export {
  type DiaryNote,
  type Note,
  NOTE_MAX_LENGTH,
  noteSchema,
  type NoteValues,
  noteValuesSchema,
} from './note';
export { createNoteSearch, splitAtMatches } from './note-search';
