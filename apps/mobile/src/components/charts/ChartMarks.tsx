import type { ChartGeometry } from '@psolace/core/charts';
import { memo, type ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { BAR_OPACITY } from '@/constants/chart-styles';
import { useTheme } from '@/hooks/use-theme';

import type { StyledBand, StyledLine } from './chart-content';
import { ChartLinePaths } from './ChartLinePaths';

interface ChartMarksProps {
  geometry: ChartGeometry<StyledLine, StyledBand>;
}

export const ChartMarks = memo(function ChartMarks({ geometry }: ChartMarksProps): ReactNode {
  const { colors } = useTheme();
  const { bands, gridPath, barPath, barPeakPath, eventPath, lines, flarePath } = geometry;
  const hasBackground = bands.length > 0 || geometry.barValueLabels.length > 0;
  return (
    <G>
      {bands.map((band) => (
        <Rect key={band.min} {...band.rectangle} fill={band.color} opacity={0.3} />
      ))}
      <Path d={gridPath} stroke={colors.border} />
      <Path d={barPeakPath} fill={colors.lifestyleSeries} opacity={0.15} />
      <Path d={barPath} fill={colors.lifestyleSeries} opacity={BAR_OPACITY} />
      <Path d={eventPath} stroke={colors.inputBorder} strokeDasharray={[3, 3]} />
      {lines.map((line, index) => (
        <ChartLinePaths key={line.label} line={line} fillsArea={index === 0 && !hasBackground} />
      ))}
      <Path d={flarePath} fill={colors.flare} />
    </G>
  );
});
