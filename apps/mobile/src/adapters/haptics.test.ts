import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { expoHaptics } from './haptics';

it("plays a selection with the platform's touch feedback", () => {
  expoHaptics.playSelection();

  expect(
    Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync,
  ).toHaveBeenCalledTimes(1);
});
