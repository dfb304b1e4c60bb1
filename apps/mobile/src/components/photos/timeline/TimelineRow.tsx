import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';
import type { ScoredPhoto } from '@/db/repositories/photos';
import type { PhotoCover } from '@/hooks/photos/use-photo-cover';
import { describeSkinScore, formatPhotoDateTime } from '@/i18n/describe-photo';

import { PhotoButton } from '../PhotoButton';
import { PhotoThumbnail } from '../PhotoThumbnail';

const THUMBNAIL_SIZE = 96;

export function TimelineRow({
  photo,
  cover,
}: {
  photo: ScoredPhoto;
  cover: PhotoCover;
}): ReactNode {
  const caption = cover.isCovered ? null : photo.caption;
  const scoreText = photo.skinScore === null ? null : describeSkinScore(photo.skinScore);
  return (
    <PhotoButton photo={photo} cover={cover} details={[caption, scoreText]} style={styles.row}>
      <Card style={styles.card}>
        <Row gap="md">
          <PhotoThumbnail photo={photo} isCovered={cover.isCovered} style={styles.thumbnail} />
          <Column fill gap="xs" align="flex-start">
            <AppText weight="semiBold">{formatPhotoDateTime(photo)}</AppText>
            {!!caption && (
              <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
                {caption}
              </AppText>
            )}
            {!!scoreText && <Badge label={scoreText} />}
          </Column>
        </Row>
      </Card>
    </PhotoButton>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
  card: { padding: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE },
});
