import type { ChartGeometry } from '@psolace/core/charts';
import { memo, type ReactNode } from 'react';
import { G, Text } from 'react-native-svg';

import { fontFamilies } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';
import { formatAxisDate } from '@/i18n/describe-chart-labels';

import { type ChartContent, formatChartValue } from './chart-content';

interface ChartLabelsProps {
  content: ChartContent;
  geometry: ChartGeometry;
}

export const ChartLabels = memo(function ChartLabels({
  content: { range, axis, bars },
  geometry,
}: ChartLabelsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <G
      fontFamily={fontFamilies.regular}
      fontSize={geometry.layout.fontSize}
      fill={colors.textSecondary}
    >
      {geometry.valueLabels.map(({ value, ...position }) => (
        <Text key={value} {...position}>
          {formatChartValue(value, axis)}
        </Text>
      ))}
      {bars &&
        geometry.barValueLabels.map(({ value, ...position }) => (
          <Text key={value} {...position} fill={colors.lifestyleSeries}>
            {formatChartValue(value, bars.axis)}
          </Text>
        ))}
      {geometry.dateLabels.map(({ date, ...position }) => (
        <Text key={date} {...position}>
          {formatAxisDate(date, range)}
        </Text>
      ))}
      {geometry.eventLabels.map(({ text, ...position }, index) => (
        <Text key={index} {...position}>
          {text}
        </Text>
      ))}
    </G>
  );
});
