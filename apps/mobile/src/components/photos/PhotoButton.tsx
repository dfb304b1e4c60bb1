import type { Photo } from '@psolace/core/photos';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { openViewer } from '@/hooks/photos/photo-navigation';
import type { PhotoCover } from '@/hooks/photos/use-photo-cover';
import { useTranslation } from '@/hooks/use-translation';
import { formatPhotoDateTime } from '@/i18n/describe-photo';

interface PhotoButtonProps {
  photo: Photo;
  cover: PhotoCover;
  /** Visible text other than the date and time, for screen readers. */
  details?: (string | null)[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Reveals a covered photo, and opens a visible one in the viewer. */
export function PhotoButton({
  photo,
  cover,
  details = [],
  ...touchableProps
}: PhotoButtonProps): ReactNode {
  const { t } = useTranslation('photos');
  const name = t(cover.isCovered ? 'revealPhoto' : 'photoLabel', {
    time: formatPhotoDateTime(photo),
  });
  return (
    <Touchable
      {...touchableProps}
      label={[name, ...details].filter(Boolean).join(', ')}
      onPress={cover.isCovered ? cover.revealPhotos : () => openViewer(photo)}
    />
  );
}
