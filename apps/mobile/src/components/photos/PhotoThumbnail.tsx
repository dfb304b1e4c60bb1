import type { Photo } from '@psolace/core/photos';
import type { ReactNode } from 'react';

import { PhotoFrame, type PhotoFrameProps } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailProps extends Omit<PhotoFrameProps, 'children'> {
  photo: Pick<Photo, 'fileUri'>;
}

export function PhotoThumbnail({ photo, ...frameProps }: PhotoThumbnailProps): ReactNode {
  return (
    <PhotoFrame {...frameProps}>
      <PhotoImage photo={photo} variant="thumbnail" />
    </PhotoFrame>
  );
}
