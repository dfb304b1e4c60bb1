export {
  type DiaryNote,
  type Note,
  NOTE_MAX_LENGTH,
  noteSchema,
  type NoteValues,
  noteValuesSchema,
} from './note';
export { createNoteSearch } from './note-search';
