import { fitSize, type ImageEdit, rotateSize, toPixelRectangle } from '@psolace/core/photos';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageFile } from '@/adapters/image-manipulator';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { radii } from '@/constants/layout';
import type { NewPhotoForm } from '@/hooks/photos/use-new-photo-form';
import { useTranslation } from '@/hooks/use-translation';

import { BodyPointLabelField, BodyPointPrivacyField } from '../BodyPointFields';
import { PhotoFields } from '../PhotoFields';
import { EditedImage } from './EditedImage';

const PREVIEW_BOUNDS = { width: 280, height: 200 };

interface DetailsStepProps {
  image: ImageFile;
  edit: ImageEdit;
  form: NewPhotoForm;
  isNewPoint: boolean;
  onBack: () => void;
}

export function DetailsStep({
  image,
  edit,
  form,
  isNewPoint,
  onBack,
}: DetailsStepProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const croppedSize = toPixelRectangle(edit.cropRegion, rotateSize(image, edit.rotationDegrees));
  return (
    <Screen
      eyebrow={t('addPhoto')}
      title={t('details.title')}
      onNavigate={onBack}
      footer={
        <>
          {form.hasSaveError && <Notice tone="error" message={t('common:saveError')} />}
          <Button label={t('details.save')} loading={form.isSaving} onPress={form.submitForm} />
        </>
      }
    >
      <View style={styles.preview}>
        <EditedImage uri={image.uri} edit={edit} size={fitSize(croppedSize, PREVIEW_BOUNDS)} />
      </View>
      <Card gap="lg">
        <PhotoFields control={form.photoControl} />
      </Card>
      {isNewPoint && (
        <Card gap="lg">
          <BodyPointLabelField control={form.pointControl} />
          <BodyPointPrivacyField control={form.pointControl} />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card },
});
