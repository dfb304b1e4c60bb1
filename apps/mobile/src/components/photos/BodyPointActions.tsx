import type { BodyPoint } from '@psolace/core/photos';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { openAddPhoto, openComparison } from '@/hooks/photos/photo-navigation';
import { useTranslation } from '@/hooks/use-translation';

interface BodyPointActionsProps {
  bodyPoint: BodyPoint;
  photoCount: number;
}

export function BodyPointActions({ bodyPoint, photoCount }: BodyPointActionsProps): ReactNode {
  const { t } = useTranslation('photos');
  return (
    <Row wrap>
      <Button
        fill
        icon="camera-outline"
        label={t('addPhoto')}
        onPress={() => openAddPhoto({ bodyPoint, isNewPoint: false })}
      />
      {photoCount > 1 && (
        <Button
          fill
          variant="secondary"
          label={t('compare.title')}
          onPress={() => openComparison(bodyPoint.id)}
        />
      )}
    </Row>
  );
}
