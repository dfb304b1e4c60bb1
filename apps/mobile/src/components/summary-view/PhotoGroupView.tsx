import { BODY_FIGURE_SIZE, type Photo } from '@psolace/core/photos';
import type { PhotoGroup } from '@psolace/core/summary';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { BodyOutline } from '@/components/photos/BodyOutline';
import { PhotoFrame } from '@/components/photos/PhotoFrame';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { useTheme } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';
import { formatPhotoDateTime } from '@/i18n/describe-photo';

import { PresentationContext, SummaryText } from './SummaryText';

function SpotFigure({ bodyPoint: { side, x, y } }: Pick<PhotoGroup, 'bodyPoint'>): ReactNode {
  const { colors } = useTheme();
  const { width, height } = BODY_FIGURE_SIZE;
  return (
    <View aria-hidden>
      <BodyOutline side={side} width={56}>
        <Circle cx={x * width} cy={y * height} r={22} fill={colors.text} />
      </BodyOutline>
    </View>
  );
}

function PhotoCaption({ photo }: { photo: Photo }): ReactNode {
  return (
    <View>
      <SummaryText variant="caption" weight="semiBold">
        {formatPhotoDateTime(photo)}
      </SummaryText>
      {!!photo.caption && (
        <SummaryText variant="caption" color="textSecondary">
          {photo.caption}
        </SummaryText>
      )}
    </View>
  );
}

export function PhotoGroupView({ group: { bodyPoint, photos } }: { group: PhotoGroup }): ReactNode {
  const { t } = useTranslation('summary');
  const isPresented = useContext(PresentationContext);

  if (isPresented) {
    return (
      <>
        <SpotFigure bodyPoint={bodyPoint} />
        {photos.map((photo) => (
          <Column key={photo.id} gap="xs">
            <PhotoFrame
              isCovered={false}
              style={{ aspectRatio: Math.max(0.75, photo.width / photo.height) }}
            >
              <PhotoImage photo={photo} variant="full" />
            </PhotoFrame>
            <PhotoCaption photo={photo} />
          </Column>
        ))}
      </>
    );
  }
  return (
    <>
      <Row align="flex-start">
        <SpotFigure bodyPoint={bodyPoint} />
        <Row wrap align="flex-start" style={styles.thumbnails}>
          {photos.map((photo) => (
            <Column key={photo.id} gap="xs" style={styles.thumbnail}>
              <PhotoThumbnail photo={photo} isCovered={bodyPoint.isPrivate} />
              <PhotoCaption photo={photo} />
            </Column>
          ))}
        </Row>
      </Row>
      {bodyPoint.isPrivate && (
        <SummaryText variant="caption" color="textSecondary">
          {t('photos.covered')}
        </SummaryText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flex: 1 },
  thumbnail: { width: '47%' },
});
