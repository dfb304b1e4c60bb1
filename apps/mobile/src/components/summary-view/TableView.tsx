import { type ReactNode, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';
import type { SummaryTable, TableCell, TableRow } from '@/i18n/summary/summary-document';

import { ExpandableList } from './ExpandableList';
import { PresentationContext, SummaryText } from './SummaryText';

/** The window width, in points of unscaled text, that a grid needs. */
const GRID_BASE_WIDTH = 150;
const GRID_WIDTH_PER_COLUMN = 52;

interface RowProps {
  columns: string[];
  row: TableRow;
}

interface CellTextProps {
  cell: TableCell;
  weight?: 'medium';
  align?: 'right';
}

function CellText({ cell, weight, align }: CellTextProps): ReactNode {
  return (
    <View>
      <SummaryText variant="secondary" weight={weight} align={align}>
        {cell.text}
      </SummaryText>
      {!!cell.detail && (
        <SummaryText variant="caption" color="textSecondary" align={align}>
          {cell.detail}
        </SummaryText>
      )}
    </View>
  );
}

/** Screen readers on phones have no table navigation, so a row names its columns. */
function describeRow({ columns, row }: RowProps): string {
  return [row.header, ...row.cells]
    .map(({ text, detail }, index) => [columns[index - 1], text, detail].filter(Boolean).join(', '))
    .join('. ');
}

function GridRow({ columns, row }: RowProps): ReactNode {
  return (
    <Row
      accessible
      role="group"
      aria-label={describeRow({ columns, row })}
      gap="xs"
      align="flex-start"
    >
      <View style={styles.rowHeader}>
        <CellText cell={row.header} weight="medium" />
      </View>
      {row.cells.map((cell, index) => (
        <Column key={index} fill>
          <CellText cell={cell} align="right" />
        </Column>
      ))}
    </Row>
  );
}

function StackedRow({ columns, row }: RowProps): ReactNode {
  return (
    <Column accessible gap="xs">
      <CellText cell={row.header} weight="medium" />
      <Row wrap align="flex-start" style={styles.stackedCells}>
        {row.cells.map((cell, index) => (
          <Column key={index}>
            <SummaryText variant="caption" color="textSecondary">
              {columns[index]}
            </SummaryText>
            <CellText cell={cell} />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

/** A grid where the columns fit. Otherwise each row stacks its cells, with their labels. */
export function TableView({ title, table }: { title: string; table: SummaryTable }): ReactNode {
  const { columns, rows, hasTextCells } = table;
  const isPresented = useContext(PresentationContext);
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = GRID_BASE_WIDTH + columns.length * GRID_WIDTH_PER_COLUMN;
  const isGrid = !hasTextCells && !isPresented && width / fontScale >= gridWidth;
  const RowLayout = isGrid ? GridRow : StackedRow;

  return (
    <Column gap="xs">
      {isGrid && (
        <Row aria-hidden gap="xs" align="flex-end">
          <View style={styles.rowHeader} />
          {columns.map((column, index) => (
            <Column key={index} fill>
              <SummaryText variant="caption" color="textSecondary" align="right">
                {column}
              </SummaryText>
            </Column>
          ))}
        </Row>
      )}
      <ExpandableList
        title={title}
        items={rows}
        renderItem={(row) => (
          <>
            <Divider />
            <RowLayout columns={columns} row={row} />
          </>
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  rowHeader: { flex: 1.5 },
  stackedCells: { columnGap: spacing.xl },
});
