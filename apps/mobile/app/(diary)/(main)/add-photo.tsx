import { Redirect, Stack } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { CameraStep } from '@/components/photos/capture/CameraStep';
import { PhotoReview } from '@/components/photos/capture/PhotoReview';
import { useCameraPermission } from '@/hooks/photos/use-camera-permission';
import { useCameraSettings } from '@/hooks/photos/use-camera-settings';
import { useImageSource } from '@/hooks/photos/use-image-source';
import { type PhotoRequest, usePhotoRequestStore } from '@/store/photo-request';

export default function AddPhotoRoute(): ReactNode {
  const [request] = useState(usePhotoRequestStore.getState().request);
  useEffect(() => () => usePhotoRequestStore.setState({ request: null }), []);
  return request ? <AddPhotoScreen request={request} /> : <Redirect href="/photos" />;
}

function AddPhotoScreen({ request }: { request: PhotoRequest }): ReactNode {
  const source = useImageSource(request);
  const settings = useCameraSettings(request.bodyPoint);
  const isPermitted = useCameraPermission();
  return (
    <>
      {/* The iOS back swipe would compete with the crop handles and discard the photo. */}
      <Stack.Screen options={{ gestureEnabled: !source.image }} />
      {source.image ? (
        <PhotoReview target={request} image={source.image} onDiscard={source.discardImage} />
      ) : (
        <CameraStep
          bodyPoint={request.bodyPoint}
          settings={settings}
          source={source}
          isPermitted={isPermitted}
        />
      )}
    </>
  );
}
