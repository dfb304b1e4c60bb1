import type { DateRange } from '@psolace/core/dates';
import type { DiaryNote } from '@psolace/core/notes';
import type { PhotoGroup } from '@psolace/core/summary';

import type { ChartContent } from '@/components/charts/chart-content';

/** An array, or the result of `mapLazily`. */
export type ItemList<Item> = Pick<Item[], 'length' | 'slice'>;

export interface NoteBlock {
  type: 'notes';
  range: DateRange;
  /** The first of the `noteCount` notes in `range`. */
  notes: DiaryNote[];
  noteCount: number;
}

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
  rows: ItemList<TableRow>;
  /** The cells hold phrases, which need more width than figures. */
  hasTextCells?: boolean;
}

export type BlockContent =
  | SummaryTable
  | { type: 'text'; paragraphs: ItemList<string> }
  | { type: 'chart'; chart: ChartContent }
  | ({ type: 'photos' } & PhotoGroup)
  | NoteBlock;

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
