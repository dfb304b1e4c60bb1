import type { BodyPoint } from '@psolace/core/photos';
import type { CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import type { CameraSettings } from '@/hooks/photos/use-camera-settings';
import { useCountdown } from '@/hooks/photos/use-countdown';
import type { ImageSource } from '@/hooks/photos/use-image-source';
import { useRecentPhotos } from '@/hooks/photos/use-photos';
import { useAdapters } from '@/hooks/use-adapters';
import { useTranslation } from '@/hooks/use-translation';

import { ToolButton } from '../ToolButton';
import { ShutterButton } from './ShutterButton';
import { ToolbarHint } from './ToolbarHint';
import { Viewfinder } from './Viewfinder';

export interface CameraProps {
  bodyPoint: BodyPoint;
  settings: CameraSettings;
  source: ImageSource;
}

export function LiveCamera({
  bodyPoint,
  settings,
  source,
  onMountError,
}: CameraProps & { onMountError: () => void }): ReactNode {
  const { t } = useTranslation('photos');
  const { camera } = useAdapters();
  const { facing, timerSeconds, isOverlayOn, isLightOn } = settings;
  const previewRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const previousPhoto = useRecentPhotos(bodyPoint.id).data?.[0];
  const overlayPhoto = isOverlayOn ? previousPhoto : undefined;
  const { remainingSeconds, startCountdown, cancelCountdown } = useCountdown(() => {
    const preview = previewRef.current;
    if (preview) source.loadFromCamera(preview.takePictureAsync());
  });
  const isCountingDown = remainingSeconds > 0;
  const isBusy = isCountingDown || source.isLoading;

  return (
    <Column fill gap="md">
      <Viewfinder
        overlayPhoto={overlayPhoto}
        isMirrored={facing === 'front'}
        remainingSeconds={remainingSeconds}
      >
        <camera.Preview
          ref={previewRef}
          facing={facing}
          enableTorch={isLightOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={onMountError}
        />
      </Viewfinder>
      <ToolbarHint text={t(overlayPhoto ? 'camera.overlayHint' : 'camera.hint')} />
      <Row justify="center" align="flex-start">
        {previousPhoto && (
          <ToolButton
            icon={bodyPoint.isPrivate && !isOverlayOn ? 'eye-off-outline' : 'layers-outline'}
            label={t('camera.overlay')}
            checked={isOverlayOn}
            onPress={settings.toggleOverlay}
          />
        )}
        <ToolButton
          icon={timerSeconds > 0 ? 'timer' : 'timer-outline'}
          label={t('camera.timer', { count: timerSeconds })}
          disabled={isBusy}
          onPress={settings.cycleTimer}
        />
        <ToolButton
          icon="flashlight-outline"
          label={t('camera.light')}
          checked={isLightOn}
          disabled={facing === 'front'}
          onPress={settings.toggleLight}
        />
      </Row>
      <Row justify="space-between">
        <ToolButton
          icon="images-outline"
          label={t('camera.gallery')}
          accessibilityLabel={t('camera.chooseFromGallery')}
          disabled={isBusy}
          onPress={source.loadFromGallery}
        />
        <ShutterButton
          isCountingDown={isCountingDown}
          loading={!isReady || source.isLoading}
          onPress={isCountingDown ? cancelCountdown : () => startCountdown(timerSeconds)}
        />
        <ToolButton
          icon="camera-reverse-outline"
          label={t('camera.flip')}
          accessibilityLabel={t(`camera.flipFrom.${facing}`)}
          disabled={isBusy}
          onPress={settings.toggleFacing}
        />
      </Row>
    </Column>
  );
}
