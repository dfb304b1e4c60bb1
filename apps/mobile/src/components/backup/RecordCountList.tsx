import type { TableName } from '@psolace/core/backup';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { useTranslation } from '@/hooks/use-translation';
import { formatNumber } from '@/i18n/format';

/** In display order. */
const TABLE_ICONS: Record<TableName, IconName> = {
  dailyEntries: 'calendar-outline',
  photos: 'camera-outline',
  bodyPoints: 'body-outline',
  dlqiResponses: 'clipboard-outline',
  notes: 'create-outline',
  treatments: 'medkit-outline',
  doses: 'checkmark-done-outline',
  programRuns: 'leaf-outline',
  profiles: 'person-outline',
  preferences: 'options-outline',
  drafts: 'document-outline',
};

/** Lists the tables that are in `rowCounts`. */
export function RecordCountList({
  rowCounts,
}: {
  rowCounts: Partial<Record<TableName, number>>;
}): ReactNode {
  const { t } = useTranslation('backup');
  return (
    <ListCard>
      {(Object.keys(TABLE_ICONS) as TableName[]).map((tableName) => {
        const rowCount = rowCounts[tableName];
        if (rowCount === undefined) return null;
        const label = t(`records.${tableName}`);
        return (
          <Row
            key={tableName}
            accessible
            role="group"
            aria-label={`${label}: ${rowCount}`}
            gap="md"
          >
            <Icon name={TABLE_ICONS[tableName]} size={20} />
            <Column fill>
              <AppText>{label}</AppText>
            </Column>
            <AppText weight="semiBold">{formatNumber(rowCount)}</AppText>
          </Row>
        );
      })}
    </ListCard>
  );
}
