import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDiaryTotals } from '@/hooks/backup/use-export';
import { useTranslation } from '@/hooks/use-translation';

import { RecordCountList } from './RecordCountList';

interface ExportContentsProps {
  omitsPrivatePhotos: boolean;
  onOmitsPrivatePhotosChange: (omitsPrivatePhotos: boolean) => void;
}

export function ExportContents({
  omitsPrivatePhotos,
  onOmitsPrivatePhotosChange,
}: ExportContentsProps): ReactNode {
  const { t } = useTranslation('backup');
  const totalsQuery = useDiaryTotals();
  return (
    <QueryView query={totalsQuery} skeletonHeights={[110, 340]}>
      {({ rowCounts, privatePhotoCount }) => (
        <>
          <ListCard>
            <ListRow
              icon="lock-open-outline"
              title={t('export.unencrypted.title')}
              subtitle={t('export.unencrypted.message')}
            />
            {privatePhotoCount > 0 && (
              <SwitchRow
                icon="eye-off-outline"
                title={t('export.omitPrivate')}
                subtitle={t('export.omitPrivateHint', { count: privatePhotoCount })}
                value={omitsPrivatePhotos}
                onChange={onOmitsPrivatePhotosChange}
              />
            )}
          </ListCard>
          <Section title={t('export.contents')}>
            <RecordCountList
              rowCounts={{
                ...rowCounts,
                photos: rowCounts.photos - (omitsPrivatePhotos ? privatePhotoCount : 0),
              }}
            />
          </Section>
        </>
      )}
    </QueryView>
  );
}
