import { type ReactNode, useState } from 'react';

import type { DateTimePickerProps } from '@/adapters/date-time-picker';
import { useAdapters } from '@/hooks/use-adapters';
import { useTheme } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';

import { Button } from './Button';
import { Column } from './Column';
import { Sheet } from './Sheet';

interface DateTimeDialogProps extends Pick<
  DateTimePickerProps,
  'mode' | 'minimumDate' | 'maximumDate'
> {
  title: string;
  initialValue: Date;
  onConfirm: (value: Date) => unknown;
  onClose: () => void;
}

/** Shows the platform's picker for as long as it is mounted. */
export function DateTimeDialog({
  title,
  initialValue,
  onConfirm,
  onClose,
  ...limits
}: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Picker, presentation } = useAdapters().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  const pickerProps = { ...limits, value, accentColor: colors.primary };

  const confirmValue = (confirmedValue: Date): void => {
    onClose();
    onConfirm(confirmedValue);
  };

  if (presentation === 'dialog') {
    return <Picker {...pickerProps} onChange={confirmValue} onDismiss={onClose} />;
  }
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={() => confirmValue(value)} />}
    >
      <Column align="center">
        <Picker {...pickerProps} onChange={setValue} />
      </Column>
    </Sheet>
  );
}
