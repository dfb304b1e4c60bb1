import { type ReactNode, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { spacing } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { SummaryTable } from '@/i18n/summary/summary-document';

import { ExpandableList } from './ExpandableList';
import { PresentationContext } from './SummaryText';
import { GridHeader, GridRow, StackedRow } from './TableRows';

/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_PADDING = 4 * spacing.lg;
const PRESENTED_TEXT_SCALE = 4 / 3;

// In points of unscaled text.
const MIN_COLUMN_WIDTH = 54;
const MIN_ROW_HEADER_WIDTH = 90;

/** A grid where the columns fit. Otherwise each row stacks its cells, with their labels. */
export function TableView({ title, table }: { title: string; table: SummaryTable }): ReactNode {
  const { columns, rows, hasTextCells } = table;
  const { width, fontScale } = useWindowDimensions();
  const textScale = fontScale * (useContext(PresentationContext) ? PRESENTED_TEXT_SCALE : 1);
  const spareWidth = (width - HORIZONTAL_PADDING) / textScale - columns.length * MIN_COLUMN_WIDTH;
  const isGrid = !useIsLargeText() && !hasTextCells && spareWidth >= 0;
  const grid = { columns, isHeaderAbove: spareWidth < MIN_ROW_HEADER_WIDTH };

  return (
    <Column gap="xs">
      {isGrid && <GridHeader {...grid} />}
      <ExpandableList
        title={title}
        items={rows}
        renderItem={(row) => (
          <>
            <Divider />
            {isGrid ? <GridRow {...grid} row={row} /> : <StackedRow columns={columns} row={row} />}
          </>
        )}
      />
    </Column>
  );
}
