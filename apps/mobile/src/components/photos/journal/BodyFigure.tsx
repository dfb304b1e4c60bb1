import {
  BODY_FIGURE_SIZE,
  type BodyPosition,
  type BodySide,
  getLaterality,
} from '@psolace/core/photos';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { BodyPointSummary } from '@/db/repositories/body-points';
import { useTranslation } from '@/hooks/use-translation';

import { BodyOutline } from '../BodyOutline';
import { BodyPointDot } from './BodyPointDot';

/** The distance, in points, after which a touch counts as a scroll. */
const TAP_MAX_DISTANCE = 12;
/** The default of 500 ms would reject the slow taps of users with arthritis. */
const TAP_MAX_DURATION_MS = 5000;
/** More numbered dots than this would overlap and hide the figure. */
const MAX_NUMBERED_DOT_COUNT = 12;
/** The caption must fit under the figure, which does not grow with the text. */
const CAPTION_PROPS = { color: 'textSecondary', maxFontSizeMultiplier: 1.4 } as const;

interface BodyFigureProps {
  side: BodySide;
  width: number;
  /** Of both sides. */
  points: BodyPointSummary[];
  selectedPointId: string | undefined;
  newPosition: BodyPosition | undefined;
  /** `radius` is that of a touch target, in view box units. */
  onTap: (position: BodyPosition, radius: number) => void;
}

export function BodyFigure({
  side,
  width,
  points,
  selectedPointId,
  newPosition,
  onTap,
}: BodyFigureProps): ReactNode {
  const { t } = useTranslation('photos');
  const scale = width / BODY_FIGURE_SIZE.width;
  const height = BODY_FIGURE_SIZE.height * scale;
  const sidePoints = points.filter((point) => point.side === side);
  const tapGesture = Gesture.Tap()
    .withTestId(`figure-${side}`)
    .runOnJS(true)
    .maxDistance(TAP_MAX_DISTANCE)
    .maxDuration(TAP_MAX_DURATION_MS)
    .onStart(({ x, y }) =>
      onTap({ side, x: x / width, y: y / height }, MIN_TOUCH_SIZE / 2 / scale),
    );

  return (
    <Column gap="xs">
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={t('journal.figure', {
            side: t(`sides.${side}`),
            spots: t('spotCount', { count: sidePoints.length }),
          })}
          accessibilityHint={t('journal.figureHint')}
        >
          <BodyOutline side={side} width={width} />
          {sidePoints.map((point) => (
            <BodyPointDot
              key={point.id}
              position={point}
              photoCount={point.photoCount}
              isSelected={point.id === selectedPointId}
              isCompact={points.length > MAX_NUMBERED_DOT_COUNT}
            />
          ))}
          {newPosition?.side === side && <BodyPointDot position={newPosition} isSelected />}
        </View>
      </GestureDetector>
      <Row aria-hidden justify="space-evenly">
        <AppText {...CAPTION_PROPS} variant="caption">
          {t(`lateralityInitials.${getLaterality({ side, x: 0 })}`)}
        </AppText>
        <AppText {...CAPTION_PROPS} variant="label">
          {t(`sides.${side}`)}
        </AppText>
        <AppText {...CAPTION_PROPS} variant="caption">
          {t(`lateralityInitials.${getLaterality({ side, x: 1 })}`)}
        </AppText>
      </Row>
    </Column>
  );
}
