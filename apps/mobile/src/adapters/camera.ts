import { Camera as ExpoCamera } from 'expo-camera';

import { runSystemDialog } from './system-dialog';

/** The camera permission. The preview and the capture belong to expo-camera's `CameraView`. */
export interface Camera {
  hasPermission: () => Promise<boolean>;
  /** Prompts when the system still allows it. Returns whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
}

export const expoCamera: Camera = {
  async hasPermission() {
    const { granted } = await ExpoCamera.getCameraPermissionsAsync();
    return granted;
  },

  async requestPermission() {
    const { granted } = await runSystemDialog(() => ExpoCamera.requestCameraPermissionsAsync());
    return granted;
  },
};
