import type { LocalTime } from '@psolace/core/dates';
import type { ReactNode } from 'react';

export function ReminderField(_props: {
  time: LocalTime | null;
  onChange: (time: LocalTime | null) => void;
}): ReactNode {
  return null;
}
