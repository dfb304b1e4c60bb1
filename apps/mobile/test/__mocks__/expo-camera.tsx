import type { CameraViewProps } from 'expo-camera';
import { Component, type ReactElement } from 'react';
import { View } from 'react-native';

import { deviceMedia } from '../device-media';
import { encodeFakeImage, type FakeImage, writeCacheFile } from '../fake-images';

const CAPTURED_IMAGE: FakeImage = { width: 3024, height: 4032, exif: { GPSLatitude: 59.91 } };

async function getPermission(): Promise<{ granted: boolean }> {
  return { granted: deviceMedia.isCameraPermitted };
}

export const Camera = {
  getCameraPermissionsAsync: getPermission,
  requestCameraPermissionsAsync: getPermission,
};

export class CameraView extends Component<CameraViewProps> {
  override componentDidMount(): void {
    if (deviceMedia.isCameraAvailable) this.props.onCameraReady?.();
    else this.props.onMountError?.({ message: 'The camera is in use' });
  }

  async takePictureAsync(): Promise<{ uri: string }> {
    return { uri: writeCacheFile('Camera', encodeFakeImage(CAPTURED_IMAGE)) };
  }

  override render(): ReactElement {
    return <View testID={`camera-preview-${this.props.facing}`} />;
  }
}
