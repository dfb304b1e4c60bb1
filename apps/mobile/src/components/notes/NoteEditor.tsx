import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { useNoteFormData } from '@/hooks/notes/use-note-form';
import { useTranslation } from '@/hooks/use-translation';

import { NoteForm } from './NoteForm';

/** A null `noteId` adds a note. */
export function NoteEditor({ noteId }: { noteId: string | null }): ReactNode {
  const { t } = useTranslation('notes');
  const query = useNoteFormData(noteId);
  const header: ScreenHeaderProps = {
    navigation: 'close',
    title: t(noteId === null ? 'editor.newTitle' : 'editor.editTitle'),
  };

  if (query.data === null) return <NotFoundScreen />;
  if (query.data) return <NoteForm header={header} formData={query.data} />;
  return (
    <Screen {...header}>
      <QueryView query={query} skeletonHeights={[82, 200]} />
    </Screen>
  );
}
