import { Camera as ExpoCamera, type CameraType, CameraView } from 'expo-camera';
import type { ComponentType, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { runSystemDialog } from './system-dialog';

interface CameraPreviewProps {
  /** Its `takePictureAsync` works after `onCameraReady`, and writes a cache file. */
  ref: Ref<CameraView>;
  facing: CameraType;
  enableTorch: boolean;
  onCameraReady: () => void;
  onMountError: () => void;
}

export interface Camera {
  /** Fills its parent. With the front lens the preview is mirrored, and the picture is not. */
  Preview: ComponentType<CameraPreviewProps>;
  hasPermission: () => Promise<boolean>;
  /** Prompts when the system still allows it. Returns whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
}

export const expoCamera: Camera = {
  Preview: (props) => <CameraView {...props} ratio="4:3" style={StyleSheet.absoluteFill} />,

  async hasPermission() {
    const { granted } = await ExpoCamera.getCameraPermissionsAsync();
    return granted;
  },

  async requestPermission() {
    const { granted } = await runSystemDialog(() => ExpoCamera.requestCameraPermissionsAsync());
    return granted;
  },
};
