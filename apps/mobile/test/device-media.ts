import type { FakeImage } from './fake-images';

interface DeviceMedia {
  isCameraPermitted: boolean;
  /** While false, `CameraView` reports a mount error. */
  isCameraAvailable: boolean;
  /** What the picker returns. Null cancels it. */
  galleryImage: FakeImage | 'corrupt' | null;
  /** Picked after Android destroyed the activity. */
  pendingGalleryImage: FakeImage | null;
}

const INITIAL_STATE: DeviceMedia = {
  isCameraPermitted: true,
  isCameraAvailable: true,
  galleryImage: null,
  pendingGalleryImage: null,
};

/** The state behind the expo-camera and expo-image-picker mocks. */
export const deviceMedia: DeviceMedia = { ...INITIAL_STATE };

export function resetDeviceMedia(): void {
  Object.assign(deviceMedia, INITIAL_STATE);
}
