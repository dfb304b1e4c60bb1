import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { useIsLargeText } from '@/hooks/use-is-large-text';

const PERIODS = ['earlier', 'later'] as const;
type Period = (typeof PERIODS)[number];

const PERIOD_COLORS = { earlier: 'inputBorder', later: 'primary' } as const;

interface ComparisonTableProps {
  /** What each column is based on, such as its number of days. */
  captions: Record<Period, string>;
  rows: ({ label: string } & Record<Period, number>)[];
  maxValue: number;
  formatValue: (value: number) => string;
}

/** Values before and since a treatment's start, each with a bar from 0 to `maxValue`. */
export function ComparisonTable({
  captions,
  rows,
  maxValue,
  formatValue,
}: ComparisonTableProps): ReactNode {
  const { t } = useTranslation('treatments');
  return (
    <Column gap="md">
      <TableRow
        label=""
        renderCell={(period) => (
          <>
            <AppText variant="secondary" weight="semiBold">
              {t(`comparison.periods.${period}`)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {captions[period]}
            </AppText>
          </>
        )}
      />
      {rows.map((row) => (
        <TableRow
          key={row.label}
          label={row.label}
          accessibilityLabel={t('comparison.rowLabel', {
            label: row.label,
            earlier: formatValue(row.earlier),
            later: formatValue(row.later),
          })}
          renderCell={(period) => (
            <Column gap="xs">
              <AppText variant="heading">{formatValue(row[period])}</AppText>
              <ProgressBar
                label={t(`comparison.periods.${period}`)}
                progress={row[period] / maxValue}
                color={PERIOD_COLORS[period]}
              />
            </Column>
          )}
        />
      ))}
    </Column>
  );
}

interface TableRowProps {
  label: string;
  accessibilityLabel?: string;
  renderCell: (period: Period) => ReactNode;
}

function TableRow({ label, accessibilityLabel, renderCell }: TableRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;
  return (
    <Container accessible role="group" aria-label={accessibilityLabel}>
      <Column fill={!isLargeText}>
        {label !== '' && <AppText variant="secondary">{label}</AppText>}
      </Column>
      <Row gap="md" align="flex-start" style={!isLargeText && styles.cells}>
        {PERIODS.map((period) => (
          <Column key={period} fill>
            {renderCell(period)}
          </Column>
        ))}
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  cells: { flex: 1.8 },
});
