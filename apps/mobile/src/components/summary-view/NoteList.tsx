import { type ReactNode, useState } from 'react';

import { ReadErrorNotice } from '@/components/overview/ReadErrorNotice';
import { Column } from '@/components/ui/Column';
import { useSummaryNotes } from '@/hooks/summary/use-summary';
import { formatDate } from '@/i18n/format';
import type { NoteBlock } from '@/i18n/summary/summary-document';

import { ExpandableList } from './ExpandableList';
import { SummaryText } from './SummaryText';

export function NoteList({ title, block }: { title: string; block: NoteBlock }): ReactNode {
  const [noteLimit, setNoteLimit] = useState<number | null>(null);
  const query = useSummaryNotes(block.range, noteLimit);
  return (
    <>
      <ExpandableList
        title={title}
        items={query.data ?? block.notes}
        totalCount={block.noteCount}
        onExpand={setNoteLimit}
        renderItem={({ date, text }) => (
          <Column>
            <SummaryText variant="caption" weight="semiBold" color="textSecondary">
              {formatDate(date, 'dayMonthYear')}
            </SummaryText>
            <SummaryText variant="secondary">{text}</SummaryText>
          </Column>
        )}
      />
      {query.isError && <ReadErrorNotice onRetry={query.refetch} />}
    </>
  );
}
