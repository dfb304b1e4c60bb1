import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen, SCREEN_PADDING } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAdapters } from '@/hooks/use-adapters';
import { useTranslation } from '@/hooks/use-translation';
import { describeBodyPoint } from '@/i18n/describe-photo';

import { DarkScreen } from '../DarkScreen';
import { type CameraProps, LiveCamera } from './LiveCamera';
import { SourceFailureNotice } from './SourceFailureNotice';

interface CameraStepProps extends CameraProps {
  /** Undefined until the permission request is answered. */
  isPermitted: boolean | undefined;
}

export function CameraStep({
  bodyPoint,
  settings,
  source,
  isPermitted,
}: CameraStepProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { linking } = useAdapters();
  // A mounted preview keeps the camera and its torch on under a screen that a reminder opened.
  const isFocused = useIsFocused();
  const [hasMountError, setHasMountError] = useState(false);
  const header: ScreenHeaderProps = {
    navigation: 'close',
    eyebrow: t('addPhoto'),
    title: describeBodyPoint(bodyPoint),
  };

  if (isPermitted !== false && !hasMountError) {
    return (
      <DarkScreen {...header}>
        <Column fill gap="sm" style={SCREEN_PADDING}>
          <SourceFailureNotice failure={source.failure} />
          {isPermitted && isFocused ? (
            <LiveCamera
              bodyPoint={bodyPoint}
              settings={settings}
              source={source}
              onMountError={() => setHasMountError(true)}
            />
          ) : (
            <Skeleton heights={[400]} />
          )}
        </Column>
      </DarkScreen>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <Button
          variant="tonal"
          icon="images-outline"
          label={t('camera.chooseFromGallery')}
          loading={source.isLoading}
          onPress={source.loadFromGallery}
        />
      }
    >
      <SourceFailureNotice failure={source.failure} />
      {isPermitted ? (
        <ErrorState
          icon="videocam-off-outline"
          title={t('camera.unavailableTitle')}
          message={t('camera.unavailableMessage')}
          onRetry={() => setHasMountError(false)}
        />
      ) : (
        <EmptyState
          icon="camera-outline"
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
          action={{ label: t('common:openSettings'), onPress: linking.openSettings }}
        />
      )}
    </Screen>
  );
}
