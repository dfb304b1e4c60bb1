import type { Photo } from '@psolace/core/photos';
import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/layout';
import { usePhotoStorage } from '@/hooks/photos/use-photo-storage';
import { useTranslation } from '@/hooks/use-translation';
import { getPhotoUri, getThumbnailUri } from '@/services/photos/photo-paths';

interface PhotoImageProps extends Pick<ImageProps, 'allowDownscaling'> {
  photo: Pick<Photo, 'fileUri'>;
  /** A thumbnail is cropped to fill the parent, and the full-size file is shown whole. */
  variant: 'thumbnail' | 'full';
}

/** Fills its parent, which carries the accessibility label. */
export function PhotoImage({ photo, variant, allowDownscaling }: PhotoImageProps): ReactNode {
  const { t } = useTranslation('photos');
  const { fileSystem, userId } = usePhotoStorage();
  const [failedUri, setFailedUri] = useState<string>();
  const isFullSize = variant === 'full';
  const uri = (isFullSize ? getPhotoUri : getThumbnailUri)(fileSystem, userId, photo.fileUri);

  if (uri === failedUri) {
    return (
      <Column fill gap="sm" align="center" style={styles.failure}>
        <Icon name="alert-circle-outline" color="textSecondary" />
        {isFullSize && (
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('photoMissing')}
          </AppText>
        )}
      </Column>
    );
  }
  return (
    <Image
      testID={`photo-${variant}`}
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel=""
      // The default policy would leave a copy in the disk cache after the photo is deleted.
      cachePolicy="memory"
      contentFit={isFullSize ? 'contain' : 'cover'}
      allowDownscaling={allowDownscaling}
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  failure: { justifyContent: 'center', padding: spacing.sm },
});
