import type { Photo } from '@psolace/core/photos';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';
import { useZoom } from '@/hooks/photos/use-zoom';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useTranslation } from '@/hooks/use-translation';
import { formatPhotoDateTime } from '@/i18n/describe-photo';

import { PhotoImage } from '../PhotoImage';
import { ToolButton } from '../ToolButton';

interface ZoomablePhotoProps {
  photo: Photo;
  earlierPhoto: Photo | undefined;
  laterPhoto: Photo | undefined;
  onSelect: (photo: Photo) => void;
}

export function ZoomablePhoto({
  photo,
  earlierPhoto,
  laterPhoto,
  onSelect,
}: ZoomablePhotoProps): ReactNode {
  const { t } = useTranslation('photos');
  const [viewportSize, handleLayout] = useLayoutSize();
  const { gesture, animatedStyle, zoomIn, zoomOut } = useZoom(photo, viewportSize);

  return (
    <Column fill gap="md">
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={t('photoLabel', { time: formatPhotoDateTime(photo) })}
          style={styles.viewport}
          onLayout={handleLayout}
        >
          <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
            <PhotoImage photo={photo} variant="full" allowDownscaling={false} />
          </Animated.View>
        </View>
      </GestureDetector>
      {!!photo.caption && (
        <ScrollView persistentScrollbar style={styles.caption}>
          <AppText align="center">{photo.caption}</AppText>
        </ScrollView>
      )}
      <Row gap="xs" justify="center" align="flex-start" style={styles.toolbar}>
        <ToolButton
          icon="chevron-back"
          label={t('viewer.earlier')}
          disabled={!earlierPhoto}
          onPress={() => earlierPhoto && onSelect(earlierPhoto)}
        />
        <ToolButton icon="remove" label={t('viewer.zoomOut')} onPress={zoomOut} />
        <ToolButton icon="add" label={t('viewer.zoomIn')} onPress={zoomIn} />
        <ToolButton
          icon="chevron-forward"
          label={t('viewer.later')}
          disabled={!laterPhoto}
          onPress={() => laterPhoto && onSelect(laterPhoto)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  caption: { flexGrow: 0, maxHeight: '20%', paddingHorizontal: spacing.lg },
  toolbar: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
});
