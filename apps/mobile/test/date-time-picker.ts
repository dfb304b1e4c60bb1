import IosPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Returns the options that the platform's picker received last. */
export function getOpenPicker() {
  const picker = Platform.OS === 'ios' ? IosPicker : DateTimePickerAndroid.open;
  return (picker as jest.Mock).mock.lastCall[0];
}

/** Chooses and confirms `value` in the open picker. */
export function pickDateOrTime(value: Date): void {
  act(() => void getOpenPicker().onValueChange({}, value));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
