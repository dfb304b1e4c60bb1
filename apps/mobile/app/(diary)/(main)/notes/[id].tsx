import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NoteEditor } from '@/components/notes/NoteEditor';

export default function EditNoteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NoteEditor noteId={id} />;
}
