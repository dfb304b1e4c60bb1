import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export interface Haptics {
  playSelection: () => void;
  playSuccess: () => void;
}

const iosHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};

// On Android the calls above drive the vibrator directly, for 50 ms at each slider step. These are
// the system's touch feedback. `Confirm` is not used because it rejects below Android 11.
const androidHaptics: Haptics = {
  playSelection: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  playSuccess: () => void performAndroidHapticsAsync(AndroidHaptics.Context_Click),
};

export const expoHaptics = Platform.OS === 'android' ? androidHaptics : iosHaptics;
