import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { BAR_OPACITY, getStrokeProps } from '@/constants/chart-styles';
import type { TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

import type { PlottedSeries } from './chart-content';

interface LegendItemProps {
  mark: PlottedSeries['mark'] | 'flare' | 'event';
  label: string;
  textVariant: TextVariant;
}

function MarkShape({ mark }: Pick<LegendItemProps, 'mark'>): ReactNode {
  const { colors } = useTheme();
  switch (mark) {
    case 'bar':
      return (
        <Rect
          x={5}
          width={6}
          height={12}
          rx={2}
          fill={colors.lifestyleSeries}
          opacity={BAR_OPACITY}
        />
      );
    case 'flare':
      return <Path d="M8,1L13,6L8,11L3,6Z" fill={colors.flare} />;
    case 'event':
      return <Path d="M8,0V12" stroke={colors.inputBorder} strokeDasharray={[3, 1.5]} />;
    default:
      return <Path d="M2,6H14" {...getStrokeProps(mark, colors)} />;
  }
}

export function LegendItem({ mark, label, textVariant }: LegendItemProps): ReactNode {
  return (
    <Row gap="xs" style={styles.item}>
      <Svg aria-hidden width={16} height={12} style={styles.mark}>
        <MarkShape mark={mark} />
      </Svg>
      <AppText variant={textVariant} color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexShrink: 1 },
  mark: { flexShrink: 0 },
});
