import { type ImageEdit, rotateSize, type Size } from '@psolace/core/photos';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/hooks/use-translation';

interface EditedImageProps {
  uri: string;
  edit: ImageEdit;
  /** In points, with the aspect ratio of the rotated and cropped image. */
  size: Size;
}

/** Previews `edit` by layout alone, so that the image is encoded only once, on save. */
export function EditedImage({ uri, edit, size }: EditedImageProps): ReactNode {
  const { t } = useTranslation('photos');
  const { left, top, right, bottom } = edit.cropRegion;
  const rotatedSize = { width: size.width / (right - left), height: size.height / (bottom - top) };
  const sourceSize = rotateSize(rotatedSize, edit.rotationDegrees);
  return (
    <View accessible role="img" aria-label={t('crop.preview')} style={[styles.clip, size]}>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        cachePolicy="none"
        style={{
          ...sourceSize,
          position: 'absolute',
          // A rotation keeps the centre, so the offsets position the centre.
          left: (0.5 - left) * rotatedSize.width - sourceSize.width / 2,
          top: (0.5 - top) * rotatedSize.height - sourceSize.height / 2,
          transform: [{ rotate: `${edit.rotationDegrees}deg` }],
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
