import { buildChartGeometry, findDateAtPosition } from '@psolace/core/charts';
import { isDateInRange, type LocalDate } from '@psolace/core/dates';
import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { Column } from '@/components/ui/Column';
import { createHorizontalGesture } from '@/components/ui/horizontal-gesture';
import { type TextVariant, textVariants } from '@/constants/typography';
import { useTranslation } from '@/hooks/use-translation';

import type { ChartContent } from './chart-content';
import { ChartCursor } from './ChartCursor';
import { ChartLabels } from './ChartLabels';
import { ChartLegend } from './ChartLegend';
import { ChartMarks } from './ChartMarks';
import { describeChart } from './describe-chart';
import { SelectedDayPanel } from './SelectedDayPanel';

/** Larger labels would leave no room for the plot on a narrow phone. */
const MAX_LABEL_FONT_SIZE = 18;

interface ChartProps {
  /** The geometry is rebuilt whenever this object changes, so memoize a long series. */
  content: ChartContent;
  /** At the default text size. The chart grows with its labels. */
  height?: number;
  /** The size of the labels and the legend. */
  textVariant?: TextVariant;
  /** Offers to open the daily entry of the selected day. */
  opensEntries?: boolean;
}

/** A chart over time with its legend. A tap or a horizontal drag shows the values of one day. */
export function Chart({
  content,
  height: baseHeight = content.events?.length ? 196 : 170,
  textVariant = 'caption',
  opensEntries = false,
}: ChartProps): ReactNode {
  const { t } = useTranslation('charts');
  const { fontScale } = useWindowDimensions();
  const baseFontSize = textVariants[textVariant].fontSize;
  const fontSize = Math.min(baseFontSize * fontScale, MAX_LABEL_FONT_SIZE);
  const height = (baseHeight * fontSize) / baseFontSize;
  const [width, setWidth] = useState(0);
  const [touchedDate, setTouchedDate] = useState<LocalDate | null>(null);
  const selectedDate =
    touchedDate && isDateInRange(touchedDate, content.range) ? touchedDate : null;

  const description = useMemo(() => describeChart(content), [content]);
  const geometry = useMemo(
    () => (width > 0 ? buildChartGeometry(content, { width, height, fontSize }) : null),
    [content, width, height, fontSize],
  );

  function selectPosition(x: number): void {
    if (geometry) setTouchedDate(findDateAtPosition(content.lines[0], geometry.layout, x));
  }

  return (
    <Column gap="sm">
      <GestureDetector gesture={createHorizontalGesture(selectPosition)} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={description}
          accessibilityActions={[{ name: 'activate', label: t('selection.show') }]}
          onAccessibilityAction={() => selectPosition(width)}
          collapsable={false}
          style={{ height }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {geometry && (
            <Svg aria-hidden width={width} height={height}>
              <ChartMarks geometry={geometry} />
              <ChartLabels content={content} geometry={geometry} />
              {selectedDate && (
                <ChartCursor content={content} layout={geometry.layout} date={selectedDate} />
              )}
            </Svg>
          )}
        </View>
      </GestureDetector>
      {selectedDate ? (
        <SelectedDayPanel
          content={content}
          date={selectedDate}
          onChangeDate={setTouchedDate}
          opensEntries={opensEntries}
        />
      ) : (
        <ChartLegend content={content} textVariant={textVariant} />
      )}
    </Column>
  );
}
