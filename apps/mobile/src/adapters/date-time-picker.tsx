import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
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

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function Picker({ onChange, ...pickerProps }: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[pickerProps.mode] : 'default'}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker,
};
