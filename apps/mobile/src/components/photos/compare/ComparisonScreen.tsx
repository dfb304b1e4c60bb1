import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import { openAddPhoto } from '@/hooks/photos/photo-navigation';
import type { Timeline } from '@/hooks/photos/use-body-points';
import { usePhotoCover } from '@/hooks/photos/use-photo-cover';
import { usePhotoPair } from '@/hooks/photos/use-photo-pair';
import { useTranslation } from '@/hooks/use-translation';
import { describeBodyPoint, describeDateInterval } from '@/i18n/describe-photo';

import { CoverNotice } from '../CoverNotice';
import { ComparisonPane } from './ComparisonPane';
import { PhotoStrip } from './PhotoStrip';

/** A narrower photo gets side margins instead of a taller pane. */
const PANE_MIN_ASPECT_RATIO = 9 / 16;

export function ComparisonScreen({ bodyPoint, photos }: Timeline): ReactNode {
  const { t } = useTranslation('photos');
  const cover = usePhotoCover(bodyPoint);
  const chronologicalPhotos = useMemo(() => photos.toReversed(), [photos]);
  const pair = usePhotoPair(chronologicalPhotos);
  const header = { eyebrow: t('compare.title'), title: describeBodyPoint(bodyPoint) };

  if (!pair) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="images-outline"
          title={t('compare.emptyTitle')}
          message={t('compare.emptyMessage')}
          action={{
            label: t('addPhoto'),
            onPress: () => openAddPhoto({ bodyPoint, isNewPoint: false }),
          }}
        />
      </Screen>
    );
  }

  const { left, right } = pair;
  const aspectRatio = Math.max(
    PANE_MIN_ASPECT_RATIO,
    Math.min(left.width / left.height, right.width / right.height),
  );
  return (
    <Screen {...header}>
      {bodyPoint.isPrivate && <CoverNotice />}
      <Card style={styles.card}>
        <AppText role="heading" variant="heading" align="center">
          {describeDateInterval(left.date, right.date)}
        </AppText>
        <Row align="flex-start">
          <ComparisonPane photo={left} aspectRatio={aspectRatio} cover={cover} />
          <ComparisonPane photo={right} aspectRatio={aspectRatio} cover={cover} />
        </Row>
      </Card>
      <PhotoStrip
        title={t('compare.leftPhoto')}
        photos={chronologicalPhotos}
        selectedPhoto={left}
        cover={cover}
        onSelect={pair.selectLeft}
      />
      <PhotoStrip
        title={t('compare.rightPhoto')}
        photos={chronologicalPhotos}
        selectedPhoto={right}
        cover={cover}
        onSelect={pair.selectRight}
      />
      <AppText variant="caption" color="textSecondary">
        {t('compare.skinScoreHint')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
});
