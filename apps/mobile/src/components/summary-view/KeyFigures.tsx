import { type ReactNode, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';
import type { KeyFigure } from '@/i18n/summary/summary-document';

import { PresentationContext, SummaryText } from './SummaryText';

interface KeyFiguresProps {
  figures: KeyFigure[];
  footnote: string | null;
}

/** Unlike `StatTiles`, these wrap: a figure such as "6.2 → 2.9" needs half of a phone's width. */
export function KeyFigures({ figures, footnote }: KeyFiguresProps): ReactNode {
  const isPresented = useContext(PresentationContext);
  const flexBasis = (isPresented ? 200 : 160) * useWindowDimensions().fontScale;
  return (
    <Column gap="sm">
      <Row wrap align="stretch">
        {figures.map(({ value, label, detail }) => (
          <Card key={label} accessible style={[styles.tile, { flexBasis }]}>
            <SummaryText variant="title">{value}</SummaryText>
            <SummaryText variant="caption" color="textSecondary">
              {label}
            </SummaryText>
            {!!detail && (
              <SummaryText variant="caption" weight="medium">
                {detail}
              </SummaryText>
            )}
          </Card>
        ))}
      </Row>
      {!!footnote && (
        <SummaryText variant="caption" color="textSecondary">
          {footnote}
        </SummaryText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: 0, paddingVertical: spacing.md },
});
