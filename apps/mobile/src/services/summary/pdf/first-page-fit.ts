import { calculateSum } from '@psolace/core/statistics';

import type { SummaryBlock, SummaryDocument, TableCell } from '@/i18n/summary/summary-document';

// In characters per line at the regular type size.
const PARAGRAPH_LINE_LENGTH = 105;
const NAME_LINE_LENGTH = 35;
const ROW_HEADER_LINE_LENGTH = 38;
const CELL_LINE_LENGTH = 20;

// In lines of body text.
const HEADING_HEIGHT = 2;
/** What a Letter page has left beside the figures, the chart and the symptom table. */
const AVAILABLE_HEIGHT = 23;

function countLines(texts: string[], lineLength: number): number {
  return calculateSum(texts.map((text) => Math.ceil(text.length / lineLength)));
}

function countCellLines({ text, detail }: TableCell, lineLength: number): number {
  return countLines([text, detail ?? ''], lineLength);
}

function estimateBlockHeight(block: SummaryBlock): number {
  if (block.type === 'text') {
    return HEADING_HEIGHT + countLines(block.paragraphs.slice(), PARAGRAPH_LINE_LENGTH);
  }
  if (block.type !== 'table' || !block.hasTextCells) return 0;
  const rowHeights = block.rows
    .slice()
    .map(({ header, cells }) =>
      Math.max(
        countCellLines(header, ROW_HEADER_LINE_LENGTH),
        ...cells.map((cell) => countCellLines(cell, CELL_LINE_LENGTH)),
      ),
    );
  return HEADING_HEIGHT + calculateSum(rowHeights);
}

/** An estimate from text lengths, because the printed page runs no script that could measure it. */
export function needsSmallType({ patientName, topics, firstPageBlocks }: SummaryDocument): boolean {
  const height =
    HEADING_HEIGHT * countLines([patientName], NAME_LINE_LENGTH) +
    countLines(topics, PARAGRAPH_LINE_LENGTH) +
    calculateSum(firstPageBlocks.map(estimateBlockHeight));
  return height > AVAILABLE_HEIGHT;
}
