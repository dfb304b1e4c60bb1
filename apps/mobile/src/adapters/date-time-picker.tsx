import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accentColor: string;
  onChange: (value: Date) => void;
  onDismiss?: () => void;
}

export interface DateTimePicker {
  /** A dialog opens on mount and reports one confirmed value. An inline view reports each change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

function IosPicker({ onChange, onDismiss, ...pickerProps }: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

// The library's Android component reopens its dialog on each render, which resets the selection.
function AndroidPicker({ onChange, accentColor, ...pickerProps }: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      onValueChange: (_event, value) => onChange(value),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(pickerProps.mode);
  }, [pickerProps.mode]);
  return null;
}

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
