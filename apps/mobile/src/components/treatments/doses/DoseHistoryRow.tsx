import type { DoseItem, Treatment } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/use-today';
import { addSlotName, describeDoseItem } from '@/i18n/describe-dose';
import { formatDay } from '@/i18n/format';

import { DoseStatusIcon } from './DoseStatusIcon';

interface DoseHistoryRowProps {
  treatment: Treatment;
  item: DoseItem;
  onPress: (item: DoseItem) => void;
}

export function DoseHistoryRow({ treatment, item, onPress }: DoseHistoryRowProps): ReactNode {
  const today = useToday();
  return (
    <ListRow
      leading={<DoseStatusIcon dose={item.dose} />}
      title={formatDay(item.date, today, 'longDay')}
      subtitle={addSlotName(describeDoseItem(treatment, item, item.date, today), treatment, item)}
      onPress={() => onPress(item)}
    />
  );
}
