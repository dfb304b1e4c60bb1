import type { PathProps } from 'react-native-svg';

import type { ColorName, ThemeColors } from '@/constants/colors';

export type LineVariant = 'primary' | 'joint' | 'lifestyle';

export const LINE_COLORS: Record<LineVariant, ColorName> = {
  primary: 'primary',
  joint: 'jointSeries',
  lifestyle: 'lifestyleSeries',
};

export const BAR_OPACITY = 0.45;

/** The joint line is dotted, so that it differs from the skin line by more than colour. */
export function getStrokeProps(variant: LineVariant, colors: ThemeColors): PathProps {
  return {
    fill: 'none',
    stroke: colors[LINE_COLORS[variant]],
    strokeWidth: 2.25,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeDasharray: variant === 'joint' ? [1, 4.5] : undefined,
  };
}
