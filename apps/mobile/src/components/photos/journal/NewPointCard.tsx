import type { BodyPoint } from '@psolace/core/photos';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { openAddPhoto } from '@/hooks/photos/photo-navigation';
import { useBodyPointForm } from '@/hooks/photos/use-body-point-form';
import { useTranslation } from '@/hooks/use-translation';

import { BodyPointLabelField } from '../BodyPointFields';

export function NewPointCard({ bodyPoint }: { bodyPoint: BodyPoint }): ReactNode {
  const { t } = useTranslation('photos');
  const { control, handleSubmit } = useBodyPointForm(bodyPoint);
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('journal.newSpot')}
      </AppText>
      <BodyPointLabelField control={control} />
      <Button
        icon="camera-outline"
        label={t('addPhoto')}
        onPress={handleSubmit((details) =>
          openAddPhoto({ bodyPoint: { ...bodyPoint, ...details }, isNewPoint: true }),
        )}
      />
    </Card>
  );
}
