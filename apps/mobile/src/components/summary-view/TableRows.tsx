import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { TableCell, TableRow } from '@/i18n/summary/summary-document';

import { SummaryText } from './SummaryText';

interface RowProps {
  columns: string[];
  row: TableRow;
}

interface GridProps {
  columns: string[];
  /** Gives each row's header a line of its own, which leaves the full width to the cells. */
  isHeaderAbove: boolean;
}

interface CellTextProps {
  cell: TableCell;
  weight?: 'medium';
  align?: 'right';
}

function CellText({ cell, weight, align }: CellTextProps): ReactNode {
  return (
    <View style={align && styles.rightAlignedText}>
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

export function GridHeader({ columns, isHeaderAbove }: GridProps): ReactNode {
  return (
    <Row aria-hidden gap="xs" align="flex-end">
      {!isHeaderAbove && <View style={styles.headerBeside} />}
      {columns.map((column, index) => (
        <Column key={index} fill>
          <SummaryText variant="caption" color="textSecondary" align="right">
            {column}
          </SummaryText>
        </Column>
      ))}
    </Row>
  );
}

export function GridRow({ columns, row, isHeaderAbove }: GridProps & RowProps): ReactNode {
  const header = <CellText cell={row.header} weight="medium" />;
  return (
    <View accessible role="group" aria-label={describeRow({ columns, row })}>
      {isHeaderAbove && header}
      <Row gap="xs" align="flex-start">
        {!isHeaderAbove && <View style={styles.headerBeside}>{header}</View>}
        {row.cells.map((cell, index) => (
          <Column key={index} fill>
            <CellText cell={cell} align="right" />
          </Column>
        ))}
      </Row>
    </View>
  );
}

export function StackedRow({ columns, row }: RowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Column accessible gap="sm">
      <CellText cell={row.header} weight="medium" />
      <Row wrap align="flex-start">
        {row.cells.map((cell, index) => (
          <View key={index} style={isLargeText ? styles.fullWidthCell : styles.halfWidthCell}>
            <SummaryText variant="caption" color="textSecondary">
              {columns[index]}
            </SummaryText>
            <CellText cell={cell} align={isLargeText ? 'right' : undefined} />
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  headerBeside: { flex: 1.5 },
  halfWidthCell: { flexBasis: '40%', flexGrow: 1 },
  fullWidthCell: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  rightAlignedText: { flexGrow: 1, flexShrink: 1 },
});
