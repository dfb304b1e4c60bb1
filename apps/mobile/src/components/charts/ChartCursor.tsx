import { type ChartLayout, scaleDate, scaleValue } from '@psolace/core/charts';
import type { LocalDate } from '@psolace/core/dates';
import { findValue } from '@psolace/core/statistics';
import type { ReactNode } from 'react';
import { Circle, G, Line } from 'react-native-svg';

import { LINE_COLORS } from '@/constants/chart-styles';
import { useTheme } from '@/hooks/use-theme';

import type { ChartContent } from './chart-content';

interface ChartCursorProps {
  content: ChartContent;
  layout: ChartLayout;
  date: LocalDate;
}

export function ChartCursor({ content, layout, date }: ChartCursorProps): ReactNode {
  const { colors } = useTheme();
  const x = scaleDate(layout, date);
  return (
    <G>
      <Line x1={x} x2={x} y1={layout.plot.top} y2={layout.plot.bottom} stroke={colors.text} />
      {content.lines.map(({ series, label, variant }) => {
        const value = findValue(series, date);
        return (
          value !== null && (
            <Circle
              key={label}
              cx={x}
              cy={scaleValue(layout, content.axis, value)}
              r={5}
              fill={colors[LINE_COLORS[variant]]}
              stroke={colors.surface}
              strokeWidth={2}
            />
          )
        );
      })}
    </G>
  );
}
