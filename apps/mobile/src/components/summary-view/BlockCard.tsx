import { type ReactNode, useContext } from 'react';

import { Chart } from '@/components/charts/Chart';
import { Card } from '@/components/ui/Card';
import type { SummaryBlock } from '@/i18n/summary/summary-document';

import { ExpandableList } from './ExpandableList';
import { NoteList } from './NoteList';
import { PhotoGroupView } from './PhotoGroupView';
import { PresentationContext, SummaryText } from './SummaryText';
import { TableView } from './TableView';

function BlockBody({ block }: { block: SummaryBlock }): ReactNode {
  const isPresented = useContext(PresentationContext);
  switch (block.type) {
    case 'chart':
      return isPresented ? (
        <Chart content={block.chart} height={260} textVariant="body" />
      ) : (
        <Chart content={block.chart} />
      );
    case 'table':
      return <TableView title={block.title} table={block} />;
    case 'photos':
      return <PhotoGroupView group={block} />;
    case 'text':
      return (
        <ExpandableList
          title={block.title}
          items={block.paragraphs}
          renderItem={(paragraph) => <SummaryText variant="secondary">{paragraph}</SummaryText>}
        />
      );
    case 'notes':
      // The key discards the expanded notes of the previous range.
      return <NoteList key={JSON.stringify(block.range)} title={block.title} block={block} />;
  }
}

export function BlockCard({ block }: { block: SummaryBlock }): ReactNode {
  return (
    <Card>
      <SummaryText role="heading" variant="body" weight="semiBold">
        {block.title}
      </SummaryText>
      <BlockBody block={block} />
      {!!block.footnote && (
        <SummaryText variant="caption" color="textSecondary">
          {block.footnote}
        </SummaryText>
      )}
    </Card>
  );
}
