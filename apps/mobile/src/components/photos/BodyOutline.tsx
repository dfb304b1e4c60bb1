import {
  BODY_FIGURE_SIZE,
  BODY_LANDMARK_PATHS,
  BODY_OUTLINE_PATH,
  type BodySide,
} from '@psolace/core/photos';
import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

interface BodyOutlineProps {
  side: BodySide;
  width: number;
  /** SVG elements, in view box units. */
  children?: ReactNode;
}

export function BodyOutline({ side, width, children }: BodyOutlineProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      width={width}
      height={(width * BODY_FIGURE_SIZE.height) / BODY_FIGURE_SIZE.width}
      viewBox={`0 0 ${BODY_FIGURE_SIZE.width} ${BODY_FIGURE_SIZE.height}`}
    >
      <G stroke={colors.primary} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d={BODY_OUTLINE_PATH} fill={colors.primaryContainer} strokeOpacity={0.75} />
        <Path d={BODY_LANDMARK_PATHS[side]} fill="none" strokeOpacity={0.4} />
      </G>
      {children}
    </Svg>
  );
}
