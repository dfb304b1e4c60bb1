import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import type { SideEffectNote } from '@/db/repositories/side-effects';
import { useToday } from '@/hooks/use-today';
import { formatDay } from '@/i18n/format';

export function SideEffectRow({ note }: { note: SideEffectNote }): ReactNode {
  const today = useToday();
  return (
    <Column accessible>
      <AppText variant="secondary" color="textSecondary">
        {formatDay(note.date, today, 'longDay')}
      </AppText>
      <AppText>{note.text}</AppText>
    </Column>
  );
}
