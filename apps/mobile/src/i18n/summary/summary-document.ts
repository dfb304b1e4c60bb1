import type { DiaryNote } from '@psolace/core/notes';
import type { PhotoGroup } from '@psolace/core/summary';

import type { ChartContent } from '@/components/charts/chart-content';

export interface TableCell {
  text: string;
  /** Secondary text, such as the date of a peak. */
  detail?: string | null;
}

export interface TableRow {
  header: TableCell;
  /** One for each column. */
  cells: TableCell[];
}

export interface SummaryTable {
  type: 'table';
  columns: string[];
  rows: TableRow[];
  /** The cells hold phrases, which need more width than figures. */
  hasTextCells?: boolean;
}

export type BlockContent =
  | SummaryTable
  | { type: 'text'; paragraphs: string[] }
  | { type: 'chart'; chart: ChartContent }
  | ({ type: 'photos' } & PhotoGroup)
  | { type: 'notes'; notes: DiaryNote[] };

export type SummaryBlock = BlockContent & { title: string; footnote?: string };

export interface KeyFigure {
  value: string;
  label: string;
  detail?: string;
}

/** The summary in words. The screen, Present and the PDF differ only in how they lay it out. */
export interface SummaryDocument {
  title: string;
  patientName: string;
  /** The date of birth, diagnosis, range and logged days. */
  facts: string[];
  topics: string[];
  figures: KeyFigure[];
  figureFootnote: string | null;
  firstPageBlocks: SummaryBlock[];
  definitions: string;
  detailBlocks: SummaryBlock[];
}
