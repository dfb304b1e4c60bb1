import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import type { BodyPointSummary } from '@/db/repositories/body-points';
import { openTimeline } from '@/hooks/photos/photo-navigation';
import { usePhotoCover } from '@/hooks/photos/use-photo-cover';
import { RECENT_PHOTO_COUNT, useRecentPhotos } from '@/hooks/photos/use-photos';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { describeBodyPoint, formatPhotoTime } from '@/i18n/describe-photo';
import { formatDay } from '@/i18n/format';

import { BodyPointActions } from '../BodyPointActions';
import { PhotoButton } from '../PhotoButton';
import { PhotoThumbnail } from '../PhotoThumbnail';

/** A day and month must fit under a thumbnail, which does not grow with the text. */
const DATE_MAX_FONT_SCALE = 1.6;

export function StoredPointCard({ bodyPoint }: { bodyPoint: BodyPointSummary }): ReactNode {
  const { t } = useTranslation('photos');
  const label = describeBodyPoint(bodyPoint);
  const countText = t('photoCount', { count: bodyPoint.photoCount });
  return (
    <Card gap="sm" style={styles.card}>
      <Touchable
        label={`${label}, ${countText}`}
        onPress={() => openTimeline(bodyPoint.id)}
        style={styles.header}
      >
        <Row wrap gap="xs" justify="space-between" style={styles.headerRow}>
          <Row>
            <AppText variant="heading">{label}</AppText>
            {bodyPoint.isPrivate && <Icon name="lock-closed" size={16} color="textSecondary" />}
          </Row>
          <Row gap="xs">
            <AppText variant="secondary" color="textSecondary">
              {countText}
            </AppText>
            <Icon name="chevron-forward" size={20} color="textSecondary" />
          </Row>
        </Row>
      </Touchable>
      {bodyPoint.photoCount > 0 && <RecentPhotos bodyPoint={bodyPoint} />}
      <BodyPointActions bodyPoint={bodyPoint} photoCount={bodyPoint.photoCount} />
    </Card>
  );
}

function RecentPhotos({ bodyPoint }: { bodyPoint: BodyPointSummary }): ReactNode {
  const today = useToday();
  const query = useRecentPhotos(bodyPoint.id);
  const cover = usePhotoCover(bodyPoint);
  return (
    <QueryView query={query} skeletonHeights={[146]}>
      {(photos) => (
        <Row align="flex-start" style={styles.photos}>
          {photos.map((photo) => (
            <PhotoButton key={photo.id} photo={photo} cover={cover} style={styles.photo}>
              <PhotoThumbnail photo={photo} isCovered={cover.isCovered} />
              <Column>
                <AppText
                  variant="secondary"
                  weight="semiBold"
                  maxFontSizeMultiplier={DATE_MAX_FONT_SCALE}
                >
                  {formatDay(photo.date, today)}
                </AppText>
                <AppText
                  variant="caption"
                  color="textSecondary"
                  maxFontSizeMultiplier={DATE_MAX_FONT_SCALE}
                >
                  {formatPhotoTime(photo)}
                </AppText>
              </Column>
            </PhotoButton>
          ))}
          {Array.from({ length: RECENT_PHOTO_COUNT - photos.length }, (_, index) => (
            <Column key={index} fill />
          ))}
        </Row>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  header: { justifyContent: 'center' },
  headerRow: { columnGap: spacing.lg },
  photos: { marginBottom: spacing.xs },
  photo: { flex: 1, gap: spacing.xs },
});
