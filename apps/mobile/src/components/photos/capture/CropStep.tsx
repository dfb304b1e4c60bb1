import {
  fitSize,
  getSquareCropRegion,
  IDENTITY_IMAGE_EDIT,
  type ImageEdit,
  rotateImageEdit,
  rotateSize,
} from '@psolace/core/photos';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageFile } from '@/adapters/image-manipulator';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useTranslation } from '@/hooks/use-translation';

import { DarkScreen } from '../DarkScreen';
import { ToolButton } from '../ToolButton';
import { CROP_FRAME_MARGIN, CropFrame } from './CropFrame';
import { EditedImage } from './EditedImage';
import { ToolbarHint } from './ToolbarHint';

interface CropStepProps {
  image: ImageFile;
  edit: ImageEdit;
  onChange: Dispatch<SetStateAction<ImageEdit>>;
  onRetake: () => void;
  onAccept: () => void;
}

export function CropStep({ image, edit, onChange, onRetake, onAccept }: CropStepProps): ReactNode {
  const { t } = useTranslation('photos');
  const [viewportSize, handleLayout] = useLayoutSize();
  const rotatedSize = rotateSize(image, edit.rotationDegrees);
  const displaySize = fitSize(rotatedSize, viewportSize);

  return (
    <DarkScreen
      eyebrow={t('addPhoto')}
      title={t('crop.title')}
      onNavigate={onRetake}
      footer={
        <Row wrap>
          <Button fill variant="secondary" label={t('crop.retake')} onPress={onRetake} />
          <Button fill label={t('crop.accept')} onPress={onAccept} />
        </Row>
      }
    >
      <View style={styles.editor}>
        <View style={styles.viewport} onLayout={handleLayout} />
        <View style={styles.imageContainer}>
          <EditedImage
            uri={image.uri}
            edit={{ ...edit, cropRegion: IDENTITY_IMAGE_EDIT.cropRegion }}
            size={displaySize}
          />
          <CropFrame
            size={displaySize}
            region={edit.cropRegion}
            onChange={(updateRegion) =>
              onChange((current) => ({ ...current, cropRegion: updateRegion(current.cropRegion) }))
            }
          />
        </View>
      </View>
      <Column gap="md" style={styles.toolbar}>
        <ToolbarHint text={t('crop.hint')} />
        <Row justify="center">
          <ToolButton
            icon="refresh"
            label={t('crop.rotate')}
            onPress={() => onChange(rotateImageEdit)}
          />
          <ToolButton
            icon="square-outline"
            label={t('crop.square')}
            onPress={() => onChange({ ...edit, cropRegion: getSquareCropRegion(rotatedSize) })}
          />
          <ToolButton
            icon="arrow-undo-outline"
            label={t('crop.reset')}
            disabled={edit === IDENTITY_IMAGE_EDIT}
            onPress={() => onChange(IDENTITY_IMAGE_EDIT)}
          />
        </Row>
      </Column>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // The inset keeps the handles clear of the system's edge gestures.
  viewport: { position: 'absolute', inset: spacing.xxxl },
  imageContainer: { position: 'absolute', padding: CROP_FRAME_MARGIN },
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
