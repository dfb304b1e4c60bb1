import type { ReactNode } from 'react';

import { NoteEditor } from '@/components/notes/NoteEditor';

export default function NewNoteScreen(): ReactNode {
  return <NoteEditor noteId={null} />;
}
