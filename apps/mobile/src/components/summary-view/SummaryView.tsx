import type { DoctorSummary } from '@psolace/core/summary';
import { memo, type ReactNode } from 'react';

import { describeSummary } from '@/i18n/summary/describe-summary';

import { BlockCard } from './BlockCard';
import { KeyFigures } from './KeyFigures';
import { SummaryHeader } from './SummaryHeader';
import { PresentationContext, SummaryText } from './SummaryText';

interface SummaryViewProps {
  summary: DoctorSummary;
  /** Enlarges the text and the photos, and uncovers the chosen private photos. */
  isPresented?: boolean;
}

export const SummaryView = memo(function SummaryView({
  summary,
  isPresented = false,
}: SummaryViewProps): ReactNode {
  const content = describeSummary(summary);
  return (
    <PresentationContext value={isPresented}>
      <SummaryHeader content={content} />
      {content.figures.length > 0 && (
        <KeyFigures figures={content.figures} footnote={content.figureFootnote} />
      )}
      {content.firstPageBlocks.map((block) => (
        <BlockCard key={block.title} block={block} />
      ))}
      <SummaryText variant="caption" color="textSecondary">
        {content.definitions}
      </SummaryText>
      {content.detailBlocks.map((block) => (
        <BlockCard key={block.type === 'photos' ? block.bodyPoint.id : block.title} block={block} />
      ))}
    </PresentationContext>
  );
});
