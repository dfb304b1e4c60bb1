import { nativeBackButton } from './back-button';
import { expoCamera } from './camera';
import { expoClipboard } from './clipboard';
import { nativeDateTimePicker } from './date-time-picker';
import { expoDeviceLock } from './device-lock';
import { expoFileSystem } from './file-system';
import { expoHaptics } from './haptics';
import { expoImageManipulator } from './image-manipulator';
import { expoImagePicker } from './image-picker';
import { expoDeviceStorage } from './key-value-storage';
import { expoLinking } from './linking';
import { nativeNetwork } from './network';
import { expoPrinter } from './printer';
import { expoReminderTaps } from './reminder-taps';
import { expoReminders } from './reminders';
import { expoSecureStorage } from './secure-storage';
import { expoSharing } from './sharing';
import { expoSqlite } from './sqlite';
import { nativeSystemAppearance } from './system-appearance';

/** One implementation for each device capability. Each is typed by its interface. */
export const nativeAdapters = {
  backButton: nativeBackButton,
  camera: expoCamera,
  clipboard: expoClipboard,
  dateTimePicker: nativeDateTimePicker,
  deviceLock: expoDeviceLock,
  deviceStorage: expoDeviceStorage,
  fileSystem: expoFileSystem,
  haptics: expoHaptics,
  imageManipulator: expoImageManipulator,
  imagePicker: expoImagePicker,
  linking: expoLinking,
  network: nativeNetwork,
  printer: expoPrinter,
  reminders: expoReminders,
  reminderTaps: expoReminderTaps,
  secureStorage: expoSecureStorage,
  sharing: expoSharing,
  sqlite: expoSqlite,
  systemAppearance: nativeSystemAppearance,
};

export type Adapters = typeof nativeAdapters;
