import { BackHandler } from 'react-native';

/** Android's Back button or gesture. */
export interface BackButton {
  /** Calls `listener` instead of leaving the screen, until the returned function is called. */
  interceptPresses: (listener: () => void) => () => void;
}

export const nativeBackButton: BackButton = {
  interceptPresses(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
