import type { LineGeometry } from '@psolace/core/charts';
import { type ReactNode, useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { getStrokeProps, LINE_COLORS } from '@/constants/chart-styles';
import { useTheme } from '@/hooks/use-theme';

import type { StyledLine } from './chart-content';

interface ChartLinePathsProps {
  line: StyledLine & LineGeometry;
  fillsArea: boolean;
}

export function ChartLinePaths({ line, fillsArea }: ChartLinePathsProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const color = colors[LINE_COLORS[line.variant]];
  return (
    <G>
      {fillsArea && line.areaPath !== '' && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.22} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={line.areaPath} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        d={line.spreadPath}
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        opacity={0.18}
      />
      <Path d={line.linePath} {...getStrokeProps(line.variant, colors)} />
      <Path d={line.dotPath} fill={color} />
    </G>
  );
}
